import type { Briefing, BriefingChange, BriefingStep } from '@shelfgrade/core/assistant';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { NOTIFICATION_APPEARANCES } from '../../constants/notificationAppearances';
import { getTrend, useBriefingText } from '../../hooks/assistant/useBriefingText';
import { spacing, type Tone } from '../../theme';
import { getJobRoute } from '../../utils/getJobRoute';
import { AppText, Card, Column, Icon, ListRow, Row, SectionHeader, type IconName } from '../common';
import { SyncTimestamp } from '../seller/SyncTimestamp';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

const TREND_APPEARANCES: Record<ReturnType<typeof getTrend>, Appearance> = {
  up: { icon: 'trending-up', tone: 'primary' },
  down: { icon: 'trending-down', tone: 'error' },
  flat: { icon: 'remove', tone: 'neutral' },
};

function getChangeAppearance(change: BriefingChange): Appearance {
  switch (change.kind) {
    case 'sales':
      return TREND_APPEARANCES[getTrend(change.revenue - change.previousRevenue)];
    case 'score':
      return { ...TREND_APPEARANCES[getTrend(change.scoreChange)], icon: 'speedometer' };
    case 'goal':
      return { icon: 'flag', tone: 'info' };
    case 'newAlerts':
      return { icon: 'notifications', tone: 'warning' };
    case 'resolvedAlert':
      return { icon: 'checkmark-circle', tone: 'primary' };
  }
}

function getStepLink(step: BriefingStep): Appearance & { route: Href } {
  switch (step.kind) {
    case 'alert':
      return { ...NOTIFICATION_APPEARANCES[step.alertType], route: `/alerts/${step.alertId}` };
    case 'improveListing':
      return {
        icon: 'speedometer',
        tone: 'warning',
        route: step.jobId
          ? getJobRoute({ kind: 'listingCheck', id: step.jobId })
          : { pathname: '/check', params: { asin: step.asin, marketplace: step.marketplace } },
      };
    case 'goalDue':
    case 'setGoal':
      return { icon: 'flag', tone: 'info', route: '/assistant-overview?section=goals' };
    case 'relinkAccount':
      return { icon: 'link', tone: 'error', route: '/' };
    case 'linkAccount':
      return { icon: 'link', tone: 'primary', route: '/' };
    case 'checkListing':
      return { icon: 'checkmark-circle', tone: 'primary', route: '/check' };
    case 'analyzeReviews':
      return { icon: 'star-half', tone: 'warning', route: '/reviews' };
  }
}

/** Code computes the briefing, so it carries no AI note. */
export function BriefingCard({
  briefing,
  hasRefreshFailed,
}: {
  briefing: Briefing;
  hasRefreshFailed: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { describeChange, describeStep, getNote } = useBriefingText();
  const note = getNote(briefing);
  const syncedAtMs = briefing.sources.find(({ kind }) => kind === 'sales')?.updatedAtMs;
  return (
    <Card style={{ paddingBottom: spacing.xs }}>
      <SectionHeader
        title={t('assistant.briefing.changesTitle')}
        action={
          syncedAtMs !== undefined && (
            <SyncTimestamp syncedAtMs={syncedAtMs} hasRefreshFailed={hasRefreshFailed} />
          )
        }
      />
      {note !== undefined && <AppText color="neutral">{note}</AppText>}
      {briefing.changes.map((change, index) => {
        const { icon, tone } = getChangeAppearance(change);
        return (
          <Row key={index} align="flex-start">
            <Icon name={icon} color={tone} size={18} />
            <AppText fill>{describeChange(change)}</AppText>
          </Row>
        );
      })}

      <Divider />
      <Column gap="none">
        <SectionHeader title={t('assistant.briefing.stepsTitle')} />
        {briefing.steps.map((step, index) => {
          const { route, ...appearance } = getStepLink(step);
          return (
            <ListRow
              key={index}
              {...appearance}
              {...describeStep(step)}
              onPress={() => router.navigate(route)}
            />
          );
        })}
      </Column>
    </Card>
  );
}
