import type { HazardSummary } from '@shelfgrade/core/review-results';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, Column, Icon, Row, Tag } from '../common';
import { QuoteList } from './QuoteList';

interface SafetyCardProps {
  reports: HazardSummary[];
  /** Without it the card shows every quote, since the reviews cannot be opened. */
  onOpenReviews?: () => void;
}

export function SafetyCard({ reports, onOpenReviews }: SafetyCardProps): ReactNode {
  const { t } = useTranslation();
  if (reports.length === 0) {
    return null;
  }
  return (
    <Card stripeTone="error">
      <Row>
        <Icon name="warning" color="error" />
        <AppText role="heading" variant="heading" color="error" fill>
          {t('reviews.safety.title')}
        </AppText>
      </Row>
      {reports.map(({ hazard, reportCount, quotes }, index) => (
        <Column key={index} gap="xs">
          <Row>
            <AppText variant="label" fill>
              {t(`reviews.safety.hazards.${hazard}`)}
            </AppText>
            <Tag label={t('reviews.safety.reportCount', { count: reportCount })} tone="error" />
          </Row>
          <QuoteList quotes={onOpenReviews ? quotes.slice(0, 1) : quotes} tone="error" />
        </Column>
      ))}
      <AppText variant="caption" color="neutral">
        {t('reviews.safety.advice')}
      </AppText>
      {onOpenReviews && (
        <Button
          label={t('reviews.safety.read')}
          variant="outlined"
          size="small"
          tone="error"
          onPress={onOpenReviews}
        />
      )}
    </Card>
  );
}
