import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductFieldState } from '../../hooks/product/useProductField';
import { usePasteText } from '../../hooks/product/usePasteText';
import { showToast } from '../../store/toastStore';
import { Column, IconButton, MarketplacePicker, Row, TextField } from '../common';
import { ChooseProductButton } from '../seller/ChooseProductButton';

interface ProductFieldProps {
  /** The result of `useProductField`. */
  field: ProductFieldState;
  /** Runs on the keyboard's return key. */
  onSubmit?: () => void;
  /** A further icon button inside the field. */
  trailing?: ReactNode;
}

/** Takes a product as an ASIN, a link or one of the seller's own offers, with its marketplace. */
export function ProductField({ field, onSubmit, trailing }: ProductFieldProps): ReactNode {
  const { t } = useTranslation();
  const pasteText = usePasteText(field.setText);

  return (
    <Column gap="md">
      <TextField
        variant="search"
        icon="search"
        label={t('checks.product.label')}
        value={field.text}
        onChangeText={field.setText}
        error={field.isInvalid ? t('checks.product.notFound') : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => onSubmit?.()}
        trailing={
          <Row gap="none">
            {field.text ? (
              <IconButton
                icon="close-circle"
                label={t('checks.product.clear')}
                color="neutral"
                size={20}
                onPress={() => field.setText('')}
              />
            ) : (
              <IconButton
                icon="clipboard-outline"
                label={t('common.paste')}
                color="primary"
                size={20}
                onPress={pasteText}
              />
            )}
            {trailing}
          </Row>
        }
      />
      <MarketplacePicker value={field.marketplace} onSelect={field.setMarketplace} />
      <ChooseProductButton
        marketplace={field.marketplace}
        onChoose={({ asin, marketplace }) =>
          asin ? field.setProduct({ asin, marketplace }) : showToast(t('checks.product.noAsin'))
        }
      />
    </Column>
  );
}
