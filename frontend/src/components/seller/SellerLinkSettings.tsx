import type { ReactNode } from 'react';

export function SellerLinkSettings(): ReactNode {
  return null;
}
