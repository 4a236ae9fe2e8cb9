import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecheck } from '../../../hooks/checks/useRecheck';
import { useFormatters } from '../../../hooks/common/useFormatters';
import { useNowMs } from '../../../hooks/common/useNowMs';
import { spacing } from '../../../theme';
import { AppText, Button, ErrorNotice, Row } from '../../common';
import type { CheckProps } from './CheckResultScreen';

/** Renders nothing for a complete check of pasted text, which would give the same result again. */
export function RecheckRow({
  jobId,
  check: { asin, listing, checkedAtMs, failedParts },
}: CheckProps): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const nowMs = useNowMs();
  const recheck = useRecheck();
  if (!asin && failedParts.length === 0) {
    return null;
  }
  return (
    <>
      <Row style={styles.row}>
        <AppText variant="caption" color="neutral" fill>
          {t('checks.result.checkedAt', { age: formatAge(checkedAtMs, nowMs) })}
        </AppText>
        <Button
          variant="text"
          icon="refresh"
          label={t('checks.result.recheck')}
          isLoading={recheck.isPending}
          onPress={() =>
            recheck.mutate(
              asin
                ? { source: 'amazon', product: { asin, marketplace: listing.marketplace } }
                : { source: 'text', listing, previousJobId: jobId },
            )
          }
        />
      </Row>
      <ErrorNotice error={recheck.error} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -spacing.md, paddingHorizontal: spacing.xs },
});
