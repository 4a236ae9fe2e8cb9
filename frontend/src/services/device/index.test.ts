import NetInfo from '@react-native-community/netinfo';
import { Appearance, Platform, Share } from 'react-native';
import { createDeviceServices } from '.';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-google-signin/google-signin', () => ({}));
jest.mock('./photos', () => ({}));
jest.mock('./push', () => ({}));
jest.mock('./voice', () => ({}));

const services = createDeviceServices({ apiUrl: 'https://api.example/api' }, {});

it('signs in with Apple on iOS and with Google on Android', () => {
  expect(services.authentication.platformProvider).toBe(
    { ios: 'apple', android: 'google' }[Platform.OS],
  );
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation((handleState) => handleState({ isConnected }));

  services.subscribeToConnectivity(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('maps the theme %s to the color scheme %s', (theme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  services.setSystemUiTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

it('passes text to the share sheet as its message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await services.shareText('Score: 82');

  expect(share).toHaveBeenCalledWith({ message: 'Score: 82' });
});
