import { DAY_MS, HOUR_MS } from '@shelfgrade/core/time';
import { describe, expect, it, vi } from 'vitest';
import {
  followConsentRedirect,
  runOfferChecks,
  runSellerSync,
  seedSeller,
  submitConsentPage,
} from '../../../dev/seed/seedSeller';
import {
  expireSellerGrant,
  revokeSellerGrant,
  setSellerCondition,
} from '../../../dev/seed/sellerControls';
import { setUpTestBackend } from '../../../dev/testing/setUpTestBackend';
import { getUserReference } from '../account/userStore';
import { getOutbox } from '../notifications/outbox';
import { sendDueNotifications } from '../notifications/sendNotifications';
import { findCatalogAccess, getSellerContext, listLinkedSellerUids } from './access';
import { findStoredLink, getSyncedCollection } from './linkStore';
import { listMarketplaceSales } from './salesStore';
import { syncSeller } from './sync';
import { decryptToken, encryptToken } from './tokenEncryption';

const logEntries = vi.hoisted(() => []);
vi.mock('firebase-functions/logger', () => {
  const log = (...values) => logEntries.push(values.map(String).join(' '));
  return { error: log, warn: log, info: log };
});

const backend = await setUpTestBackend();

async function createSeller() {
  const user = await backend.createUser({ taskQueue: { enqueueTask: async () => {} } });
  await seedSeller(user, { marketplaces: ['DE'], offerCount: 1 });
  return user;
}

async function listWatchEventKinds(user) {
  const { docs } = await getOutbox(user.context).get();
  return docs.map((snapshot) => snapshot.get('content.event.kind'));
}

function listExpiryTimes(user) {
  return Promise.all(
    ['dailySales', 'skuSales', 'offerLists', 'issueLists'].map(async (collectionId) => {
      const snapshot = await getSyncedCollection(user.context, collectionId).doc('DE').get();
      return snapshot.data().expiresAt?.toMillis();
    }),
  );
}

describe('the refresh token', () => {
  it('appears in no document, response or log entry', async () => {
    const user = await createSeller();
    backend.standIn.faults.push({ service: 'amazon', mode: 'forbidden', urlPart: '/api/' });
    await runSellerSync(user);
    const { encryptedRefreshToken, ...link } = await findStoredLink(user.context);

    const texts = [
      encryptedRefreshToken.toString('latin1'),
      JSON.stringify([link, await user.api.getSellerDashboard()]),
      ...logEntries,
    ];

    expect(logEntries).not.toEqual([]);
    expect(texts.filter((text) => /Atz[ar]\||RefreshToken/.test(text))).toEqual([]);
  });

  it('cannot be decrypted for another user or after a change of one bit', () => {
    const context = { ...backend.dependencies, uid: 'owner' };
    const encryptedToken = encryptToken(context, 'Atzr|token');

    expect(decryptToken(context, encryptedToken)).toBe('Atzr|token');
    expect(() => decryptToken({ ...context, uid: 'other' }, encryptedToken)).toThrow(
      'unable to authenticate',
    );
    encryptedToken[14] ^= 1;
    expect(() => decryptToken(context, encryptedToken)).toThrow('unable to authenticate');
  });

  it("serves its owner's catalogue calls and no other user's", async () => {
    const [seller, otherUser] = await Promise.all([createSeller(), backend.createUser()]);

    expect((await findCatalogAccess(seller.context)).refreshToken).not.toBe(
      'Atzr|stand-in-operator',
    );
    expect((await findCatalogAccess(otherUser.context)).refreshToken).toBe(
      'Atzr|stand-in-operator',
    );
  });
});

