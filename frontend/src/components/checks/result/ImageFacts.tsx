import {
  MIN_IMAGE_FILL_RATIO,
  MIN_ZOOM_SIDE_PX,
  RECOMMENDED_IMAGE_COUNT,
} from '@shelfgrade/core/audit';
import type { ListingCheck } from '@shelfgrade/core/checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/common/useFormatters';
import { AppText, Card, Column, Icon, ProductThumbnail, Row } from '../../common';

function Measurement({ text, isMet }: { text: string; isMet: boolean }): ReactNode {
  return (
    <Row>
      <Icon
        name={isMet ? 'checkmark-circle' : 'alert-circle'}
        size={16}
        color={isMet ? 'primary' : 'warning'}
      />
      <AppText fill>{text}</AppText>
    </Row>
  );
}

export function ImageFacts({
  check: { listing, context, thumbnailUrl },
}: {
  check: ListingCheck;
}): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  if (!context.mainImage) {
    return null;
  }
  const { widthPx, heightPx, hasWhiteBackground, fillRatio } = context.mainImage;
  const count = listing.imageCount ?? 1;
  return (
    <Card>
      <Row gap="lg">
        <ProductThumbnail url={thumbnailUrl} size={92} />
        <Column fill gap="xs">
          <Measurement
            text={t('checks.images.count', { count })}
            isMet={count >= RECOMMENDED_IMAGE_COUNT}
          />
          <Measurement
            text={t('checks.images.size', { widthPx, heightPx })}
            isMet={Math.max(widthPx, heightPx) >= MIN_ZOOM_SIDE_PX}
          />
          {hasWhiteBackground !== undefined && (
            <Measurement
              text={t(hasWhiteBackground ? 'checks.images.white' : 'checks.images.notWhite')}
              isMet={hasWhiteBackground}
            />
          )}
          {fillRatio !== undefined && (
            <Measurement
              text={t('checks.images.fill', { percent: formatPercent(fillRatio) })}
              isMet={fillRatio >= MIN_IMAGE_FILL_RATIO}
            />
          )}
        </Column>
      </Row>
    </Card>
  );
}
