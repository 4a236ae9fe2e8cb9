import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakeLock } from './fakes/services';
import { advanceTime, renderApp } from './renderApp';

const appStateListeners = new Set();

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

function setAppState(appState) {
  return act(async () => appStateListeners.forEach((listener) => listener(appState)));
}

async function backgroundApp(durationMs) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
  await advanceTime(10);
}

/** Opens Settings past the launch prompt. Later prompts fail. */
async function openSettings(lockOptions = { isEnabled: true }, settings = {}) {
  const services = await renderApp({
    route: '/settings',
    settings,
    services: { lock: createFakeLock(lockOptions) },
  });
  await screen.findByText('Appearance');
  services.lock.verifyOwner.mockResolvedValue(false);
  return services;
}

it("hides a deep link's screen on launch until the prompt succeeds", async () => {
  const lock = createFakeLock({ isEnabled: true });
  lock.verifyOwner.mockResolvedValue(false);

  await renderApp({ route: '/settings', services: { lock } });

  expect(await screen.findByText('Shelfgrade is locked')).toBeOnTheScreen();
  expect(screen.queryByText('Appearance')).toBeNull();
});

it.each([
  [59_000, false],
  [60_000, true],
  [-5_000, true],
])('after %i ms in the background, locked is %s', async (durationMs, isLocked) => {
  await openSettings();

  await backgroundApp(durationMs);

  expect(screen.queryByText('Shelfgrade is locked') !== null).toBe(isLocked);
});

it('covers the content in the app switcher', async () => {
  await openSettings();

  await setAppState('inactive');

  expect(screen.queryByText('Appearance')).toBeNull();
});

it('hides an open dialog while locked', async () => {
  await openSettings();
  fireEvent.press(screen.getByText('Delete account'));

  await backgroundApp(120_000);

  expect(screen.queryByText('Delete your account?', { includeHiddenElements: true })).toBeNull();
});

it('returns to the typed text after unlocking', async () => {
  const { lock } = await openSettings();
  fireEvent.press(screen.getByText('Delete account'));
  fireEvent.changeText(screen.getByLabelText('Password'), 'typed');
  await backgroundApp(120_000);
  lock.verifyOwner.mockResolvedValue(true);

  fireEvent.press(screen.getByText('Unlock'));

  expect(await screen.findByLabelText('Password')).toHaveDisplayValue('typed');
});

it('signs out from the lock screen', async () => {
  await openSettings();
  await backgroundApp(120_000);

  fireEvent.press(screen.getByText('Sign out'));

  expect(await screen.findByText('Forgot password?')).toBeOnTheScreen();
});

it('keeps the lock on when the prompt to change it fails', async () => {
  const { lock } = await openSettings();

  fireEvent.press(screen.getByLabelText('App lock'));
  await advanceTime(10);

  expect(lock.writeLockFlag).not.toHaveBeenCalled();
});

it('disables the toggle without a sensor and says why', async () => {
  await openSettings({ sensorStatus: 'missing' });

  expect(await screen.findByText('This phone has no fingerprint or face sensor')).toBeDisabled();
});

it("takes the account's setting on a new device", async () => {
  const { lock } = await openSettings({}, { lockEnabled: true });
  await advanceTime(10);

  expect(lock.writeLockFlag).toHaveBeenCalledWith('user-a', true);
});
