import type { TrackedTerm } from '@shelfgrade/core/alerts';
import { MAX_TRACKED_TERM_COUNT, SEARCH_PAGE_SIZE } from '@shelfgrade/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddTermForm } from '../../src/components/alerts/AddTermForm';
import { TrackedTermRow } from '../../src/components/alerts/TrackedTermRow';
import { AppText, EmptyState, QueryView, SectionHeader } from '../../src/components/common';
import { ListScreen, Screen } from '../../src/components/layout';
import { LinkSellerCard } from '../../src/components/seller/LinkSellerCard';
import { useTrackedTerms } from '../../src/hooks/alerts/useTrackedTerms';
import { useSellerLink } from '../../src/hooks/seller/useSellerLink';

function getRowKey({ marketplace, asin, term }: TrackedTerm): string {
  return `${marketplace} ${asin} ${term}`;
}

export default function TrackedTermsRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useTrackedTerms();
  const terms = query.data ?? [];

  if (useSellerLink().data === null) {
    return (
      <Screen title={t('alerts.terms.title')}>
        <LinkSellerCard message={t('alerts.terms.linkRequired')} />
      </Screen>
    );
  }
  return (
    <ListScreen
      title={t('alerts.terms.title')}
      onRefresh={query.refetch}
      listHeader={
        <>
          <AddTermForm />
          <AppText variant="caption" color="neutral">
            {t('alerts.terms.positionNote', { pageSize: SEARCH_PAGE_SIZE })}
          </AppText>
          {terms.length > 0 && (
            <SectionHeader
              title={t('alerts.terms.listTitle')}
              caption={t('alerts.terms.usage', {
                termCount: terms.length,
                limit: MAX_TRACKED_TERM_COUNT,
              })}
            />
          )}
        </>
      }
      listProps={{
        data: terms,
        keyExtractor: getRowKey,
        renderItem: ({ item }) => <TrackedTermRow key={getRowKey(item)} trackedTerm={item} />,
        ListEmptyComponent: (
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon="search"
                title={t('alerts.terms.emptyTitle')}
                message={t('alerts.terms.emptyMessage')}
              />
            )}
          </QueryView>
        ),
      }}
    />
  );
}
