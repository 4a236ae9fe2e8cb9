import { listingCheckContract } from '@shelfgrade/core/checks';
import type { Job } from '@shelfgrade/core/jobs';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useCreateJob } from '../../hooks/jobs/useCreateJob';
import { useProductField } from '../../hooks/product/useProductField';
import { useRouteProduct } from '../../hooks/product/useRouteProduct';
import { getJobRoute } from '../../utils/getJobRoute';
import { Button, Column, ErrorNotice, IconButton } from '../common';
import { ProductField } from '../product/ProductField';
import { LastDraftRow } from './HistoryRows';

function openResult(job: Job): void {
  // A link from another screen pushes a second set of tabs. Replacing it makes Back return there.
  if (router.canDismiss()) {
    router.replace(getJobRoute(job));
  } else {
    router.push(getJobRoute(job));
  }
}

/** Starts a check from the product field, or at once from the route's `asin` parameter. */
export function CheckForm(): ReactNode {
  const { t } = useTranslation();
  const field = useProductField();
  const routeProduct = useRouteProduct();
  const createCheck = useCreateJob(listingCheckContract, openResult);

  const checkRouteProduct = useEffectEvent((asin: string) => {
    const product = { asin, marketplace: routeProduct.marketplace ?? field.marketplace };
    // A tab keeps its parameters, so without this a second link to the product would do nothing.
    router.setParams({ asin: undefined, marketplace: undefined });
    field.setProduct(product);
    createCheck.mutate({ source: 'amazon', product });
  });

  useEffect(() => {
    if (routeProduct.asin) {
      checkRouteProduct(routeProduct.asin);
    }
  }, [routeProduct.asin]);

  function submitProduct(): void {
    const product = field.validate();
    if (product && !createCheck.isPending) {
      Keyboard.dismiss();
      createCheck.mutate({ source: 'amazon', product });
    }
  }

  return (
    <>
      <ProductField
        field={field}
        onSubmit={submitProduct}
        trailing={
          <IconButton
            icon="barcode-outline"
            label={t('checks.form.scan')}
            color="primary"
            size={22}
            onPress={() => router.push('/scanner')}
          />
        }
      />
      <ErrorNotice error={createCheck.error} />
      <Column gap="none">
        <Button
          label={t('checks.form.submit')}
          isLoading={createCheck.isPending}
          onPress={submitProduct}
        />
        <Button
          variant="text"
          label={t('checks.form.pasteInstead')}
          onPress={() => router.push('/checks/paste')}
        />
      </Column>
      <LastDraftRow />
    </>
  );
}
