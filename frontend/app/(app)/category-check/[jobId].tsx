import { categoryCheckContract } from '@shelfgrade/core/text-tools';
import type { ReactNode } from 'react';
import { CategoryCheckResult } from '../../../src/components/text-tools/CategoryCheckResult';
import { TextToolResult } from '../../../src/components/text-tools/TextToolResult';

export default function CategoryCheckResultRoute(): ReactNode {
  return (
    <TextToolResult kind="categoryCheck" contract={categoryCheckContract}>
      {(output) => <CategoryCheckResult output={output} />}
    </TextToolResult>
  );
}
