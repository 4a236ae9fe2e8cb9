import { auditListing } from '@shelfgrade/core/audit';
import {
  checkedProductSchema,
  compareChecks,
  createCheckEntry,
  getProductKey,
  listingCheckContract,
  TOP_FINDING_COUNT,
  type ListingCheck,
  type ListingCheckInput,
  type VariationList,
} from '@shelfgrade/core/checks';
import { AppError } from '@shelfgrade/core/errors';
import { formatProductReference } from '@shelfgrade/core/product-id';
import { recordAcademyAction } from '../academy/recordAcademyAction';
import { truncateSubject } from '../jobs/createJob';
import { defineJobHandler, type JobContext, type JobResult } from '../jobs/defineJobHandler';
import { getJobOutput } from '../jobs/jobStore';
import { findCatalogAccess } from '../seller/access';
import { buildAuditContext, type ContextResult } from './auditContext';
import { listCheckEntries, writeCheck } from './checkedProducts';
import { readVariations, refreshProduct, requireCatalogAccess } from './readProduct';
import { requireCatalogItem } from './resolveProduct';

const MAX_HISTORY_LENGTH = 6;

type InputOf<Source> = Extract<ListingCheckInput, { source: Source }>;
type CheckSubject = Omit<ListingCheck, 'kind' | 'result' | 'checkedAtMs' | 'history' | 'changes'>;

/** Audits `subject` and adds the result to its product's history. */
async function createCheckResult(
  context: JobContext,
  subject: CheckSubject,
): Promise<JobResult<ListingCheck>> {
  const { productKey, asin, listing } = subject;
  const result = auditListing(listing, subject.context);
  const entry = createCheckEntry(subject, result, {
    jobId: context.jobId,
    checkedAtMs: context.getNowMs(),
  });
  const previousEntries = await listCheckEntries(context, productKey, MAX_HISTORY_LENGTH - 1);
  const previousEntry = previousEntries.at(-1);
  const changes = previousEntry && compareChecks(previousEntry, entry);
  const product = checkedProductSchema.parse({
    ...entry,
    productKey,
    asin,
    marketplace: listing.marketplace,
    title: truncateSubject(listing.title),
    scoreChange: changes?.scoreChange ?? 0,
    topFindings: result.findings.slice(0, TOP_FINDING_COUNT),
  });

  return {
    output: {
      ...subject,
      kind: 'audit',
      result,
      checkedAtMs: entry.checkedAtMs,
      history: [...previousEntries, entry],
      changes,
    },
    subject: listing.title,
    writeRecords: (transaction) => writeCheck(context, transaction, product, entry),
    onStored: async () => {
      await recordAcademyAction(context, { type: 'listingChecked', key: productKey });
      if (product.scoreChange > 0) {
        await recordAcademyAction(context, {
          type: 'scoreRaised',
          key: `${productKey} ${result.score}`,
        });
      }
    },
  };
}

async function checkAmazonProduct(
  context: JobContext,
  input: InputOf<'amazon'>,
): Promise<JobResult<ListingCheck | VariationList>> {
  const access = await requireCatalogAccess(context);
  const item = await requireCatalogItem(context, access, input.product);
  if (item.isVariationParent && item.childAsins.length > 0) {
    return { output: await readVariations(context, access, item), subject: item.listing.title };
  }
  return createCheckResult(context, {
    ...(await refreshProduct(context, access, item, input)),
    productKey: getProductKey(item.listing, item.asin),
    asin: item.asin,
    thumbnailUrl: item.thumbnailUrl,
  });
}

async function getTextCheck(context: JobContext, jobId: string): Promise<ListingCheck> {
  const output = await getJobOutput(context, listingCheckContract, jobId);
  if (output.kind !== 'audit' || output.asin !== undefined) {
    throw new AppError('invalidInput');
  }
  return output;
}

async function readTextContext(
  context: JobContext,
  { listing }: InputOf<'text'>,
  previousCheck: ListingCheck | undefined,
): Promise<ContextResult> {
  // An edited draft keeps its competitors, so that it gets the score that the editor showed.
  if (previousCheck?.failedParts.length === 0) {
    return { context: previousCheck.context, failedParts: [] };
  }
  const access = await findCatalogAccess(context);
  return access
    ? buildAuditContext(context, access, { listing })
    : { context: {}, failedParts: [] };
}

async function checkText(
  context: JobContext,
  input: InputOf<'text'>,
): Promise<JobResult<ListingCheck>> {
  const previousCheck = input.previousJobId
    ? await getTextCheck(context, input.previousJobId)
    : undefined;
  return createCheckResult(context, {
    ...(await readTextContext(context, input, previousCheck)),
    productKey: previousCheck?.productKey ?? getProductKey(input.listing),
    listing: input.listing,
    additions: {},
  });
}

export const listingCheckHandler = defineJobHandler(listingCheckContract, {
  getSubject: (input) =>
    input.source === 'amazon' ? formatProductReference(input.product) : input.listing.title,
  run: (context, input) =>
    input.source === 'amazon' ? checkAmazonProduct(context, input) : checkText(context, input),
});
