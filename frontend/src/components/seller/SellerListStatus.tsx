import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { getFailure } from '../../utils/getFailure';
import { QueryView } from '../common';
import { LinkSellerCard } from './LinkSellerCard';

/** Stands in for the rows of a list of synced data. `children` is the empty state. */
export function SellerListStatus({
  query,
  children,
}: PropsWithChildren<{ query: UseInfiniteQueryResult<unknown, unknown> }>): ReactNode {
  const getErrorMessage = useErrorMessage();
  const { code } = getFailure(query.error);
  if (code === 'sellerLinkRequired' || code === 'sellerLinkExpired') {
    return <LinkSellerCard message={getErrorMessage(query.error)} />;
  }
  return <QueryView query={query}>{() => children}</QueryView>;
}
