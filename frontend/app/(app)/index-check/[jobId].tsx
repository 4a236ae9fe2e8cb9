import { indexCheckContract } from '@shelfgrade/core/text-tools';
import type { ReactNode } from 'react';
import { IndexCheckResult } from '../../../src/components/text-tools/IndexCheckResult';
import { TextToolResult } from '../../../src/components/text-tools/TextToolResult';

export default function IndexCheckResultRoute(): ReactNode {
  return (
    <TextToolResult kind="indexCheck" contract={indexCheckContract}>
      {(output) => <IndexCheckResult output={output} />}
    </TextToolResult>
  );
}
