import type { Job } from '@shelfgrade/core/jobs';
import type { MarketCheckOutput } from '@shelfgrade/core/market';
import type { Marketplace } from '@shelfgrade/core/marketplaces';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AiNote } from '../ai/AiNote';
import { AppText, Column, Notice } from '../common';
import { LinkSellerCard } from '../seller/LinkSellerCard';
import { MarketDetails } from './MarketDetails';
import { MarketOverview } from './MarketOverview';

export function MarketCheckResult({
  output,
  job,
}: {
  output: MarketCheckOutput;
  job: Job;
}): ReactNode {
  const { t } = useTranslation();
  const [marketplace, setMarketplace] = useState<Marketplace>();
  const { results, productName } = output;
  const selectedResult =
    results.find((result) => result.marketplace === marketplace) ??
    results.find(({ status }) => status === 'assessed') ??
    results[0];
  return (
    <>
      <Column gap="none">
        <AppText role="heading" variant="headline">
          {productName}
        </AppText>
        {output.isAiIdentified && (
          <AiNote targetType="job" targetId={job.id} isReported={job.isReported} />
        )}
      </Column>
      {!output.isAiIdentified && <Notice tone="warning" message={t('market.searchedAsTyped')} />}
      {output.source === 'ai' && <Notice tone="ai" message={t('market.aiEstimateOnly')} />}
      {results.length > 1 && (
        <MarketOverview
          results={results}
          value={selectedResult?.marketplace}
          onSelect={setMarketplace}
        />
      )}
      {selectedResult && (
        <MarketDetails
          key={selectedResult.marketplace}
          result={selectedResult}
          productName={productName}
        />
      )}
      {output.source === 'ai' && <LinkSellerCard message={t('market.linkSeller')} />}
    </>
  );
}
