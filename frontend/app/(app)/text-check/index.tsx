import { textCheckContract } from '@shelfgrade/core/text-tools';
import type { ReactNode } from 'react';
import { TextSourceForm } from '../../../src/components/text-tools/TextSourceForm';

export default function TextCheckRoute(): ReactNode {
  return <TextSourceForm kind="textCheck" contract={textCheckContract} defaultSource="text" />;
}
