import { AppError } from '@shelfgrade/core/errors';
import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeConsentBrowser } from './fakes/consentBrowser';
import { advanceTime, renderApp } from './renderApp';

const DAY_MS = 86_400_000;
const UNLINKED = { link: null, marketplaces: [] };

function createMarketplace(marketplace, previousRevenue, revenue, offers) {
  const days = Array.from({ length: 60 }, (_, index) => ({
    date: new Date(Date.UTC(2026, 0, 1 + index)).toISOString().slice(0, 10),
    revenue: index < 30 ? previousRevenue : revenue,
    unitCount: 2,
  }));
  return {
    marketplace,
    sales: { marketplace, days, syncedAtMs: new Date(2026, 2, 1, 14, 5).getTime() },
    offers: { offerCount: 5, issueCount: 1, hasMoreOffers: false, ...offers },
  };
}

function createDashboard({ link, ...overrides } = {}) {
  return {
    link: {
      status: 'linked',
      sellerId: 'A1',
      marketplaces: ['DE', 'UK', 'FR'],
      linkedAtMs: Date.now(),
      ...link,
    },
    syncStatus: 'done',
    marketplaces: [
      createMarketplace('DE', 80, 100),
      createMarketplace('UK', 100, 50),
      createMarketplace('FR', 20, 25),
    ],
    ...overrides,
  };
}

function renderDashboard(overrides) {
  return renderApp({ api: { getSellerDashboard: () => createDashboard(overrides) } });
}

it('opens on all marketplaces with one total and change per currency', async () => {
  await renderDashboard();

  for (const text of ['€3,750', '+25%', '£1,500', '−50%', '180']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

it('limits the figures to the chosen marketplace', async () => {
  await renderDashboard();

  fireEvent.press(await screen.findByRole('radio', { name: 'France' }));

  expect(screen.getByText('€750')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open issues: 1' })).toBeOnTheScreen();
});

it('lets a screen reader step through the days of the chart', async () => {
  await renderDashboard();

  fireEvent(await screen.findByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({
    text: '28 Feb: €125 · £50 · 6 units',
  });
});

it('shows no zero during the first sync, and the figures once they arrive', async () => {
  const getSellerDashboard = jest.fn(() =>
    createDashboard({ syncStatus: 'pending', marketplaces: [{ marketplace: 'DE' }] }),
  );
  await renderApp({ api: { getSellerDashboard } });
  expect(await screen.findByText('Getting your figures from Amazon')).toBeOnTheScreen();
  expect(screen.queryByText(/^€?0$/)).toBeNull();

  getSellerDashboard.mockImplementation(() => createDashboard());
  await advanceTime(3_000);

  expect(await screen.findByText('€3,750')).toBeOnTheScreen();
});

it('shows cached figures with their time after an offline restart', async () => {
  await renderDashboard();
  await advanceTime(2_000);
  screen.unmount();

  await renderApp({ isOnline: false, keepsStorage: true });

  expect(await screen.findByText('€3,750')).toBeOnTheScreen();
  expect(screen.getByText('Updated 1 Mar, 14:05')).toBeOnTheScreen();
});

it.each([
  [
    'a marketplace that the total lacks',
    { marketplaces: [createMarketplace('DE', 1, 1), { marketplace: 'FR' }] },
    /Sales from France haven’t arrived/,
  ],
  [
    'offers beyond the limit',
    { marketplaces: [createMarketplace('DE', 1, 1, { hasMoreOffers: true })] },
    /more than 1,000 offers/,
  ],
  [
    'a consent that ends within 30 days',
    { link: { linkedAtMs: Date.now() - 340 * DAY_MS } },
    /Amazon ends this link on/,
  ],
  [
    'a revoked link',
    { link: { status: 'revoked' }, marketplaces: [] },
    /Amazon access was withdrawn/,
  ],
])('tells the seller about %s', async (_name, overrides, expectedText) => {
  await renderDashboard(overrides);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('stays on Home without an error when the seller closes the browser', async () => {
  const { consentBrowser } = await renderApp({
    api: {
      getSellerDashboard: () => UNLINKED,
      startSellerLink: () => ({ consentUrl: 'https://sellercentral.example' }),
    },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Link seller account' }));
  await advanceTime(10);

  expect(consentBrowser.openConsentPage).toHaveBeenCalledWith('https://sellercentral.example');
  expect(screen).toHavePathname('/');
  expect(screen.getByRole('button', { name: 'Link seller account' })).toBeEnabled();
});

it('returns to the screen on which linking started', async () => {
  await renderApp({
    route: '/settings',
    services: { consentBrowser: createFakeConsentBrowser({ activationCode: 'code' }) },
    api: {
      getSellerDashboard: () => UNLINKED,
      startSellerLink: () => ({ consentUrl: '' }),
      completeSellerLink: () => createDashboard(),
    },
  });

  fireEvent.press(await screen.findByText('Link seller account'));

  expect(await screen.findByText('Seller account linked')).toBeOnTheScreen();
  expect(screen).toHavePathname('/settings');
});

it('continues a first link that Amazon sends through the login URI', async () => {
  const renewal = {
    amazonCallbackUri: 'https://amazon.de/apps/authorize/confirm/app',
    amazonState: 'a+b/c=',
  };
  const startSellerLink = jest.fn(() => ({ consentUrl: '' }));
  await renderApp({
    services: { consentBrowser: createFakeConsentBrowser(renewal) },
    api: { getSellerDashboard: () => UNLINKED, startSellerLink },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Link seller account' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Continue to Amazon' }));
  await advanceTime(10);

  expect(startSellerLink).toHaveBeenLastCalledWith(expect.objectContaining({ renewal }));
});

it('retries the same activation code when the deep link starts the app without a connection', async () => {
  const completeSellerLink = jest
    .fn(() => createDashboard())
    .mockRejectedValueOnce(new Error('network failure'));
  await renderApp({ route: '/seller-link?activationCode=code', api: { completeSellerLink } });

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Seller account linked')).toBeOnTheScreen();
  expect(completeSellerLink.mock.calls).toEqual([
    [{ activationCode: 'code' }],
    [{ activationCode: 'code' }],
  ]);
  expect(screen).toHavePathname('/');
});

it('keeps the unlink dialog open with the cause when unlinking fails', async () => {
  await renderApp({
    route: '/settings',
    api: {
      getSellerDashboard: () => createDashboard(),
      unlinkSeller: () => Promise.reject(new AppError('unexpected')),
    },
  });
  fireEvent.press(await screen.findByText('Unlink seller account'));

  fireEvent.press(await screen.findByRole('button', { name: 'Unlink' }));

  expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByText('Unlink your seller account?')).toBeOnTheScreen();
});

it('fills the ASIN field and its marketplace from the product picker', async () => {
  const offer = {
    sku: 'S',
    asin: 'B0ABCDE123',
    marketplace: 'FR',
    title: 'Gourde',
    isInCatalog: true,
    audit: { score: 100, ruleIds: [] },
  };
  const listSellerProducts = jest.fn(() => ({
    items: [{ key: offer.asin, offers: [offer] }],
    totalCount: 1,
    nextCursor: null,
    ruleCounts: [],
  }));
  await renderApp({
    route: '/check',
    api: { getSellerDashboard: () => createDashboard(), listSellerProducts },
  });
  const button = await screen.findByRole('button', { name: 'Choose my product' });
  expect(listSellerProducts).not.toHaveBeenCalled();

  fireEvent.press(button);
  fireEvent.press(await screen.findByText('Nothing to fix'));

  expect(screen.getByDisplayValue('B0ABCDE123')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'France', checked: true })).toBeOnTheScreen();
});
