import type { ProductSummary } from '@shelfgrade/core/text-tools';
import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { Card } from '../common';
import { ProductHeading } from './ProductHeading';

/** The first card of a result: the product, where there is one, above the outcome. */
export function SummaryCard({
  product,
  children,
}: {
  product: ProductSummary | undefined;
  children: ReactNode;
}): ReactNode {
  return (
    <Card gap="md">
      {product && (
        <>
          <ProductHeading product={product} />
          <Divider />
        </>
      )}
      {children}
    </Card>
  );
}
