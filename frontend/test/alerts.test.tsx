import { AppError } from '@shelfgrade/core/errors';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { createFakePush } from './fakes/push';
import { advanceTime, renderApp } from './renderApp';

const STOCK_TITLE = 'Top seller out of stock';

function createAlert(id, evidence, revenue) {
  const condition = {
    marketplace: 'DE',
    asin: 'B0YOGA0001',
    title: 'Yoga mat, 6 mm',
    skus: ['MAT-1'],
    evidence,
    dailySales: { revenue, unitCount: 4 },
  };
  return {
    id,
    type: evidence.type,
    state: 'open',
    version: 3,
    createdAtMs: Date.now(),
    updatedAtMs: Date.now(),
    timeline: [],
    conditions: [condition],
  };
}

function createAlertApi() {
  const alerts = [
    createAlert('stock', { type: 'outOfStock', inboundUnitCount: 200 }, 140),
    createAlert(
      'buy-box',
      { type: 'buyBoxLost', hasWinner: true, ownPrice: 29.99, winnerPrice: 28.49 },
      60,
    ),
  ];
  const getAlert = ({ alertId }) => alerts.find(({ id }) => id === alertId);
  return {
    getAlert,
    listAlerts: jest.fn(({ state }) => {
      const listed = structuredClone(alerts).filter((alert) => alert.state === state);
      const typeCounts = alerts.map(({ type }) => ({
        type,
        count: listed.filter((alert) => alert.type === type).length,
      }));
      return { alerts: listed, nextCursor: null, typeCounts };
    }),
    dismissAlert: jest.fn((input) =>
      Object.assign(getAlert(input), { state: 'dismissed', dismissedAtMs: Date.now() }),
    ),
    restoreAlert: jest.fn((input) =>
      Object.assign(getAlert(input), { state: 'open', dismissedAtMs: undefined }),
    ),
    registerPushToken: jest.fn(),
    unregisterPushToken: jest.fn(),
  };
}

async function renderAlerts(options = {}) {
  const api = createAlertApi();
  const services = await renderApp({ api, ...options });
  await advanceTime(100);
  return { api, ...services };
}

/** Makes the next call of `handler` wait, before it runs, for the returned function. */
function holdRequest(handler) {
  const implementation = handler.getMockImplementation();
  let release;
  const released = new Promise((resolve) => (release = resolve));
  handler.mockImplementationOnce((input) => released.then(() => implementation(input)));
  return release;
}

async function swipeCard(title, translationX, velocityX = 0) {
  let detector = screen.getByText(title);
  while (detector.type !== GestureDetector) {
    detector = detector.parent;
  }
  act(() =>
    fireGestureHandler(detector.props.gesture, [
      { translationX: 0 },
      { translationX },
      { state: State.END, translationX, velocityX },
    ]),
  );
  await advanceTime(10);
  await advanceTime(1_000);
}

async function pressButton(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime(10);
  await advanceTime(1_000);
}

