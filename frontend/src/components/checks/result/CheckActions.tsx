import type { ListingCheck } from '@shelfgrade/core/checks';
import { getProductUrl } from '@shelfgrade/core/product-id';
import { openURL } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteCheckedProduct } from '../../../hooks/checks/useDeleteCheckedProduct';
import { AppText, ConfirmDialog, ListRow, RowGroup } from '../../common';

export function CheckActions({
  check: { productKey, asin, listing },
}: {
  check: ListingCheck;
}): ReactNode {
  const { t } = useTranslation();
  const deletion = useDeleteCheckedProduct(productKey);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <AppText variant="caption" color="neutral">
        {t('checks.result.method')}
      </AppText>
      <RowGroup>
        {asin !== undefined && (
          <ListRow
            icon="open-outline"
            title={t('checks.result.openOnAmazon')}
            onPress={() => void openURL(getProductUrl({ asin, marketplace: listing.marketplace }))}
          />
        )}
        <ListRow
          icon="trash-outline"
          title={t('checks.history.remove')}
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('checks.history.remove')}
        message={t('checks.history.removeMessage')}
        confirmLabel={t('common.remove')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
