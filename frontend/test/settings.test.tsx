import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppError } from '@shelfgrade/core/errors';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createUserStorage } from '../src/services/userStorage';
import { advanceTime, renderApp } from './renderApp';

async function listUserKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes('user-a'));
}

it("shows the account's language", async () => {
  await renderApp({ route: '/settings', settings: { locale: 'de' } });

  expect(await screen.findByText('Darstellung')).toBeOnTheScreen();
});

it('reverts a change that could not be saved and names the cause', async () => {
  await renderApp({ route: '/settings' });
  await screen.findByText('Your plan');
  act(() => onlineManager.setOnline(false));

  fireEvent.press(screen.getByText('Theme'));
  fireEvent.press(screen.getByLabelText('Dark'));
  await advanceTime(1_000);

  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getAllByText('Automatic')).not.toHaveLength(0);
});

it("applies the account's theme to the system's controls", async () => {
  const { setSystemUiTheme } = await renderApp({ route: '/settings', settings: { theme: 'dark' } });

  await screen.findByText('Dark');

  expect(setSystemUiTheme).toHaveBeenLastCalledWith('dark');
});

it('hides an open dialog when a notification opens another screen', async () => {
  const { push } = await renderApp({ route: '/settings' });
  fireEvent.press(await screen.findByText('Delete account'));
  expect(screen.getByLabelText('Delete for good')).toBeOnTheScreen();

  act(() => push.listeners.onTap({ screen: 'alert', alertId: 'alert-1' }));
  await advanceTime(1_000);

  expect(screen.queryByLabelText('Delete for good', { includeHiddenElements: true })).toBeNull();
});

it('offers no purchase or restore when Billing has no plan', async () => {
  await renderApp({ route: '/settings' });

  await screen.findByText('0 of 100');

  expect(screen.queryByText(/Restore purchases|Get Pro/)).toBeNull();
});

it("erases the user's data from the device at sign-out", async () => {
  await renderApp({ route: '/settings' });
  await createUserStorage('user-a').setItem('drafts/reply', '"typed"');

  fireEvent.press(await screen.findByText('a@example.com'));
  fireEvent.press(screen.getByLabelText('Sign out'));
  await advanceTime(3_000);

  expect(await listUserKeys()).toEqual([]);
});

it("erases the previous user's data when the app starts as another user", async () => {
  await AsyncStorage.setItem('user/user-a/drafts/reply', '"typed"');

  await renderApp({
    route: '/settings',
    user: { uid: 'user-b', email: 'b@example.com' },
    keepsStorage: true,
  });

  expect(await listUserKeys()).toEqual([]);
});

it('does not delete the account after a wrong password', async () => {
  const deleteAccount = jest.fn();
  const { authentication } = await renderApp({ route: '/settings', api: { deleteAccount } });
  authentication.reauthenticateForDeletion.mockRejectedValue(new AppError('wrongCredentials'));

  fireEvent.press(await screen.findByText('Delete account'));
  fireEvent.press(screen.getByLabelText('Delete for good'));

  await screen.findByText('The e-mail or password is wrong.');
  expect(deleteAccount).not.toHaveBeenCalled();
});
