import { textCheckContract } from '@shelfgrade/core/text-tools';
import type { ReactNode } from 'react';
import { TextCheckResult } from '../../../src/components/text-tools/TextCheckResult';
import { TextToolResult } from '../../../src/components/text-tools/TextToolResult';

export default function TextCheckResultRoute(): ReactNode {
  return (
    <TextToolResult kind="textCheck" contract={textCheckContract}>
      {(output) => <TextCheckResult output={output} />}
    </TextToolResult>
  );
}
