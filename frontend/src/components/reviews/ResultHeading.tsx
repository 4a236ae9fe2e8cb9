import type { ReviewedProduct } from '@shelfgrade/core/review-results';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Column, ProductThumbnail, Row } from '../common';

/** Names the product that a result is about. */
export function ResultHeading({
  title,
  product,
}: {
  title: string;
  product: ReviewedProduct | undefined;
}): ReactNode {
  const { t } = useTranslation();
  if (title === '') {
    return null;
  }
  return (
    <Row gap="md">
      {product && <ProductThumbnail url={product.imageUrl} />}
      <Column fill gap="none">
        <AppText variant="subheading" numberOfLines={2}>
          {title}
        </AppText>
        {product && (
          <AppText
            variant="caption"
            color="neutral"
          >{`${product.asin} · ${t(`common.marketplaces.${product.marketplace}`)}`}</AppText>
        )}
      </Column>
    </Row>
  );
}
