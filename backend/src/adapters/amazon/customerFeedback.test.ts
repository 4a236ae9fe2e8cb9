import { expect, it } from 'vitest';
import { OPERATOR_REFRESH_TOKEN } from '../../../../dev/seed/testLogins';
import { setUpTestBackend } from '../../../../dev/testing/setUpTestBackend';
import type { AmazonClient } from './amazonClient';
import { getItemReviewTopics } from './customerFeedback';

const backend = await setUpTestBackend();
const { amazon } = backend.dependencies;
const access = { refreshToken: OPERATOR_REFRESH_TOKEN, onInvalidGrant: () => Promise.resolve() };

it('returns the review topics of a child ASIN', async () => {
  const topics = await getItemReviewTopics(amazon, access, {
    asin: 'B0ABCDE123',
    marketplace: 'DE',
  });

  expect(topics?.negativeTopics[0]).toEqual({
    name: 'Leaks',
    mentionCount: 23,
    mentionPercent: 12.4,
    starRatingImpact: -2.1,
    snippets: ['Fine upright, but the lid leaks in my bag.'],
  });
});

it('sends no request for a marketplace that the API does not cover', async () => {
  const topics = await getItemReviewTopics(amazon, access, {
    asin: 'B0ABCDE123',
    marketplace: 'NL',
  });

  expect(topics).toBeUndefined();
  expect(backend.standIn.requests).toEqual([]);
});

it('accepts null and omitted lists and metrics', async () => {
  const body = {
    itemName: 'Bottle',
    dateRange: { startDate: '2026-07-01T00:00:00Z', endDate: '2026-12-31T00:00:00Z' },
    topics: {
      negativeTopics: [
        { topic: 'Size', asinMetrics: { numberOfMentions: null }, reviewSnippets: null },
      ],
    },
  };
  const client: AmazonClient = {
    ...amazon,
    callOperation: (_access, request) => request.responseSchema.parseAsync(body),
  };

  const topics = await getItemReviewTopics(client, access, {
    asin: 'B0ABCDE123',
    marketplace: 'UK',
  });

  expect(topics).toEqual({
    itemName: 'Bottle',
    startDate: '2026-07-01',
    endDate: '2026-12-31',
    positiveTopics: [],
    negativeTopics: [{ name: 'Size', snippets: [] }],
  });
});
