import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { spacing } from '../../theme';
import { ErrorState, Skeleton } from '../common';

/** Returns the FlashList props that load the next page of `query` and show its progress or failure. */
export function getPagingProps(query: UseInfiniteQueryResult<unknown, unknown>): {
  onEndReached?: () => void;
  ListFooterComponent?: ReactElement;
} {
  if (!query.hasNextPage) {
    return {};
  }
  const fetchNextPage = (): void =>
    void query.fetchNextPage({ cancelRefetch: !query.isFetchingNextPage });
  return {
    onEndReached: fetchNextPage,
    ListFooterComponent: (
      <View style={{ paddingTop: spacing.md }}>
        {query.isFetchNextPageError ? (
          <ErrorState error={query.error} onRetry={fetchNextPage} isRetrying={query.isFetching} />
        ) : (
          <Skeleton cardCount={1} />
        )}
      </View>
    ),
  };
}
