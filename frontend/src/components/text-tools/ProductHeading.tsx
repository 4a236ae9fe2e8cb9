import { MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import type { ProductSummary } from '@shelfgrade/core/text-tools';
import type { ReactNode } from 'react';
import { AppText, Column, ProductThumbnail, Row } from '../common';

export function ProductHeading({ product }: { product: ProductSummary }): ReactNode {
  const { domain } = MARKETPLACE_DETAILS[product.marketplace];
  return (
    <Row gap="md">
      <ProductThumbnail url={product.thumbnailUrl} />
      <Column gap="none" fill>
        <AppText variant="subheading" numberOfLines={2}>
          {product.title ?? product.asin}
        </AppText>
        <AppText variant="caption" color="neutral">
          {product.title ? `${product.asin} · ${domain}` : domain}
        </AppText>
      </Column>
    </Row>
  );
}
