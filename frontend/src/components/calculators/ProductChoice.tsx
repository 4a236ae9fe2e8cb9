import type { Offer } from '@shelfgrade/core/seller';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow } from '../common';
import { ChooseProductButton } from '../seller/ChooseProductButton';

interface ProductChoiceProps {
  product: { sku?: string; title?: string };
  marketplace?: Offer['marketplace'];
  onChoose: (offer: Offer) => void;
  onRemove: () => void;
}

/** Names the product whose figures fill a calculator, and lets a linked seller choose one. */
export function ProductChoice({
  product: { sku, title },
  onRemove,
  ...chooserProps
}: ProductChoiceProps): ReactNode {
  const { t } = useTranslation();
  const name = title ?? sku;
  return (
    <>
      {name ? (
        <ListRow
          icon="cube"
          tone="primary"
          title={name}
          maxTitleLines={2}
          description={title && sku}
          trailing={
            <IconButton
              icon="close"
              size={20}
              color="neutral"
              label={t('calculators.offer.removeProduct')}
              onPress={onRemove}
            />
          }
        />
      ) : null}
      <ChooseProductButton {...chooserProps} />
    </>
  );
}
