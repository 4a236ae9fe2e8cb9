import { randomUUID } from 'node:crypto';
import {
  returnReducerContract,
  reviewAnalysisContract,
  reviewTopicsContract,
} from '@shelfgrade/core/review-results';
import { describe, expect, it } from 'vitest';
import { completeAnalysis, readBottleReviews } from '../../../dev/seed/seedReviews';
import { setUpTestBackend } from '../../../dev/testing/setUpTestBackend';
import { measureLargestTransaction } from '../../../tests/support/measureLargestTransaction';
import { getUserCollection } from '../account/userStore';
import { getInputReference, readPayload } from '../jobs/jobStore';

const backend = await setUpTestBackend();
const BOTTLE = { asin: 'B0ABCDE123', marketplace: 'UK' };
const bottleReviews = await readBottleReviews();
const owner = await backend.createUser();
const saved = await completeAnalysis(owner, bottleReviews, BOTTLE);

function createUserWithoutCatalog() {
  return backend.createUser({
    configuration: { ...backend.dependencies.configuration, operatorRefreshToken: undefined },
  });
}

/** Creates a user whose model answers each task in `outputs` with that output. */
function createUserWithModel(outputs) {
  const { ai } = backend.dependencies;
  return backend.createUser({
    ai: {
      ...ai,
      generateObject: async (request) => outputs[request.task] ?? ai.generateObject(request),
    },
  });
}