describe('alert list', () => {
  it('shows product, cause and sales at stake, and filters by type', async () => {
    await renderAlerts();

    await pressButton('Buy Box lost · 1', 'radio');

    expect(screen.getByText('Another offer is €1.50 below your €29.99.')).toBeOnTheScreen();
    expect(screen.getByText('Yoga mat')).toBeOnTheScreen();
    expect(screen.getByText('Usually sells €60 a day')).toBeOnTheScreen();
    expect(screen.queryByText(STOCK_TITLE)).toBeNull();
  });

  it("opens the fee calculator with the Buy Box price and the offer's size", async () => {
    const offer = {
      sku: 'MAT-1',
      fulfilmentChannel: 'fba',
      packageDimensionsCm: [62, 14, 13],
      packageWeightG: 1_100,
    };
    await renderAlerts({
      api: { ...createAlertApi(), listSellerProducts: () => ({ items: [{ offers: [offer] }] }) },
    });

    await pressButton('See margin');

    expect(screen.getByDisplayValue('28.49')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('62')).toBeOnTheScreen();
  });

  it('keeps a card after a short swipe, and dismisses it after a flick', async () => {
    const { api } = await renderAlerts();

    await swipeCard(STOCK_TITLE, -60);
    expect(api.dismissAlert).not.toHaveBeenCalled();
    await swipeCard(STOCK_TITLE, -60, -1_200);

    expect(api.dismissAlert.mock.calls).toEqual([[{ alertId: 'stock', version: 3 }]]);
  });

  it('hides a swiped card and lowers the count before the server answers, also across a refetch', async () => {
    const { api, push } = await renderAlerts();
    holdRequest(api.dismissAlert);

    await swipeCard(STOCK_TITLE, -200);
    push.listeners.onReceive();
    await advanceTime(100);

    expect(screen.queryByText(STOCK_TITLE)).toBeNull();
    expect(screen.getByLabelText('Home, 1 alert')).toBeOnTheScreen();
  });

  it('ignores a refetch that started before the dismissal and ends after it', async () => {
    const { api, push } = await renderAlerts();
    const stalePage = api.listAlerts({ state: 'open' });
    let respond;
    api.listAlerts.mockImplementationOnce(() => new Promise((resolve) => (respond = resolve)));
    push.listeners.onReceive();
    await advanceTime(100);

    await swipeCard(STOCK_TITLE, -200);
    respond(stalePage);
    await advanceTime(100);

    expect(screen.queryByText(STOCK_TITLE)).toBeNull();
  });

  it('returns the card at once on Undo, and restores it only after the dismissal', async () => {
    const { api } = await renderAlerts();
    const releaseDismissal = holdRequest(api.dismissAlert);
    await swipeCard(STOCK_TITLE, -200);

    await pressButton('Undo');
    expect(screen.getByText(STOCK_TITLE)).toBeOnTheScreen();
    releaseDismissal();
    await advanceTime(100);

    expect(api.getAlert({ alertId: 'stock' }).state).toBe('open');
    expect(screen.getByLabelText('Home, 2 alerts')).toBeOnTheScreen();
  });

  it('returns the card with a message when the dismissal fails', async () => {
    const { api } = await renderAlerts();
    api.dismissAlert.mockRejectedValue(new AppError('alertRaisedAgain'));

    await swipeCard(STOCK_TITLE, -200);

    expect(screen.getByText(STOCK_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(/has come back or spread/)).toBeOnTheScreen();
  });

  it('dismisses through the screen-reader action, and restores from the Handled list', async () => {
    const { api } = await renderAlerts();

    fireEvent(screen.getByText(STOCK_TITLE), 'accessibilityAction', {
      nativeEvent: { actionName: 'dismiss' },
    });
    await advanceTime(1_000);
    await pressButton('Handled alerts');
    await pressButton('Restore');

    expect(api.restoreAlert.mock.calls).toEqual([[{ alertId: 'stock', version: 3 }]]);
    expect(screen.getByText('Nothing handled yet')).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  it('opens the alert whose notification launched the app', async () => {
    await renderAlerts({
      services: { push: createFakePush({ launchData: { screen: 'alert', alertId: 'stock' } }) },
    });

    expect(await screen.findByText('No units are left, and 200 are on the way.')).toBeOnTheScreen();
    expect(screen).toHavePathname('/alerts/stock');
  });

  it('asks for permission only on request, then registers the token', async () => {
    const { api, push } = await renderAlerts({ route: '/settings' });
    expect(push.requestPermission).not.toHaveBeenCalled();

    await pressButton('Turn on notifications');

    expect(api.registerPushToken.mock.calls).toEqual([
      [{ token: 'ExponentPushToken[test-device]' }],
    ]);
  });

  it("signs out only once the server has removed the device's token", async () => {
    const { api, authentication } = await renderAlerts({
      route: '/settings',
      services: { push: createFakePush({ permission: 'granted' }) },
    });
    await pressButton(/^Sign out/);

    act(() => onlineManager.setOnline(false));
    await pressButton('Sign out');
    expect(screen.getByText(/^Go online to sign out/)).toBeOnTheScreen();
    expect(authentication.signOut).not.toHaveBeenCalled();
    act(() => onlineManager.setOnline(true));
    await pressButton('Sign out');

    expect(api.unregisterPushToken.mock.calls).toEqual([
      [{ token: 'ExponentPushToken[test-device]' }],
    ]);
    expect(authentication.signOut).toHaveBeenCalled();
  });

  it('refuses an invalid quiet time, and saves times as they are commonly typed', async () => {
    await renderAlerts({ route: '/settings', settings: { quietHoursEnabled: true } });
    await pressButton(/^Start and end/);

    fireEvent.changeText(screen.getByLabelText('Start'), '21h30');
    fireEvent.changeText(screen.getByLabelText('End'), '25');
    await pressButton('Save');
    expect(screen.getByText('Enter a time such as 7, 7:30 or 22:00.')).toBeOnTheScreen();
    fireEvent.changeText(screen.getByLabelText('End'), '6');
    await pressButton('Save');

    expect(screen.getByText('21:30–06:00')).toBeOnTheScreen();
  });
});
