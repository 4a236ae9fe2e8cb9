import { MINUTE_MS } from '@shelfgrade/core/time';
import { describe, expect, it, vi } from 'vitest';
import { followConsentRedirect, submitConsentPage } from '../../../dev/seed/seedSeller';
import { getStandInSellerId, setSellerOptions } from '../../../dev/seed/sellerControls';
import { setUpTestBackend } from '../../../dev/testing/setUpTestBackend';
import { handleConsentRequest } from './consentRequest';

const backend = await setUpTestBackend();
const LINK_REQUEST = { marketplace: 'DE', returnUrl: 'shelfgrade://seller-link' };

function createUser(overrides) {
  return backend.createUser({ taskQueue: { enqueueTask: vi.fn(async () => {}) }, ...overrides });
}

async function requestCallbackQuery(user, decision) {
  const { consentUrl } = await user.api.startSellerLink(LINK_REQUEST);
  return submitConsentPage(consentUrl, getStandInSellerId(user.uid), decision);
}

async function requestDeepLinkQuery(user, decision) {
  return followConsentRedirect(user, await requestCallbackQuery(user, decision));
}

describe('starting', () => {
  it('adds version=beta for a draft application', async () => {
    const user = await createUser({
      configuration: { ...backend.dependencies.configuration, isAmazonApplicationDraft: true },
    });

    const { consentUrl } = await user.api.startSellerLink(LINK_REQUEST);

    expect(new URL(consentUrl).searchParams.get('version')).toBe('beta');
  });

  it.each(['https://shop.example/seller-link', 'shelfgrade://settings'])(
    'refuses the return URL %s',
    async (returnUrl) => {
      const user = await createUser();

      await expect(user.api.startSellerLink({ ...LINK_REQUEST, returnUrl })).rejects.toThrow(
        'invalidInput',
      );
    },
  );
});

describe('the callback', () => {
  it('accepts a state once, also from concurrent requests', async () => {
    const user = await createUser();
    const query = await requestCallbackQuery(user);

    const results = await Promise.all([
      followConsentRedirect(user, query),
      followConsentRedirect(user, query),
    ]);

    expect(results.map(({ failure }) => failure).sort()).toEqual(['consentExpired', undefined]);
  });

  it('refuses a state after 15 minutes without sending its code to Amazon', async () => {
    const user = await createUser();
    const query = await requestCallbackQuery(user);
    backend.setNowMs(Date.now() + 16 * MINUTE_MS);

    expect(await followConsentRedirect(user, query)).toEqual({ failure: 'consentExpired' });
    expect(backend.standIn.requests.filter(({ url }) => url.includes('/token'))).toEqual([]);
  });

  it('refuses the state of a flow that a later one replaced', async () => {
    const user = await createUser();
    const query = await requestCallbackQuery(user);
    await user.api.startSellerLink(LINK_REQUEST);

    expect(await followConsentRedirect(user, query)).toEqual({ failure: 'consentExpired' });
  });

  it('returns to the app when the query is empty', async () => {
    expect(await handleConsentRequest(backend.dependencies, new URLSearchParams(), 'en')).toEqual({
      redirectUrl: 'shelfgrade://seller-link?failure=consentExpired',
    });
  });

  it('reports a refusal', async () => {
    expect(await requestDeepLinkQuery(await createUser(), 'refuse')).toEqual({
      failure: 'consentRefused',
    });
  });

  it('reports a seller who has only a non-retail marketplace', async () => {
    const user = await createUser();
    await setSellerOptions(user, { marketplaces: [] });

    expect(await requestDeepLinkQuery(user)).toEqual({ failure: 'noSupportedMarketplace' });
  });

  it.each(['error', 'throttle', 'malformed'])(
    'reports the fault %s of the token endpoint',
    async (mode) => {
      backend.standIn.faults.push({ service: 'amazon', mode, urlPart: '/token' });

      expect(await requestDeepLinkQuery(await createUser())).toEqual({
        failure: 'amazonUnavailable',
      });
    },
  );
});

