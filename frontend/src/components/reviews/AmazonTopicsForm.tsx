import { reviewTopicsContract } from '@shelfgrade/core/review-results';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateJob } from '../../hooks/jobs/useCreateJob';
import { useProductField } from '../../hooks/product/useProductField';
import { useRouteProduct } from '../../hooks/product/useRouteProduct';
import { getJobRoute } from '../../utils/getJobRoute';
import { Button, ErrorNotice } from '../common';
import { ProductCard } from './ProductCard';

/** Asks Amazon for a product's topics: at once when the route names the product. */
export function AmazonTopicsForm(): ReactNode {
  const { t } = useTranslation();
  const field = useProductField();
  const { asin, marketplace } = useRouteProduct();
  // After a hand-over, Back returns to the screen that made it.
  const { mutate, isPending, error } = useCreateJob(
    reviewTopicsContract,
    asin && marketplace ? (job) => router.replace(getJobRoute(job)) : undefined,
  );

  useEffect(() => {
    if (asin && marketplace) {
      mutate({ product: { asin, marketplace } });
    }
  }, [asin, marketplace, mutate]);

  function submitProduct(): void {
    const product = field.validate();
    if (product) {
      mutate({ product });
    }
  }

  return (
    <ProductCard
      title={t('reviews.amazon.formTitle')}
      hint={t('reviews.amazon.formHint')}
      field={field}
      onSubmit={submitProduct}
    >
      <ErrorNotice error={error} />
      <Button label={t('reviews.amazon.submit')} isLoading={isPending} onPress={submitProduct} />
    </ProductCard>
  );
}