describe('reviewAnalysis', () => {
  it('merges a complaint across three languages and finds the promise that it disputes', () => {
    expect(saved.output.complaints[0]).toMatchObject({
      name: 'Lid leaks',
      reviewCount: 8,
      action: { area: 'product' },
      disputedPromise: { field: 'title', text: 'Leak-Proof' },
    });
  });

  it.each([
    [{ topicId: 'complaint-1' }, 8],
    [{ topicId: 'complaint-1', stars: 1 }, 3],
    [{ topicId: 'safety' }, 1],
    [{ month: '2026-12' }, 7],
    [{ variant: 'Ocean Blue' }, 15],
  ])('lists for the filter %o %i reviews', async (filter, reviewCount) => {
    const { reviews } = await owner.api.listAnalysisReviews({ jobId: saved.job.id, filter });

    expect(reviews).toHaveLength(reviewCount);
  });

  it.each(['error', 'throttle', 'malformed'])(
    'finishes without the model on an AI %s',
    async (mode) => {
      backend.standIn.faults.push({ service: 'ai', mode });

      const { output } = await completeAnalysis(owner, bottleReviews, BOTTLE);

      expect(output).toMatchObject({ hasAiContent: false, aiFailure: { code: 'aiUnavailable' } });
      expect(output.complaints[0]).toMatchObject({
        aspectId: 'leaks',
        reviewCount: 8,
        disputedPromise: { text: 'Leak-Proof' },
      });
    },
  );

  it('finishes without catalogue access', async () => {
    const { output } = await completeAnalysis(
      await createUserWithoutCatalog(),
      bottleReviews,
      BOTTLE,
    );

    expect(output).toMatchObject({
      reviewCount: 42,
      productFailure: { code: 'sellerLinkRequired' },
    });
  });

  it('discards IDs and listing quotes that are not in the input', async () => {
    const user = await createUserWithModel({
      review_synonyms: { groups: [[0, 99], [-1]], fillerIds: [77] },
      review_tones: { negative: [0, 1, 500], mixed: [], positive: [] },
      review_advice: {
        summary: 'It smells.',
        topics: [
          { id: 'complaint-1', name: 'Smells', action: null, disputedPromise: 'Smells of roses' },
          { id: 'complaint-9', name: 'Explodes', action: null, disputedPromise: null },
        ],
      },
    });

    const { output } = await completeAnalysis(
      user,
      [{ text: 'It smells like a tyre shop.' }, { text: 'What a price.', rating: 5 }],
      BOTTLE,
    );

    expect(output.complaints).toEqual([
      {
        id: 'complaint-1',
        label: 'smell',
        aspectId: 'smell',
        name: 'Smells',
        reviewCount: 1,
        quotes: [{ text: 'It smells like a tyre shop.', startIndex: 3, endIndex: 9 }],
      },
    ]);
  });

  it.each(['93 buyers report leaks.', 'One buyer wrote “it ruined my holiday”.'])(
    'discards the summary: %s',
    async (summary) => {
      const user = await createUserWithModel({ review_advice: { summary, topics: [] } });

      const { output } = await completeAnalysis(user, [{ text: 'It leaks.', rating: 1 }]);

      expect(output.summary).toBeUndefined();
      expect(output.aiFailure).toEqual({ code: 'aiOutputRejected' });
    },
  );

  it('stores and pages 2,000 reviews that exceed one document', async () => {
    const reviews = Array.from({ length: 2_000 }, (_, index) => ({
      rating: 1,
      text: `${index} leaks ${'x'.repeat(600)}`,
    }));
    const { job, output } = await completeAnalysis(owner, reviews);

    const lastPage = await owner.api.listAnalysisReviews({ jobId: job.id, filter: {}, cursor: 9 });

    expect(output.complaints[0].reviewCount).toBe(2_000);
    expect(lastPage.nextCursor).toBeNull();
    expect(lastPage.reviews.at(-1).text).toMatch(/^1999 /);
  });

  it.each([
    ['tooManyReviews', Array(2_001).fill({ text: 'Good' })],
    ['reviewsTooLarge', Array(251).fill({ text: 'x'.repeat(20_000) })],
    ['too_big', [{ text: 'x'.repeat(20_001) }]],
    ['unrecognized_keys', [{ text: 'Good', author: 'Uwe' }]],
  ])('refuses an upload with %s', async (message, reviews) => {
    await expect(owner.api.uploadReviews({ uploadId: randomUUID(), reviews })).rejects.toThrow(
      message,
    );
  });

  it('deletes the upload in another transaction than it stores the analysis', async () => {
    const user = await backend.createUser();
    const reviews = Array(100).fill({ rating: 1, text: 'x'.repeat(1_000) });

    const byteCount = await measureLargestTransaction(user.context.firestore, () =>
      completeAnalysis(user, reviews),
    );

    expect(byteCount).toBeLessThan(200_000);
    expect((await getUserCollection(user.context, 'reviewUploads').get()).size).toBe(0);
  });

  it('keeps the reviews of a saved analysis without an expiry', async () => {
    const snapshot = await getUserCollection(owner.context, 'analysisReviews')
      .doc(`${saved.job.id}-0`)
      .get();

    expect(Object.keys(snapshot.data()).sort()).toEqual(['isLast', 'json', 'setId']);
  });

  it('leaves no review behind after deletion', async () => {
    const user = await backend.createUser();
    const { job } = await completeAnalysis(user, [{ text: 'Good', rating: 5 }]);

    await user.api.deleteReviewResult({ jobId: job.id });

    const snapshots = await Promise.all(
      ['jobs', 'jobOutputs', 'analysisReviews', 'reviewUploads'].map((name) =>
        getUserCollection(user.context, name).get(),
      ),
    );
    expect(snapshots.map(({ size }) => size)).toEqual([0, 0, 0, 0]);
  });

  it("keeps a user's reviews from every other user", async () => {
    const otherUser = await backend.createUser();
    const jobId = saved.job.id;
    const uploadId = randomUUID();
    await owner.api.uploadReviews({ uploadId, reviews: bottleReviews });

    await expect(otherUser.api.listAnalysisReviews({ jobId, filter: {} })).rejects.toThrow(
      'notFound',
    );
    await expect(otherUser.api.deleteReviewResult({ jobId })).rejects.toThrow('notFound');
    expect(
      (await otherUser.completeJob(reviewAnalysisContract, { uploadId, name: '' })).job.failure,
    ).toEqual({ code: 'notFound' });
    expect(
      (
        await otherUser.completeJob(returnReducerContract, {
          analysisJobId: jobId,
          reasonsText: '',
        })
      ).job.failure,
    ).toEqual({ code: 'notFound' });
  });
});

