import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Icon, Row } from '../common';

const STEPS = ['reply', 'record', 'stock', 'report'] as const;

export function SafetySteps(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card stripeTone="error">
      <Row>
        <Icon name="medkit" color="error" />
        <AppText role="heading" variant="subheading" color="error" fill>
          {t('replies.safety.title')}
        </AppText>
      </Row>
      {STEPS.map((step, index) => (
        <Row key={step} align="flex-start">
          <AppText variant="label" color="neutral">
            {index + 1}.
          </AppText>
          <AppText fill>{t(`replies.safety.${step}`)}</AppText>
        </Row>
      ))}
    </Card>
  );
}
