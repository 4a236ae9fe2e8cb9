import { getConsentExpiryMs, isRenewalDue, type SellerLink } from '@shelfgrade/core/seller';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useNowMs } from '../../hooks/common/useNowMs';
import { useStartSellerLink } from '../../hooks/seller/useLinkActions';
import { ErrorNotice, Notice } from '../common';

/** Asks for a new consent when `link` has ended or ends soon, and otherwise renders nothing. */
export function RelinkBanner({ link }: { link: SellerLink }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const startLink = useStartSellerLink();
  const nowMs = useNowMs();
  const action = { isLoading: startLink.isPending, onPress: () => startLink.mutate({}) };
  return (
    <>
      {link.status !== 'linked' && (
        <Notice
          tone="warning"
          title={t(`seller.link.${link.status}Title`)}
          message={t('seller.link.endedMessage')}
          action={{ ...action, label: t('seller.link.relinkAction') }}
        />
      )}
      {link.status === 'linked' && isRenewalDue(link, nowMs) && (
        <Notice
          icon="time"
          message={t('seller.link.renewalDue', {
            date: formatDate(getConsentExpiryMs(link), { day: 'numeric', month: 'long' }),
          })}
          action={{ ...action, label: t('seller.link.renewAction') }}
        />
      )}
      <ErrorNotice error={startLink.error} />
    </>
  );
}