describe('activation', () => {
  it('links the retail marketplaces in which the seller participates', async () => {
    const user = await createUser();
    await setSellerOptions(user, { marketplaces: ['UK'] });

    const { link } = await user.api.completeSellerLink(await requestDeepLinkQuery(user));

    expect(link).toMatchObject({ status: 'linked', region: 'uk', marketplaces: ['UK'] });
  });

  it('links nobody when the deep link reaches the app of another user', async () => {
    const [initiator, recipient] = await Promise.all([createUser(), createUser()]);
    const query = await requestDeepLinkQuery(initiator);

    await expect(recipient.api.completeSellerLink(query)).rejects.toThrow('consentExpired');

    expect((await recipient.api.getSellerDashboard()).link).toBeNull();
    expect((await initiator.api.getSellerDashboard()).link).toBeNull();
  });

  it('does not accept the state, which the initiator knows, as the activation code', async () => {
    const user = await createUser();
    const query = await requestCallbackQuery(user);
    await followConsentRedirect(user, query);

    await expect(
      user.api.completeSellerLink({ activationCode: query.get('state') }),
    ).rejects.toThrow('consentExpired');
  });

  it('refuses an activation code after 10 minutes', async () => {
    const user = await createUser();
    const query = await requestDeepLinkQuery(user);
    backend.setNowMs(Date.now() + 11 * MINUTE_MS);

    await expect(user.api.completeSellerLink(query)).rejects.toThrow('consentExpired');
  });

  it('starts one sync when the deep link arrives twice', async () => {
    const user = await createUser();
    const query = await requestDeepLinkQuery(user);

    await user.api.completeSellerLink(query);
    await user.api.completeSellerLink(query);

    expect(user.context.taskQueue.enqueueTask.mock.calls).toEqual([
      ['syncSeller', { uid: user.uid }],
    ]);
  });

  it('refuses a used activation code after unlinking', async () => {
    const user = await createUser();
    const query = await requestDeepLinkQuery(user);
    await user.api.completeSellerLink(query);
    await user.api.unlinkSeller();

    await expect(user.api.completeSellerLink(query)).rejects.toThrow('consentExpired');
  });

  it('keeps the link and reports a failed sync when the task queue fails', async () => {
    const user = await createUser({
      taskQueue: { enqueueTask: () => Promise.reject(new Error('queue unavailable')) },
    });

    const dashboard = await user.api.completeSellerLink(await requestDeepLinkQuery(user));

    expect(dashboard).toMatchObject({ link: { status: 'linked' }, syncStatus: 'failed' });
  });

  it('reports a first sync whose worker died as failed after 30 minutes', async () => {
    const user = await createUser();
    await user.api.completeSellerLink(await requestDeepLinkQuery(user));
    backend.setNowMs(Date.now() + 31 * MINUTE_MS);

    expect((await user.api.getSellerDashboard()).syncStatus).toBe('failed');
  });
});

describe('the login URI', () => {
  function openLoginUri(amazonCallbackUri, amazonState = 'amazon-state') {
    const query = new URLSearchParams({
      amazon_callback_uri: amazonCallbackUri,
      amazon_state: amazonState,
      selling_partner_id: 'A1',
    });
    return handleConsentRequest(backend.dependencies, query, 'de');
  }

  it("links to the app with Amazon's parameters encoded", async () => {
    const { html } = await openLoginUri(
      'https://sellercentral.amazon.de/apps/authorize/confirm/app',
      '"><b>',
    );

    expect(html).toContain(
      '<a href="shelfgrade://seller-link?amazonCallbackUri=https%3A%2F%2Fsellercentral.amazon.de%2Fapps%2Fauthorize%2Fconfirm%2Fapp&amp;amazonState=%22%3E%3Cb%3E">Shelfgrade öffnen</a>',
    );
  });

  it.each([
    'https://sellercentral.amazon.de.shop.example/apps/authorize/confirm/app',
    'https://sellercentral.amazon.de@shop.example/apps/authorize/confirm/app',
    'http://sellercentral.amazon.de/apps/authorize/confirm/app',
    'https://amazon.de/gp/redirect.html',
    'not a URL',
  ])('refuses the callback URI %s in the browser and in the app', async (amazonCallbackUri) => {
    const user = await createUser();
    const renewal = { amazonCallbackUri, amazonState: 'amazon-state' };

    expect(await openLoginUri(amazonCallbackUri)).toMatchObject({ status: 400 });
    await expect(user.api.startSellerLink({ ...LINK_REQUEST, renewal })).rejects.toThrow(
      'invalidInput',
    );
  });

  it("sends the signed-in user to the callback URI with Amazon's state and ours", async () => {
    const user = await createUser();
    const renewal = {
      amazonCallbackUri: 'https://sellercentral.amazon.de/apps/authorize/confirm/app',
      amazonState: 'a+b=',
    };

    const url = new URL((await user.api.startSellerLink({ ...LINK_REQUEST, renewal })).consentUrl);

    expect(url.origin + url.pathname).toBe(
      'https://sellercentral.amazon.de/apps/authorize/confirm/app',
    );
    expect(Object.fromEntries(url.searchParams)).toEqual({
      amazon_state: 'a+b=',
      state: expect.stringMatching(/^[\w-]{43}$/),
      redirect_uri: expect.stringMatching(/\/handleAmazonConsent$/),
    });
  });
});