describe('reviewTopics', () => {
  it("translates Amazon's topics and snippets, and adds their trends", async () => {
    const user = await backend.createUser();
    await user.api.updateSettings({ locale: 'de' });

    const { output } = await user.completeJob(reviewTopicsContract, { product: BOTTLE });

    expect(output.complaints[0]).toMatchObject({
      name: 'Deckel undicht',
      mentionCount: 23,
      snippets: [
        { translation: 'Aufrecht kein Problem, aber in der Tasche ist der Deckel undicht.' },
      ],
    });
    expect(output.complaints[0].months).toHaveLength(6);
  });

  it('uses the first child of a variation parent', async () => {
    const { output } = await owner.completeJob(reviewTopicsContract, {
      product: { ...BOTTLE, asin: 'B0PARENT01' },
    });

    expect(output.product.asin).toBe('B0ABCDE123');
  });

  it.each([{ asin: 'B0CREAM001' }, { marketplace: 'PL' }])(
    'fails with noReviewTopics for %o',
    async (product) => {
      const { job } = await owner.completeJob(reviewTopicsContract, {
        product: { ...BOTTLE, ...product },
      });

      expect(job.failure.code).toBe('noReviewTopics');
    },
  );

  it.each(['error', 'throttle', 'malformed'])(
    'fails with amazonUnavailable on an Amazon %s',
    async (mode) => {
      backend.standIn.faults.push({ service: 'amazon', mode, urlPart: 'reviews/topics' });

      expect(
        (await owner.completeJob(reviewTopicsContract, { product: BOTTLE })).job.failure.code,
      ).toBe('amazonUnavailable');
    },
  );

  it('fails with sellerLinkRequired without catalogue access', async () => {
    const user = await createUserWithoutCatalog();

    expect(
      (await user.completeJob(reviewTopicsContract, { product: BOTTLE })).job.failure.code,
    ).toBe('sellerLinkRequired');
  });
});

describe('returnReducer', () => {
  it('combines all three sources in one cause', async () => {
    const { output } = await owner.completeJob(returnReducerContract, {
      product: BOTTLE,
      analysisJobId: saved.job.id,
      reasonsText: '3x leaks\nToo big',
    });

    expect(output).toMatchObject({
      returnCount: 4,
      reviewCount: 42,
      categoryName: 'Water Bottles',
    });
    expect(output.causes[0]).toMatchObject({
      name: 'Lid leaks',
      returnCount: 3,
      reviewCount: 8,
      categoryPercent: 31.2,
      action: { area: 'product' },
    });
  });

  it('uses the pasted reasons alone without catalogue access', async () => {
    const user = await createUserWithoutCatalog();

    const { output } = await user.completeJob(returnReducerContract, {
      product: BOTTLE,
      reasonsText: 'Too big',
    });

    expect(output).toMatchObject({
      causes: [{ aspectId: 'size' }],
      productFailure: { code: 'sellerLinkRequired' },
    });
  });

  it('fails with noReturnTopics when Amazon, the only source, has none', async () => {
    const { job } = await owner.completeJob(returnReducerContract, {
      product: { ...BOTTLE, asin: 'B0CREAM001' },
      reasonsText: '',
    });

    expect(job.failure.code).toBe('noReturnTopics');
  });

  it("masks buyers' contact details before storage", async () => {
    const { job } = await owner.completeJob(returnReducerContract, {
      reasonsText: 'Too big, write to uwe@example.com',
    });

    expect(await readPayload(getInputReference(owner.context, job))).toEqual({
      reasonsText: 'Too big, write to [EMAIL]',
    });
  });

  it.each([
    ['invalidInput', ' '],
    ['textTooLong', 'x'.repeat(20_001)],
  ])('refuses input with %s', async (code, reasonsText) => {
    await expect(owner.completeJob(returnReducerContract, { reasonsText })).rejects.toThrow(code);
  });
});
