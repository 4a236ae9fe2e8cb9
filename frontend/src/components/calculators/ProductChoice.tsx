import type { Offer } from '@shelfgrade/core/seller';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText, Column, IconButton, IconTile, Row } from '../common';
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
        <Row gap="md" style={styles.product}>
          <IconTile icon="cube" />
          <Column fill gap="none">
            <AppText variant="subheading" numberOfLines={2}>
              {name}
            </AppText>
            {title && sku ? (
              <AppText variant="caption" color="neutral">
                {sku}
              </AppText>
            ) : null}
          </Column>
          <IconButton
            icon="close"
            size={20}
            color="neutral"
            label={t('calculators.offer.removeProduct')}
            onPress={onRemove}
          />
        </Row>
      ) : null}
      <ChooseProductButton {...chooserProps} />
    </>
  );
}

const styles = StyleSheet.create({
  product: { marginRight: -spacing.md, marginVertical: -spacing.xs },
});
