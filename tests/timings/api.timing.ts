import { randomUUID } from 'node:crypto';
import { listingCheckContract } from '@shelfgrade/core/checks';
import { isJobFinished } from '@shelfgrade/core/jobs';
import pWaitFor from 'p-wait-for';
import { askAssistant } from '../../dev/seed/seedAssistant';
import { completeAnalysis } from '../../dev/seed/seedReviews';
import { getStackUrls, LOOPBACK_HOST } from '../../dev/stack/addresses';
import { createListing } from '../benchmarks/checks.benchmark';
import { formatMs, getPercentile } from '../benchmarks/measureDuration';
import { createReviews } from '../benchmarks/reviews.benchmark';

const API_URL = `${getStackUrls(LOOPBACK_HOST).functions}/api`;
const TARGET_MS = 150;
const WARMUP_CALL_COUNT = 3;
const CALL_COUNT = 30;
const HOME_INPUTS = {
  getAccount: undefined,
  getSellerDashboard: undefined,
  getWatchStatus: undefined,
  listAlerts: { state: 'open' },
};

/** `input` may be a function, which runs untimed before each call, as `cleanUp` does after it. */
async function listCalls(user, sizeFactor) {
  const { api } = user;
  const checkInput = { source: 'text', listing: createListing(sizeFactor) };
  const reviews = createReviews(200 * sizeFactor);
  const { job: check } = await user.completeJob(listingCheckContract, checkInput);
  const { job: analysis } = await completeAnalysis(user, reviews);
  await askAssistant(user, 'How were sales this week?');
  const [{ id: alertId, version }] = (await api.listAlerts({ state: 'open', type: 'suppressed' }))
    .alerts;

  async function finishJob({ id: jobId }) {
    await pWaitFor(async () => isJobFinished((await api.getJob({ jobId })).job));
    await api.markJobSeen({ jobId });
  }
  await finishJob(check);
  await finishJob(analysis);

  return [
    {
      name: "Home's batch",
      path: `${Object.keys(HOME_INPUTS).join()}?batch=1`,
      input: { ...Object.values(HOME_INPUTS) },
    },
    ...Object.entries(HOME_INPUTS).map(([path, input]) => ({ path, input })),
    { path: 'listSellerProducts', input: {} },
    {
      name: 'listSellerProducts with a search',
      path: 'listSellerProducts',
      input: { searchText: 'edelstahl flasche' },
    },
    { path: 'listSellerIssues', input: {} },
    { path: 'listCheckHistory', input: {} },
    { name: 'getJob of a listing check', path: 'getJob', input: { jobId: check.id } },
    { name: 'getJob of a review analysis', path: 'getJob', input: { jobId: analysis.id } },
    {
      path: 'listAnalysisReviews',
      input: { jobId: analysis.id, filter: { topicId: 'complaint-1' } },
    },
    { path: 'getReplyLibrary' },
    { path: 'getBriefing' },
    { path: 'listChatMessages', input: {} },
    { path: 'getAcademyProgress' },
    {
      name: 'createJob of a listing check',
      path: 'createJob',
      input: () => ({ requestId: randomUUID(), kind: check.kind, input: checkInput }),
      cleanUp: finishJob,
    },
    {
      path: 'dismissAlert',
      input: { alertId, version },
      cleanUp: () => api.restoreAlert({ alertId, version }),
    },
    {
      name: `uploadReviews, ${reviews.length} reviews`,
      path: 'uploadReviews',
      input: { uploadId: randomUUID(), reviews },
    },
    { path: 'setUnitCost', input: { sku: 'NV-BOTTLE-750', currency: 'EUR', unitCost: 6 } },
    { path: 'updateSettings', input: { quietStart: '22:00', quietEnd: '07:00' } },
  ];
}

async function measureCall({ idToken }, { path, input, cleanUp }) {
  const body = JSON.stringify(typeof input === 'function' ? input() : input);
  const startMs = performance.now();
  // The app sends queries by POST too.
  const response = await fetch(`${API_URL}/${path}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${idToken}`, 'content-type': 'application/json' },
    body,
  });
  const responseText = await response.text();
  const durationMs = performance.now() - startMs;
  if (response.status !== 200) {
    throw new Error(`${path} returned status ${response.status}: ${responseText}`);
  }
  await cleanUp?.(JSON.parse(responseText).result.data);
  return durationMs;
}

export default async function measureApi({ user, sizeFactor }) {
  const rows = [];
  for (const call of await listCalls(user, sizeFactor)) {
    const durationsMs = [];
    for (let index = 0; index < WARMUP_CALL_COUNT + CALL_COUNT; index += 1) {
      durationsMs.push(await measureCall(user, call));
    }
    const [medianMs, p95Ms] = [0.5, 0.95].map((ratio) =>
      getPercentile(durationsMs.slice(WARMUP_CALL_COUNT), ratio),
    );
    rows.push({
      measure: call.name ?? call.path,
      result: `median ${formatMs(medianMs)}, p95 ${formatMs(p95Ms)}`,
      target: `p95 under ${TARGET_MS} ms`,
      isMet: p95Ms < TARGET_MS,
    });
  }
  return rows;
}
