import { getConsentExpiryMs, type SellerLink } from '@shelfgrade/core/seller';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useMarketplace } from '../../hooks/common/useMarketplace';
import { useStartSellerLink, useUnlinkSeller } from '../../hooks/seller/useLinkActions';
import { useSellerLink } from '../../hooks/seller/useSellerLink';
import {
  ConfirmDialog,
  ErrorNotice,
  ListRow,
  Notice,
  RowGroup,
  Skeleton,
  type ListRowProps,
} from '../common';
import { openSellerCentral } from './openSellerCentral';

function useLinkRowText(
  link: SellerLink | null | undefined,
): Pick<ListRowProps, 'title' | 'description'> {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (!link) {
    return { title: t('seller.link.action'), description: t('seller.settings.notLinked') };
  }
  if (link.status !== 'linked') {
    return {
      title: t('seller.link.relinkAction'),
      description: t(`seller.link.${link.status}Title`),
    };
  }
  const date = formatDate(getConsentExpiryMs(link), {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  return {
    title: t('seller.link.renewAction'),
    description: t('seller.settings.validUntil', { date }),
  };
}

export function SellerLinkSettings(): ReactNode {
  const { t } = useTranslation();
  const { data: link, error } = useSellerLink();
  const linkRowText = useLinkRowText(link);
  const [marketplace] = useMarketplace();
  const startLink = useStartSellerLink();
  const unlink = useUnlinkSeller();
  const [isConfirming, setIsConfirming] = useState(false);
  if (link === undefined) {
    return error ? <ErrorNotice error={error} /> : <Skeleton cardCount={1} />;
  }
  return (
    <>
      <RowGroup title={t('seller.link.title')} icon="storefront-outline">
        {link && (
          <ListRow
            icon={link.status === 'linked' ? 'checkmark-circle' : 'warning'}
            tone={link.status === 'linked' ? 'primary' : 'warning'}
            title={link.storeName ?? link.sellerId}
            description={link.marketplaces
              .map((code) => t(`common.marketplaces.${code}`))
              .join(', ')}
          />
        )}
        <ListRow
          {...linkRowText}
          icon="link-outline"
          trailing={startLink.isPending ? <ActivityIndicator /> : undefined}
          onPress={startLink.isPending ? undefined : () => startLink.mutate({})}
        />
        {link && (
          <ListRow
            icon="unlink-outline"
            isDestructive
            title={t('seller.settings.unlink')}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </RowGroup>
      <ErrorNotice error={startLink.error} />
      {unlink.isSuccess && !link && (
        <Notice
          title={t('seller.settings.unlinkedTitle')}
          message={t('seller.settings.unlinkedMessage')}
          action={{
            label: t('seller.settings.manageApps'),
            onPress: () => openSellerCentral(marketplace, 'manageApps'),
          }}
        />
      )}
      <ConfirmDialog
        title={t('seller.settings.unlinkQuestion')}
        message={t('seller.settings.unlinkExplanation')}
        confirmLabel={t('seller.settings.unlinkAction')}
        isOpen={isConfirming}
        isLoading={unlink.isPending}
        error={unlink.error}
        onConfirm={() => unlink.mutate(undefined, { onSuccess: () => setIsConfirming(false) })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
