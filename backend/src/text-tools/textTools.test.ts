import {
  categoryCheckContract,
  getOverallVerdict,
  indexCheckContract,
  shoppingAiCheckContract,
  textCheckContract,
} from '@shelfgrade/core/text-tools';
import { describe, expect, it, vi } from 'vitest';
import { seedSeller } from '../../../dev/seed/seedSeller';
import { setUpTestBackend } from '../../../dev/testing/setUpTestBackend';

const backend = await setUpTestBackend();
const user = await backend.createUser();
const userWithoutAccess = await backend.createUser({
  configuration: { ...backend.dependencies.configuration, operatorRefreshToken: undefined },
});
const bottle = { asin: 'B0ABCDE123', marketplace: 'UK' };
const FAULT_MODES = ['throttle', 'error', 'malformed'];

function toSource(text, marketplace = 'UK') {
  return { source: 'text', marketplace, text };
}

describe('index check', () => {
  const checkTerms = (seller, terms, product = bottle) =>
    seller.completeJob(indexCheckContract, { product, terms });
  const createTerms = (count) => Array.from({ length: count }, (_, index) => `term ${index}`);

  it('gives each term its position and the fields that have it', async () => {
    const { output } = await checkTerms(user, ['Norvik Forest', 'kids thermos', 'norvik forest']);

    expect(output.results).toEqual([
      {
        term: 'norvik forest',
        status: 'firstPage',
        position: 1,
        fields: ['title'],
        missingWords: [],
      },
      { term: 'kids thermos', status: 'notFound', fields: [], missingWords: ['kids', 'thermos'] },
    ]);
  });

  it('finds a product on the second page', async () => {
    const { output } = await checkTerms(user, ['bottle'], {
      asin: 'B0CBOT0022',
      marketplace: 'UK',
    });

    expect(output.results[0].status).toBe('laterPage');
    expect(output.results[0].position).toBeGreaterThan(20);
  });

  it("looks in the backend search terms of the seller's own listing only", async () => {
    const seller = await backend.createUser();
    await seedSeller(seller);

    expect((await checkTerms(seller, ['canteen'])).output).toMatchObject({
      hasBackendTerms: true,
      results: [{ fields: ['searchTerms'] }],
    });
    expect((await checkTerms(user, ['canteen'])).output).toMatchObject({
      hasBackendTerms: false,
      results: [{ fields: [] }],
    });
  });

  it.each(FAULT_MODES)(
    'marks a term as unchecked, not as missing, after the fault %s',
    async (mode) => {
      backend.standIn.faults.push({ service: 'amazon', mode, urlPart: 'keywords=steel' });

      const { output } = await checkTerms(user, ['steel', 'norvik forest']);

      expect(output.results.map(({ status }) => status)).toEqual(['unchecked', 'firstPage']);
    },
  );

  it('fails when no search succeeds', async () => {
    backend.standIn.faults.push({ service: 'amazon', mode: 'error', urlPart: 'keywords=' });

    expect((await checkTerms(user, ['steel'])).job.failure).toEqual({ code: 'amazonUnavailable' });
  });

  it('lists the terms as unchecked without catalogue access', async () => {
    expect((await checkTerms(userWithoutAccess, ['steel'])).output).toMatchObject({
      hasCatalogAccess: false,
      results: [{ status: 'unchecked' }],
    });
  });

  it('accepts 50 terms and refuses 51', async () => {
    expect((await checkTerms(user, createTerms(50))).output.results).toHaveLength(50);
    await expect(checkTerms(user, createTerms(51))).rejects.toThrow('invalidInput');
  });
});

