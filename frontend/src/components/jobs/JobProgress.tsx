import type { Job } from '@shelfgrade/core/jobs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { AppText, Card, Column, Icon, Row, Skeleton, type Option } from '../common';
import { PushPermissionNotice } from '../notifications/PushPermissionNotice';

interface JobProgressProps {
  job: Job;
  title: string;
  stages?: readonly Option<string>[];
}

export function JobProgress({ job, title, stages = [] }: JobProgressProps): ReactNode {
  const { t } = useTranslation();
  const currentIndex = stages.findIndex((stage) => stage.value === job.stage);
  return (
    <>
      <Card gap="md" aria-live="polite">
        <Row gap="lg">
          <ActivityIndicator size={36} />
          <Column fill gap="xs">
            <AppText variant="heading">{title}</AppText>
            <AppText color="neutral">{t('common.jobs.mayLeave')}</AppText>
          </Column>
        </Row>
        {stages.map((stage, index) => (
          <Row key={stage.value}>
            <Icon
              name={index < currentIndex ? 'checkmark-circle' : 'ellipse-outline'}
              color={index <= currentIndex ? 'primary' : 'inputOutline'}
            />
            <AppText
              fill
              variant={index === currentIndex ? 'label' : 'body'}
              color={index <= currentIndex ? 'text' : 'neutral'}
            >
              {stage.label}
            </AppText>
          </Row>
        ))}
      </Card>
      <PushPermissionNotice message={t('notifications.reasons.job')} />
      <Skeleton cardCount={2} />
    </>
  );
}
