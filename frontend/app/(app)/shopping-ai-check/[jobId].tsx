import { shoppingAiCheckContract } from '@shelfgrade/core/text-tools';
import type { ReactNode } from 'react';
import { ShoppingAiResult } from '../../../src/components/text-tools/ShoppingAiResult';
import { TextToolResult } from '../../../src/components/text-tools/TextToolResult';

export default function ShoppingAiCheckResultRoute(): ReactNode {
  return (
    <TextToolResult kind="shoppingAiCheck" contract={shoppingAiCheckContract}>
      {(output, job) => <ShoppingAiResult output={output} job={job} />}
    </TextToolResult>
  );
}
