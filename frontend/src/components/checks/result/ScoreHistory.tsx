import type { ListingCheck } from '@shelfgrade/core/checks';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useFindingText } from '../../../hooks/audit/useFindingText';
import { useFormatters } from '../../../hooks/common/useFormatters';
import { useColors } from '../../../theme';
import { getJobRoute } from '../../../utils/getJobRoute';
import {
  AppText,
  Card,
  Column,
  getScoreTone,
  Row,
  SectionHeader,
  Tag,
  Touchable,
} from '../../common';
import { ScoreChangeTag } from '../ScoreChangeTag';

const MAX_BAR_HEIGHT = 72;

function ScoreBar({ score, checkedAtMs }: ListingCheck['history'][number]): ReactNode {
  const { formatDate } = useFormatters();
  const backgroundColor = useColors()[getScoreTone(score)];
  return (
    <Column align="center" gap="xs">
      <AppText variant="label">{score}</AppText>
      <View style={[styles.bar, { height: (score / 100) * MAX_BAR_HEIGHT, backgroundColor }]} />
      <AppText variant="caption" color="neutral" numberOfLines={1} adjustsFontSizeToFit>
        {formatDate(checkedAtMs)}
      </AppText>
    </Column>
  );
}

/** The product's latest scores, each of which opens its check, and what changed since the last. */
export function ScoreHistory({ check: { history, changes } }: { check: ListingCheck }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { getRuleLabel, getFieldName } = useFindingText();
  if (!changes) {
    return null;
  }
  const findings = [
    ...changes.fixedFindings.map((finding) => ({ ...finding, isFixed: true })),
    ...changes.newFindings.map((finding) => ({ ...finding, isFixed: false })),
  ];
  return (
    <>
      <SectionHeader title={t('checks.changes.title')} />
      <Card gap="md">
        <Row gap="none" align="flex-end">
          {history.map((entry, index) => (
            <Column key={entry.jobId} fill>
              {index === history.length - 1 ? (
                <ScoreBar {...entry} />
              ) : (
                <Touchable
                  onPress={() =>
                    router.push(getJobRoute({ kind: 'listingCheck', id: entry.jobId }))
                  }
                >
                  <ScoreBar {...entry} />
                </Touchable>
              )}
            </Column>
          ))}
        </Row>
        <Divider />
        <Row>
          <AppText variant="label" fill>
            {t('checks.changes.since', { date: formatDateTime(changes.previousCheckedAtMs) })}
          </AppText>
          <ScoreChangeTag change={changes.scoreChange} />
        </Row>
        {findings.length === 0 && <AppText color="neutral">{t('checks.changes.none')}</AppText>}
        {findings.map(({ id, ruleId, field, isFixed }) => (
          <Row key={id}>
            <Column fill gap="none">
              <AppText>{getRuleLabel(ruleId)}</AppText>
              <AppText variant="caption" color="neutral">
                {getFieldName(field)}
              </AppText>
            </Column>
            <Tag
              label={t(isFixed ? 'checks.changes.fixed' : 'checks.changes.new')}
              icon={isFixed ? 'checkmark' : 'alert-circle'}
              tone={isFixed ? 'primary' : 'warning'}
            />
          </Row>
        ))}
        <AppText variant="caption" color="neutral">
          {t('checks.changes.method')}
        </AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ bar: { width: 28, minHeight: 2, borderRadius: 4 } });
