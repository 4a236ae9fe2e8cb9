import { expect, it, vi } from 'vitest';
import { OPERATOR_REFRESH_TOKEN } from '../../../../dev/seed/testLogins';
import { setUpTestBackend } from '../../../../dev/testing/setUpTestBackend';
import { createAmazonClient } from './amazonClient';
import { getCatalogItem } from './catalog';

const { standIn } = await setUpTestBackend();
const PRODUCT = { asin: 'B0ABCDE123', marketplace: 'DE' };

function createClient(timeoutMs = 10_000) {
  return createAmazonClient({
    apiUrl: `${standIn.url}/amazon/api`,
    tokenUrl: `${standIn.url}/amazon/auth/o2/token`,
    clientId: 'client',
    clientSecret: 'secret',
    timeoutMs,
    retryDelayMs: 1,
    createRateLimiter: () => async () => undefined,
  });
}

function createAccess(refreshToken = OPERATOR_REFRESH_TOKEN) {
  return { refreshToken, onInvalidGrant: vi.fn() };
}

function countRequests(urlPart) {
  return standIn.requests.filter(({ url }) => url.includes(urlPart)).length;
}

it('exchanges the refresh token once for concurrent calls', async () => {
  const client = createClient();

  await Promise.all([1, 2, 3].map(() => getCatalogItem(client, createAccess(), PRODUCT)));

  expect(countRequests('/o2/token')).toBe(1);
});

it('refreshes an expired access token and repeats the call', async () => {
  const client = createClient();
  await getCatalogItem(client, createAccess(), PRODUCT);
  standIn.grants.refreshTokensByAccessToken.clear();

  expect(await getCatalogItem(client, createAccess(), PRODUCT)).toMatchObject({
    asin: 'B0ABCDE123',
  });
});

it.each(['throttle', 'error'])('succeeds after two %s responses', async (mode) => {
  standIn.faults.push({ service: 'amazon', mode, urlPart: '/catalog/', requestCount: 2 });

  expect(await getCatalogItem(createClient(), createAccess(), PRODUCT)).toMatchObject({
    asin: 'B0ABCDE123',
  });
});

it.each(['throttle', 'error', 'forbidden', 'malformed'])(
  'reports a lasting %s fault as amazonUnavailable',
  async (mode) => {
    standIn.faults.push({ service: 'amazon', mode, urlPart: '/catalog/' });

    await expect(getCatalogItem(createClient(), createAccess(), PRODUCT)).rejects.toThrow(
      'amazonUnavailable',
    );
  },
);

it('times out a stalled request', async () => {
  standIn.faults.push({ service: 'amazon', mode: 'stall' });

  await expect(getCatalogItem(createClient(100), createAccess(), PRODUCT)).rejects.toThrow(
    'amazonUnavailable',
  );
});

it('reports invalid_grant to the owner of the grant', async () => {
  const access = createAccess('Atzr|revoked');

  await expect(getCatalogItem(createClient(), access, PRODUCT)).rejects.toThrow(
    'sellerLinkExpired',
  );
  expect(access.onInvalidGrant).toHaveBeenCalledOnce();
});

it.each(['error', 'forbidden', 'malformed'])(
  'keeps the grant after a %s fault of the token endpoint',
  async (mode) => {
    standIn.faults.push({ service: 'amazon', mode, urlPart: '/o2/token' });
    const access = createAccess();

    await expect(getCatalogItem(createClient(), access, PRODUCT)).rejects.toThrow(
      'amazonUnavailable',
    );
    expect(access.onInvalidGrant).not.toHaveBeenCalled();
  },
);
