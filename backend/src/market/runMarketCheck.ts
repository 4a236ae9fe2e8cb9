import { getFeeDate } from '@shelfgrade/core/fees';
import {
  estimateFees,
  type MarketCheckInput,
  type MarketCheckOutput,
  type MarketResult,
} from '@shelfgrade/core/market';
import { getWords } from '@shelfgrade/core/text';
import type { AmazonAccess } from '../adapters/amazon/amazonClient';
import { isAiFailure } from '../ai/generate';
import type { JobContext } from '../jobs/defineJobHandler';
import { findCatalogAccess } from '../seller/access';
import { identifyProduct } from './identifyProduct';
import { researchMarkets } from './researchMarkets';

const MAX_TYPED_TERM_WORD_COUNT = 8;

async function checkWithCatalog(
  context: JobContext,
  access: AmazonAccess,
  input: MarketCheckInput,
): Promise<MarketCheckOutput> {
  const typedTerm = getWords(input.text).slice(0, MAX_TYPED_TERM_WORD_COUNT).join(' ');
  const product = await identifyProduct(context, input).catch((error: unknown) => {
    // Text that accompanies a photo, such as "750 ml", need not name the product.
    if (isAiFailure(error) && typedTerm !== '' && input.photoId === undefined) {
      return undefined;
    }
    throw error;
  });
  const queries =
    product?.markets ??
    input.marketplaces.map((marketplace) => ({ marketplace, searchTerm: typedTerm }));
  return {
    productName: product?.name ?? typedTerm,
    isAiIdentified: product !== undefined,
    source: 'amazon',
    results: await researchMarkets(context, access, queries, product),
  };
}

async function checkWithModel(
  context: JobContext,
  input: MarketCheckInput,
): Promise<MarketCheckOutput> {
  const { name, categoryId, packageSize, markets } = await identifyProduct(context, input);
  return {
    productName: name,
    isAiIdentified: true,
    source: 'ai',
    results: markets.map((market) => ({
      status: 'assessed',
      marketplace: market.marketplace,
      searchTerm: market.searchTerm,
      demand: { level: market.demand },
      priceBand: { low: market.lowPrice, typical: market.typicalPrice, high: market.highPrice },
      categoryId,
      packageSize,
      comparables: [],
    })),
  };
}

function addFees(result: MarketResult, nowMs: number): MarketResult {
  if (result.status !== 'assessed' || !result.priceBand || !result.packageSize) {
    return result;
  }
  const { marketplace, categoryId, priceBand, packageSize } = result;
  const date = getFeeDate(marketplace, nowMs);
  return {
    ...result,
    fees: estimateFees({ marketplace, date, categoryId, price: priceBand.typical, ...packageSize }),
  };
}

export async function runMarketCheck(
  context: JobContext,
  input: MarketCheckInput,
): Promise<MarketCheckOutput> {
  await context.reportStage('identifying');
  const access = await findCatalogAccess(context);
  const output = access
    ? await checkWithCatalog(context, access, input)
    : await checkWithModel(context, input);
  return {
    ...output,
    results: output.results.map((result) => addFees(result, context.getNowMs())),
  };
}
