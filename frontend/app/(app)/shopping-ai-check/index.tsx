import { shoppingAiCheckContract } from '@shelfgrade/core/text-tools';
import type { ReactNode } from 'react';
import { TextSourceForm } from '../../../src/components/text-tools/TextSourceForm';

export default function ShoppingAiCheckRoute(): ReactNode {
  return (
    <TextSourceForm
      kind="shoppingAiCheck"
      contract={shoppingAiCheckContract}
      defaultSource="amazon"
    />
  );
}
