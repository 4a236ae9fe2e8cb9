import type { ReactNode } from 'react';

export function AssistantSettings(): ReactNode {
  return null;
}
