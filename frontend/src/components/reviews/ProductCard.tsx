import type { ComponentProps, ReactNode } from 'react';
import { AppText, Card, Column } from '../common';
import { ProductField } from '../product/ProductField';

interface ProductCardProps extends ComponentProps<typeof ProductField> {
  title: string;
  /** Says what the product is used for. */
  hint: string;
  children?: ReactNode;
}

export function ProductCard({ title, hint, children, ...fieldProps }: ProductCardProps): ReactNode {
  return (
    <Card gap="md">
      <Column gap="xs">
        <AppText role="heading" variant="label">
          {title}
        </AppText>
        <AppText variant="caption" color="neutral">
          {hint}
        </AppText>
      </Column>
      <ProductField {...fieldProps} />
      {children}
    </Card>
  );
}
