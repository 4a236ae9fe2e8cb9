import { openAuthSessionAsync } from 'expo-web-browser';
import { deviceConsentBrowser } from './consentBrowser';

jest.mock('expo-linking', () => ({ createURL: (path) => `shelfgrade://${path}` }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const CONSENT_URL = 'https://sellercentral.example/consent';

it("opens an authentication session and resolves to the deep link's query", async () => {
  openAuthSessionAsync.mockResolvedValue({
    type: 'success',
    url: 'shelfgrade://seller-link?activationCode=a-b_c',
  });

  expect(await deviceConsentBrowser.openConsentPage(CONSENT_URL)).toEqual({
    activationCode: 'a-b_c',
  });
  expect(openAuthSessionAsync).toHaveBeenCalledWith(CONSENT_URL, 'shelfgrade://seller-link', {
    showInRecents: true,
  });
});

it.each(['cancel', 'dismiss'])('resolves to undefined for the result type %s', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await deviceConsentBrowser.openConsentPage(CONSENT_URL)).toBeUndefined();
});
