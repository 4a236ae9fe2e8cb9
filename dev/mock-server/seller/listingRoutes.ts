import { randomUUID } from 'node:crypto';
import { Hono, type Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { z } from 'zod';
import type { AuthorizedEnvironment } from '../amazon/grants';
import { respondWithError } from '../faults';
import type { StandInState } from '../state';
import { createListingItem, getListingKey } from './listingItem';
import { listStandInListings, type StandInOffer } from './offers';
import { createInvalidInputError, getPage, parseMarketplace } from './requests';
import { getStandInSeller, type StandInSeller } from './state';

const ITEMS_PATH = '/amazon/api/listings/2021-08-01/items/:sellerId';
const MAX_RESULT_COUNT = 1_000;
const MAX_PAGE_SIZE = 20;
const MAX_TITLE_LENGTH = 200;

const patchSchema = z.object({
  op: z.enum(['add', 'replace', 'merge', 'delete']),
  path: z.string().startsWith('/attributes/'),
  value: z.array(
    z.object({ value: z.string(), language_tag: z.string(), marketplace_id: z.string() }).partial(),
  ),
});
const patchRequestSchema = z.object({
  productType: z.string(),
  patches: z.array(patchSchema).min(1),
});
type Patch = z.infer<typeof patchSchema>;

function getAttributeName({ path }: Patch): string {
  return path.replace('/attributes/', '');
}

function validatePatch(patch: Patch): object[] {
  const name = getAttributeName(patch);
  const issue = { severity: 'ERROR', attributeNames: [name], categories: ['INVALID_ATTRIBUTE'] };
  if (patch.value.some((entry) => !entry.language_tag || !entry.marketplace_id)) {
    // Amazon sends this issue with a null code, although its model requires a string.
    return [{ ...issue, code: null, message: `The provided value for '${name}' is invalid.` }];
  }
  if (
    name === 'item_name' &&
    patch.value.some(({ value = '' }) => value.length > MAX_TITLE_LENGTH)
  ) {
    return [
      {
        ...issue,
        code: '90225',
        message: `The title is longer than the allowed maximum of ${MAX_TITLE_LENGTH} characters.`,
      },
    ];
  }
  return [];
}

function createAccessError(context: Context): HTTPException {
  return new HTTPException(403, {
    res: respondWithError(context, 403, 'Unauthorized', 'Access to requested resource is denied.'),
  });
}

export function createListingRoutes(state: StandInState): Hono<AuthorizedEnvironment> {
  function getSeller(context: Context<AuthorizedEnvironment>): StandInSeller {
    if (context.req.param('sellerId') !== context.var.sellerId) {
      throw createAccessError(context);
    }
    return getStandInSeller(state.sellers, context.var.sellerId);
  }

  function getListing(context: Context<AuthorizedEnvironment>): StandInOffer {
    const sku = context.req.param('sku');
    const listing = listStandInListings(getSeller(context), parseMarketplace(context)).find(
      (candidate) => candidate.sku === sku,
    );
    if (!listing) {
      throw new HTTPException(404, {
        res: respondWithError(context, 404, 'NOT_FOUND', `SKU '${sku}' not found`),
      });
    }
    return listing;
  }

  return (
    new Hono<AuthorizedEnvironment>()
      .get(ITEMS_PATH, (context) => {
        const seller = getSeller(context);
        const query = context.req.query();
        const pageSize = Number(query.pageSize ?? 10);
        const identifiers = query.identifiers?.split(',');
        if (pageSize > MAX_PAGE_SIZE || (identifiers?.length ?? 0) > MAX_PAGE_SIZE) {
          throw createInvalidInputError(
            context,
            `pageSize and identifiers are limited to ${MAX_PAGE_SIZE}`,
          );
        }
        const matches = listStandInListings(seller, parseMarketplace(context))
          .filter(
            ({ sku, asin }) =>
              identifiers?.includes(query.identifiersType === 'SKU' ? sku : asin) ?? true,
          )
          .sort((first, second) => (first.sku < second.sku ? -1 : 1));
        // As on Amazon, a token sent as `nextToken` is ignored and the first page returns again.
        const { pageItems, pagination } = getPage(
          context,
          matches.slice(0, MAX_RESULT_COUNT),
          pageSize,
          query.pageToken,
        );
        return context.json({
          numberOfResults: matches.length,
          pagination,
          items: pageItems.map((listing) => createListingItem(state.url, seller, listing, query)),
        });
      })
      .get(`${ITEMS_PATH}/:sku`, (context) =>
        context.json(
          createListingItem(
            state.url,
            getSeller(context),
            getListing(context),
            context.req.query(),
          ),
        ),
      )
      .patch(`${ITEMS_PATH}/:sku`, async (context) => {
        const listing = getListing(context);
        const request = patchRequestSchema.safeParse(await context.req.json());
        if (!request.success) {
          throw createInvalidInputError(context, z.prettifyError(request.error));
        }
        const { patches } = request.data;
        const issues = patches.flatMap(validatePatch);
        const response = { sku: listing.sku, submissionId: randomUUID(), issues };
        if (issues.length > 0 || context.req.query('mode') === 'VALIDATION_PREVIEW') {
          return context.json({ ...response, status: issues.length > 0 ? 'INVALID' : 'VALID' });
        }
        const { patchedAttributes } = getSeller(context);
        patchedAttributes.set(getListingKey(listing), {
          ...patchedAttributes.get(getListingKey(listing)),
          ...Object.fromEntries(
            patches.map((patch) => [
              getAttributeName(patch),
              patch.op === 'delete' ? [] : patch.value,
            ]),
          ),
        });
        return context.json({ ...response, status: 'ACCEPTED' });
      })
      // Amazon's answer to a SKU whose slash is not percent-encoded.
      .all(`${ITEMS_PATH}/:sku/*`, (context) => {
        throw createAccessError(context);
      })
  );
}
