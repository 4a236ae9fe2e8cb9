import { MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarketplace } from '../../hooks/common/useMarketplace';
import { useBarcodeLookup } from '../../hooks/scanner/useBarcodeLookup';
import { getFailure } from '../../utils/getFailure';
import { Button, EmptyState, MarketplacePicker, QueryView, SectionHeader } from '../common';
import { LinkSellerCard } from '../seller/LinkSellerCard';
import { BarcodeMatchCard } from './BarcodeMatchCard';

export function BarcodeMatches({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const [marketplace, setMarketplace] = useMarketplace();
  const query = useBarcodeLookup(code, marketplace);
  const { domain } = MARKETPLACE_DETAILS[marketplace];

  if (getFailure(query.error).code === 'sellerLinkRequired') {
    return (
      <>
        <Button
          variant="outlined"
          icon="open-outline"
          label={t('market.scanner.searchInBrowser', { domain })}
          onPress={() => void openURL(`https://www.${domain}/s?k=${code}`)}
        />
        <LinkSellerCard message={t('market.scanner.linkSeller')} />
      </>
    );
  }
  return (
    <>
      <MarketplacePicker value={marketplace} onSelect={setMarketplace} />
      <QueryView query={query} skeletonCardCount={1}>
        {(matches) =>
          matches.length === 0 ? (
            <EmptyState
              icon="search"
              title={t('market.scanner.notListedTitle')}
              message={t('market.scanner.notListed', { domain })}
              action={{
                label: t('tools.names.marketCheck'),
                variant: 'outlined',
                onPress: () => router.push({ pathname: '/market-check', params: { marketplace } }),
              }}
            />
          ) : (
            <>
              <SectionHeader
                title={t('market.scanner.listed', { count: matches.length, domain })}
              />
              {matches.map((match) => (
                <BarcodeMatchCard key={match.asin} match={match} marketplace={marketplace} />
              ))}
            </>
          )
        }
      </QueryView>
    </>
  );
}
