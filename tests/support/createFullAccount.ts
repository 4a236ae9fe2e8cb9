import { listingCheckContract, listingRewriteContract } from '@shelfgrade/core/checks';
import { JOB_KINDS } from '@shelfgrade/core/jobs';
import { marketCheckContract } from '@shelfgrade/core/market';
import { imageStudioContract, photoListingContract } from '@shelfgrade/core/photos';
import { returnReducerContract, reviewTopicsContract } from '@shelfgrade/core/review-results';
import {
  categoryCheckContract,
  indexCheckContract,
  shoppingAiCheckContract,
  textCheckContract,
} from '@shelfgrade/core/text-tools';
import { drawSamplePhoto } from '../../dev/seed/samplePhoto';
import { askAssistant } from '../../dev/seed/seedAssistant';
import { seedLinkedSeller } from '../../dev/seed/seedTestLogins';

const product = { asin: 'B0ABCDE123', marketplace: 'DE' };
const source = { source: 'amazon', product };

async function completeEveryJobKind(user) {
  const jpegBase64 = (await drawSamplePhoto()).toString('base64');
  const { photoId } = await user.api.uploadPhoto({ jpegBase64 });
  const { output: check } = await user.completeJob(listingCheckContract, source);
  const jobInputs = [
    [listingRewriteContract, { productKey: check.productKey, listing: check.listing, context: {} }],
    [reviewTopicsContract, { product }],
    [returnReducerContract, { product, reasonsText: '' }],
    [marketCheckContract, { text: 'Trinkflasche', marketplaces: ['DE'] }],
    [indexCheckContract, { product, terms: ['trinkflasche'] }],
    [shoppingAiCheckContract, source],
    [textCheckContract, source],
    [categoryCheckContract, { product }],
    [imageStudioContract, { photoId }],
    [photoListingContract, { photoId, marketplace: 'DE', facts: {} }],
  ];
  for (const [contract, input] of jobInputs) {
    const { job } = await user.completeJob(contract, input);
    if (job.status !== 'done') {
      throw new Error(`job of kind ${job.kind} failed with ${job.failure.code}`);
    }
  }
  return check;
}

/** Uses every feature as `user`, and returns the IDs of what that stored. */
export async function createFullAccount(user) {
  const { api } = user;
  await api.registerPushToken({ token: `ExponentPushToken[${user.email}]` });
  await seedLinkedSeller(user);
  const check = await completeEveryJobKind(user);
  const reply = await askAssistant(user, 'Wo fange ich an?', 'de');
  await api.reportItem({ targetType: 'message', targetId: reply.id, reason: 'wrong' });
  await api.completeLesson({ lessonId: 'title', answers: { first: 'b', second: 'c', third: 'a' } });
  const proposal = await api.createProposal({
    sku: check.sku,
    marketplace: 'DE',
    edit: { title: 'Norvik Edelstahl Trinkflasche 750 ml' },
  });
  const { jobs } = await api.listJobs({ kinds: [...JOB_KINDS], pageSize: 50 });
  const { alerts } = await api.listAlerts({ state: 'open' });
  return {
    jobs: JOB_KINDS.map((kind) => jobs.find((job) => job.kind === kind)),
    alertId: alerts[0].id,
    productKey: check.productKey,
    proposalId: proposal.id,
  };
}
