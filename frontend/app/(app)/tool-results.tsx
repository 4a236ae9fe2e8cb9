import { jobKindSchema } from '@shelfgrade/core/jobs';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, EmptyState, QueryView } from '../../src/components/common';
import { ListScreen } from '../../src/components/layout';
import { getPagingProps } from '../../src/components/layout/getPagingProps';
import { ToolResultRow } from '../../src/components/tools/ToolResultRow';
import { useNowMs } from '../../src/hooks/common/useNowMs';
import { useToolResults } from '../../src/hooks/tools/useToolResults';
import { spacing } from '../../src/theme';
import { goBack } from '../../src/utils/goBack';

export default function ToolResultsRoute(): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const { kinds } = useLocalSearchParams();
  const query = useToolResults(jobKindSchema.array().safeParse(String(kinds).split(',')).data);
  return (
    <ListScreen
      title={t('tools.results.title')}
      onRefresh={query.refetch}
      listProps={{
        data: query.data,
        extraData: nowMs,
        keyExtractor: (job) => job.id,
        renderItem: ({ item }) => (
          <Card style={styles.card}>
            <ToolResultRow job={item} nowMs={nowMs} />
          </Card>
        ),
        ...getPagingProps(query),
        ListEmptyComponent: (
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon="time-outline"
                title={t('tools.results.emptyTitle')}
                message={t('tools.results.empty')}
                action={{ label: t('tools.results.chooseTool'), onPress: goBack }}
              />
            )}
          </QueryView>
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
