import { applyAutomaticFixes } from '@shelfgrade/core/audit';
import { listingCheckContract, type ListingCheckInput } from '@shelfgrade/core/checks';
import type { Listing } from '@shelfgrade/core/listing';
import type { ProductId } from '@shelfgrade/core/product-id';
import type { DevUser } from './devUser';

const PRODUCTS: ProductId[] = [
  { asin: 'B0YOGA0001', marketplace: 'UK' },
  { asin: 'B0LAMP0001', marketplace: 'FR' },
  { asin: 'B0BOARD001', marketplace: 'DE' },
  { asin: 'B0ABCDE123', marketplace: 'UK' },
];

const UNPUBLISHED_LISTING: Listing = {
  marketplace: 'UK',
  brand: 'Norvik',
  title:
    'Norvik Kids Water Bottle 350 ml with Straw, Leak-Proof, Coral - for School and Nursery, Free Shipping!',
  bullets: [
    '⭐ small hands: a slim steel body with a loop for carrying',
    '⭐ no spills: the straw folds away under a locking lid',
    '⭐ easy care: every part is dishwasher safe',
  ],
};

/** Checks four products, and one pasted draft before and after its fixes. */
export async function seedChecks(user: DevUser): Promise<void> {
  const { job } = await user.completeJob(listingCheckContract, {
    source: 'text',
    listing: UNPUBLISHED_LISTING,
  });
  await user.api.markJobSeen({ jobId: job.id });
  const inputs: ListingCheckInput[] = [
    { source: 'text', listing: applyAutomaticFixes(UNPUBLISHED_LISTING), previousJobId: job.id },
    ...PRODUCTS.map((product) => ({ source: 'amazon' as const, product })),
  ];
  for (const input of inputs) {
    const check = await user.completeJob(listingCheckContract, input);
    await user.api.markJobSeen({ jobId: check.job.id });
  }
}
