import type { ReactNode } from 'react';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { Notice } from './Notice';

/** Names the cause of a failed action inline. Renders nothing without an error. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  const getErrorMessage = useErrorMessage();
  return error ? <Notice tone="error" message={getErrorMessage(error)} /> : null;
}