describe('shopping-AI check', () => {
  const source = toSource('Steel bottle. It holds 750 ml.');
  const answered = {
    question: 'How big is it?',
    status: 'answered',
    quote: 'it holds  750 ml',
    sentenceToAdd: null,
  };

  async function checkWithAttempts(...lastQuestions) {
    const generateObject = vi.fn(async () => ({
      questions: [answered, answered, answered, answered, lastQuestions.shift()],
    }));
    const seller = await backend.createUser({ ai: { generateObject } });
    return {
      ...(await seller.completeJob(shoppingAiCheckContract, source)),
      calls: generateObject.mock.calls,
    };
  }

  it.each(['UK', 'DE', 'FR'])(
    'sorts the questions about a live listing on %s',
    async (marketplace) => {
      const { output } = await user.completeJob(shoppingAiCheckContract, {
        source: 'amazon',
        product: { ...bottle, marketplace },
      });

      expect(new Set(output.questions.map(({ status }) => status))).toEqual(
        new Set(['answered', 'partial', 'missing']),
      );
    },
  );

  it.each([
    [{ ...answered, quote: 'It holds 75' }, 'Question 5: quote is not a passage of listingText.'],
    [
      { ...answered, status: 'missing', sentenceToAdd: 'It weighs 340 g.' },
      'Question 5: sentenceToAdd has the number 340, which listingText lacks.',
    ],
    [
      { ...answered, status: 'partial', sentenceToAdd: 'It is eco-friendly.' },
      'Question 5: sentenceToAdd makes the environmental claim "eco-friendly".',
    ],
  ])('retries after %j', async (question, violation) => {
    const { job, calls } = await checkWithAttempts(question, answered);

    expect(calls[1][0].data.rejectedAttempt.violations).toEqual([violation]);
    expect(job.status).toBe('done');
  });

  it('discards a result whose quote is invented twice', async () => {
    const invented = { ...answered, quote: 'Dishwasher safe' };

    expect((await checkWithAttempts(invented, invented)).job.failure).toEqual({
      code: 'aiOutputRejected',
    });
  });

  it.each(FAULT_MODES)('names the AI as the cause after the fault %s', async (mode) => {
    backend.standIn.faults.push({ service: 'ai', mode });

    expect((await user.completeJob(shoppingAiCheckContract, source)).job.failure).toEqual({
      code: 'aiUnavailable',
    });
  });

  it('takes pasted text but no ASIN without catalogue access', async () => {
    expect((await userWithoutAccess.completeJob(shoppingAiCheckContract, source)).job.status).toBe(
      'done',
    );
    expect(
      (
        await userWithoutAccess.completeJob(shoppingAiCheckContract, {
          source: 'amazon',
          product: bottle,
        })
      ).job.failure,
    ).toEqual({ code: 'sellerLinkRequired' });
  });
});

describe('text check', () => {
  const checkText = (text, marketplace) =>
    user.completeJob(textCheckContract, toSource(text, marketplace));

  it('writes safer wording and leaves the medical claim to the seller', async () => {
    const { output } = await checkText(
      'An eco-friendly belt with a Velcro strap. Relieves back pain. Buy now!',
    );

    expect(output.claims.map(({ claimType }) => claimType)).toEqual([
      'environmental',
      'trademark',
      'medical',
      'promotional',
    ]);
    expect(output).toMatchObject({
      saferText: 'A belt with a hook-and-loop strap. Relieves back pain.',
      remainingClaimCount: 1,
    });
  });

  it("uses the text's own language on another language's marketplace", async () => {
    const { output } = await checkText(
      'Unsere Flasche ist umweltfreundlich und hält Getränke lange kalt.',
      'UK',
    );

    expect(output).toMatchObject({ language: 'de', claims: [{ text: 'umweltfreundlich' }] });
  });

  it('refuses a language that has no word lists', async () => {
    const { job } = await checkText(
      'Questa borraccia mantiene le bevande fredde per tutto il giorno.',
      'IT',
    );

    expect(job.failure).toEqual({ code: 'textLanguageUnsupported' });
  });

  it('accepts 20,000 characters of claims and refuses one more', async () => {
    const text = 'This is the Velcro. '.repeat(999).padEnd(20_000, 'a');

    expect((await checkText(text)).output.claims).toHaveLength(999);
    await expect(checkText(`${text}a`)).rejects.toThrow('textTooLong');
  });

  it("does not show a user's text to another user", async () => {
    const { job } = await checkText('An unpublished draft');

    await expect(userWithoutAccess.api.getJob({ jobId: job.id })).rejects.toThrow('notFound');
  });
});

describe('category check', () => {
  const checkCategory = (asin, seller = user) =>
    seller.completeJob(categoryCheckContract, { product: { asin, marketplace: 'UK' } });

  it('confirms a product that sits with its competitors', async () => {
    expect(getOverallVerdict((await checkCategory('B0ABCDE123')).output)).toBe('matches');
  });

  it('finds a lamp among the chopping boards', async () => {
    const { output } = await checkCategory('B0LAMP0001');

    expect(output).toMatchObject({
      productType: 'CUTTING_BOARD',
      recommendedProductTypes: [{ name: 'LAMP' }],
    });
    expect(output.competitorCategories[0].browsePath.at(-1).name).toBe('Desk Lamps');
  });

  it.each(FAULT_MODES)(
    'still compares competitors after the fault %s of the recommendation',
    async (mode) => {
      backend.standIn.faults.push({ service: 'amazon', mode, urlPart: '/definitions/' });

      const { output } = await checkCategory('B0ABCDE123');

      expect(output.recommendedProductTypes).toBeUndefined();
      expect(output.competitorCategories[0].isCurrent).toBe(true);
    },
  );

  it('names the marketplace for an unknown ASIN', async () => {
    expect((await checkCategory('B0UNKNOWN0')).job.failure).toMatchObject({
      code: 'productNotFound',
      parameters: { domain: 'amazon.co.uk' },
    });
  });

  it('asks for a seller link without catalogue access', async () => {
    expect((await checkCategory('B0ABCDE123', userWithoutAccess)).job.failure).toEqual({
      code: 'sellerLinkRequired',
    });
  });
});
