import {
  MIN_IMAGE_FILL_RATIO,
  MIN_ZOOM_SIDE_PX,
  type MainImageMeasurements,
} from '@shelfgrade/core/audit';
import type { Job } from '@shelfgrade/core/jobs';
import { PHOTO_RETENTION_DAYS } from '@shelfgrade/core/photos';
import { DAY_MS } from '@shelfgrade/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import { AppText, ListRow, RowGroup, Tag } from '../common';

export function ImageChecks({
  job,
  measurements,
}: {
  job: Job;
  measurements: MainImageMeasurements;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatters();
  const { widthPx, heightPx, hasWhiteBackground, fillRatio = 0 } = measurements;
  const parameters = {
    widthPx,
    heightPx,
    minSidePx: MIN_ZOOM_SIDE_PX,
    fill: formatPercent(fillRatio),
    minFill: formatPercent(MIN_IMAGE_FILL_RATIO),
  };
  const checks = [
    { id: 'background', isPassed: hasWhiteBackground },
    { id: 'fill', isPassed: fillRatio >= MIN_IMAGE_FILL_RATIO },
    { id: 'size', isPassed: Math.max(widthPx, heightPx) >= MIN_ZOOM_SIDE_PX },
  ] as const;
  return (
    <>
      <RowGroup title={t('photos.checks.title')} icon="checkmark-circle-outline">
        {checks.map(({ id, isPassed }) => (
          <ListRow
            key={id}
            title={t(`photos.checks.${id}`, parameters)}
            description={t(`photos.checks.${id}Rule`, parameters)}
            trailing={
              isPassed ? (
                <Tag tone="primary" icon="checkmark" label={t('photos.checks.passed')} />
              ) : (
                <Tag tone="error" icon="close" label={t('photos.checks.failed')} />
              )
            }
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="neutral" align="center">
        {t('photos.expiry', {
          date: formatDate(job.createdAtMs + PHOTO_RETENTION_DAYS * DAY_MS),
          count: PHOTO_RETENTION_DAYS,
        })}
      </AppText>
    </>
  );
}
