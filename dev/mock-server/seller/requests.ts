import { findMarketplaceById, type Marketplace } from '@shelfgrade/core/marketplaces';
import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { respondWithError } from '../faults';

/** These characters survive a query string only when they are percent-encoded. */
const PAGE_TOKEN_PATTERN = /^\+\/(\d+)==$/;

export function createInvalidInputError(context: Context, message: string): HTTPException {
  return new HTTPException(400, { res: respondWithError(context, 400, 'InvalidInput', message) });
}

/** Rejects several IDs and any ID outside the ten retail marketplaces. */
export function parseMarketplace(
  context: Context,
  marketplaceIds = context.req.query('marketplaceIds'),
): Marketplace {
  const marketplace = findMarketplaceById(marketplaceIds ?? '');
  if (!marketplace) {
    throw createInvalidInputError(context, `Invalid marketplaceIds: ${marketplaceIds}`);
  }
  return marketplace;
}

export function getPage<Item>(
  context: Context,
  items: Item[],
  pageSize: number,
  pageToken: string | undefined,
): { pageItems: Item[]; pagination?: { nextToken: string } } {
  const startIndex = pageToken === undefined ? 0 : Number(PAGE_TOKEN_PATTERN.exec(pageToken)?.[1]);
  if (Number.isNaN(startIndex)) {
    throw createInvalidInputError(context, 'Next token is invalid or expired');
  }
  const endIndex = startIndex + pageSize;
  return {
    pageItems: items.slice(startIndex, endIndex),
    pagination: endIndex < items.length ? { nextToken: `+/${endIndex}==` } : undefined,
  };
}
