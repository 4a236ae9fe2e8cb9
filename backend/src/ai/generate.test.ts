import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { AI_OUTPUTS } from '../../../dev/mock-server/ai/aiOutputs';
import { setUpTestBackend } from '../../../dev/testing/setUpTestBackend';
import { getUserReference } from '../account/userStore';
import { getUsageReference } from '../api/quotas';
import { generateObject, generateValidatedText } from './generate';

const backend = await setUpTestBackend();
const request = {
  task: 'slogan',
  instructions: 'Write a slogan.',
  data: { product: 'bottle' },
  outputSchema: z.object({ text: z.string() }),
};
const findViolations = ({ text }) => (text.includes('best') ? ['Remove "best".'] : []);

/** The stand-in returns `firstText` once and `laterText` from then on. */
function setOutputs(firstText, laterText = firstText) {
  AI_OUTPUTS.slogan = vi.fn(() => ({ text: laterText })).mockReturnValueOnce({ text: firstText });
}

async function createUserWithUsage(count) {
  backend.setNowMs(Date.parse('2027-01-07T23:59Z'));
  setOutputs('A bottle');
  const user = await backend.createUser();
  await getUsageReference(user.context, 'ai').set({ date: '2027-01-07', count });
  return user;
}

describe('generateValidatedText', () => {
  it('returns a valid output after one request', async () => {
    const { context } = await backend.createUser();
    setOutputs('A bottle');

    expect(await generateValidatedText(context, request, findViolations)).toEqual({
      text: 'A bottle',
    });
    expect(AI_OUTPUTS.slogan).toHaveBeenCalledTimes(1);
  });

  it('retries with the rejected output and its violations', async () => {
    const { context } = await backend.createUser();
    setOutputs('The best bottle', 'A bottle');

    expect(await generateValidatedText(context, request, findViolations)).toEqual({
      text: 'A bottle',
    });
    expect(AI_OUTPUTS.slogan).toHaveBeenLastCalledWith(
      {
        product: 'bottle',
        rejectedAttempt: { output: { text: 'The best bottle' }, violations: ['Remove "best".'] },
      },
      [],
    );
  });

  it('throws aiOutputRejected after a second invalid output', async () => {
    const { context } = await backend.createUser();
    setOutputs('The best bottle');

    await expect(generateValidatedText(context, request, findViolations)).rejects.toThrow(
      'aiOutputRejected',
    );
    expect(AI_OUTPUTS.slogan).toHaveBeenCalledTimes(2);
  });
});

describe('the daily AI quota', () => {
  it('allows request 100 and refuses request 101 without sending it', async () => {
    const { context } = await createUserWithUsage(99);

    await generateObject(context, request);

    await expect(generateObject(context, request)).rejects.toThrow('aiQuotaExceeded {"limit":100}');
    expect(backend.standIn.requests).toHaveLength(1);
  });

  it('allows 1,000 requests on the paid plan', async () => {
    const { context } = await createUserWithUsage(999);
    await getUserReference(context).update({ planId: 'pro' });

    await generateObject(context, request);

    await expect(generateObject(context, request)).rejects.toThrow(
      'aiQuotaExceeded {"limit":1000}',
    );
  });

  it('resets at midnight UTC', async () => {
    const { context, api } = await createUserWithUsage(100);
    backend.setNowMs(Date.parse('2027-01-08T00:00Z'));

    await generateObject(context, request);

    expect((await api.getEntitlements()).aiRequestCount).toBe(1);
  });

  it.each(['throttle', 'error', 'malformed'])(
    'does not count a request that ends in the fault "%s"',
    async (mode) => {
      const { context, api } = await createUserWithUsage(5);
      backend.standIn.faults.push({ service: 'ai', mode });

      await expect(generateObject(context, request)).rejects.toThrow('aiUnavailable');

      expect((await api.getEntitlements()).aiRequestCount).toBe(5);
    },
  );
});