describe('a lost link', () => {
  it.each([
    ['revoked', revokeSellerGrant],
    ['expired', expireSellerGrant],
  ])(
    'is marked %s after invalid_grant, which hides synced data and stops scheduling',
    async (status, endGrant) => {
      const user = await createSeller();
      await endGrant(user);

      await runSellerSync(user);

      expect(await user.api.getSellerDashboard()).toMatchObject({
        link: { status },
        marketplaces: [],
      });
      await expect(user.api.listSellerProducts({})).rejects.toThrow('sellerLinkExpired');
      expect(await listLinkedSellerUids(backend.dependencies)).not.toContain(user.uid);
    },
  );

  it('makes the synced data expire after 28 days', async () => {
    const user = await createSeller();
    const { access } = await getSellerContext(user.context);
    backend.setNowMs(Date.parse('2027-03-01'));

    await access.onInvalidGrant();

    expect(await listExpiryTimes(user)).toEqual(Array(4).fill(Date.parse('2027-03-29')));
  });

  it('keeps the synced data once the seller links again', async () => {
    const user = await createSeller();
    const { access } = await getSellerContext(user.context);
    await access.onInvalidGrant();
    backend.setNowMs(Date.now() + 2 * DAY_MS);

    await seedSeller(user);

    expect(await listExpiryTimes(user)).toEqual(Array(4).fill(undefined));
  });

  it('queues one notification however many requests fail', async () => {
    const user = await createSeller();
    const { access } = await getSellerContext(user.context);

    await access.onInvalidGrant();
    await access.onInvalidGrant();

    expect((await listWatchEventKinds(user)).filter((kind) => kind === 'linkLost')).toHaveLength(1);
  });

  it('is not inferred from status 403', async () => {
    const user = await createSeller();
    backend.standIn.faults.push({ service: 'amazon', mode: 'forbidden' });

    await runSellerSync(user);

    expect(await user.api.getSellerDashboard()).toMatchObject({
      link: { status: 'linked' },
      syncStatus: 'failed',
    });
  });

  it('is not inferred from an expired access token', async () => {
    const user = await createSeller();
    backend.standIn.grants.refreshTokensByAccessToken.clear();

    await runSellerSync(user);

    expect(await user.api.getSellerDashboard()).toMatchObject({
      link: { status: 'linked' },
      syncStatus: 'done',
    });
  });

  it("is not inferred from the expiry of the operator's client secret, which is logged", async () => {
    const user = await createSeller();
    backend.standIn.grants.isClientSecretExpired = true;

    await runSellerSync(user).finally(() => {
      backend.standIn.grants.isClientSecretExpired = false;
    });

    expect(await user.api.getSellerDashboard()).toMatchObject({
      link: { status: 'linked' },
      syncStatus: 'failed',
    });
    expect(logEntries.at(-1)).toContain('The LWA secret token you provided has expired.');
  });

  it('is not inferred from a rejection of the token that a renewal replaced', async () => {
    const user = await createSeller();
    const { access } = await getSellerContext(user.context);
    await seedSeller(user);

    await access.onInvalidGrant();

    expect((await user.api.getSellerDashboard()).link.status).toBe('linked');
  });

  it('keeps its sellerLinkId when the same seller links again', async () => {
    const user = await createSeller();
    const { sellerLinkId, access } = await getSellerContext(user.context);
    await access.onInvalidGrant();

    await seedSeller(user);

    expect((await getSellerContext(user.context)).sellerLinkId).toBe(sellerLinkId);
  });
});

describe('unlinking', () => {
  it('leaves no document of the seller account', async () => {
    const user = await backend.createUser();
    await setSellerCondition(user, {
      type: 'suppressed',
      sku: 'NV-BOTTLE-750',
      marketplace: 'DE',
      isActive: true,
    });
    await seedSeller(user, { marketplaces: ['DE'], offerCount: 1 });
    await runOfferChecks(user);
    await user.api.startSellerLink({ marketplace: 'DE', returnUrl: 'shelfgrade://seller-link' });

    expect(await user.api.unlinkSeller()).toEqual({ link: null, marketplaces: [] });

    await sendDueNotifications({ ...backend.dependencies, getNowMs: () => Date.now() + HOUR_MS });
    expect((await getUserReference(user.context).listCollections()).map(({ id }) => id)).toEqual(
      [],
    );
  });

  it('stops a running sync from writing', async () => {
    const user = await createSeller();
    const context = await getSellerContext(user.context);
    await user.api.unlinkSeller();

    await expect(syncSeller(context)).rejects.toThrow('sellerLinkRequired');

    expect(await listMarketplaceSales(user.context)).toEqual([]);
  });

  it("is implied by linking another seller account, which erases the first one's data", async () => {
    const user = await createSeller();
    const { consentUrl } = await user.api.startSellerLink({
      marketplace: 'DE',
      returnUrl: 'shelfgrade://seller-link',
    });

    await user.api.completeSellerLink(
      await followConsentRedirect(user, await submitConsentPage(consentUrl, 'A2OTHER')),
    );

    expect((await user.api.getSellerDashboard()).link.sellerId).toBe('A2OTHER');
    expect(await listMarketplaceSales(user.context)).toEqual([]);
  });
});

it("gives another user no access to a seller's link or data", async () => {
  const [seller, { api }] = await Promise.all([createSeller(), backend.createUser()]);

  expect(await api.getSellerDashboard()).toEqual({ link: null, marketplaces: [] });
  await expect(api.listSellerProducts({})).rejects.toThrow('sellerLinkRequired');
  await expect(api.listSellerIssues({})).rejects.toThrow('sellerLinkRequired');
  await expect(api.getNextOfferToFix({ asin: 'B0ABCDE123', marketplace: 'DE' })).rejects.toThrow(
    'sellerLinkRequired',
  );
  await expect(api.retrySellerSync()).rejects.toThrow('sellerLinkRequired');
  await api.unlinkSeller();
  expect((await seller.api.getSellerDashboard()).link.status).toBe('linked');
});
