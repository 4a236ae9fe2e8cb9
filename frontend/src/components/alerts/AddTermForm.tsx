import { MAX_TERM_LENGTH, termTargetSchema } from '@shelfgrade/core/alerts';
import { marketplaceSchema } from '@shelfgrade/core/marketplaces';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSetTermTracking } from '../../hooks/alerts/useTrackedTerms';
import { useDraft } from '../../hooks/common/useDraft';
import {
  AppText,
  Button,
  Card,
  ErrorNotice,
  ListRow,
  ProductThumbnail,
  Row,
  TextField,
} from '../common';
import { ChooseProductButton } from '../seller/ChooseProductButton';

const termDraftSchema = z.string();
const productDraftSchema = z.object({
  asin: z.string().optional(),
  marketplace: marketplaceSchema,
  title: z.string(),
  thumbnailUrl: z.string().optional(),
});

export function AddTermForm(): ReactNode {
  const { t } = useTranslation();
  const [term = '', setTerm] = useDraft('trackedTerm.term', termDraftSchema);
  const [product, setProduct] = useDraft('trackedTerm.product', productDraftSchema);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const setTracking = useSetTermTracking();
  const target = termTargetSchema.safeParse({
    term,
    asin: product?.asin,
    marketplace: product?.marketplace,
  });
  const fieldErrors = isSubmitted && target.error ? z.flattenError(target.error).fieldErrors : {};

  const clearForm = (): void => {
    setTerm(undefined);
    setIsSubmitted(false);
  };
  const submitForm = (): void => {
    setIsSubmitted(true);
    if (target.success) {
      setTracking.mutate({ ...target.data, isTracked: true }, { onSuccess: clearForm });
    }
  };

  return (
    <Card>
      <TextField
        label={t('alerts.terms.field')}
        icon="search"
        value={term}
        error={fieldErrors.term && t('alerts.terms.invalidTerm', { limit: MAX_TERM_LENGTH })}
        autoCapitalize="none"
        returnKeyType="done"
        onChangeText={setTerm}
        onSubmitEditing={submitForm}
      />
      {product && (
        <ListRow
          leading={<ProductThumbnail url={product.thumbnailUrl} />}
          title={product.title}
          description={t(`common.marketplaces.${product.marketplace}`)}
          maxTitleLines={1}
        />
      )}
      {fieldErrors.asin && (
        <AppText role="alert" variant="caption" color="error">
          {t('alerts.terms.productRequired')}
        </AppText>
      )}
      <ErrorNotice error={setTracking.error} />
      <Row wrap justify="space-between">
        <ChooseProductButton onChoose={(offer) => setProduct(productDraftSchema.parse(offer))} />
        <Button
          size="small"
          icon="add"
          label={t('alerts.terms.track')}
          isLoading={setTracking.isPending}
          onPress={submitForm}
        />
      </Row>
    </Card>
  );
}
