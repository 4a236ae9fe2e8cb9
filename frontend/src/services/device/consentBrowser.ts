import { SELLER_LINK_PATH } from '@shelfgrade/core/seller';
import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { ConsentBrowserService } from '../consentBrowser';

function getReturnUrl(): string {
  return createURL(SELLER_LINK_PATH);
}

export const deviceConsentBrowser: ConsentBrowserService = {
  getReturnUrl,
  openConsentPage: async (consentUrl) => {
    // Android keeps the page in its recent apps, so the seller can fetch Amazon's one-time password.
    const result = await openAuthSessionAsync(consentUrl, getReturnUrl(), { showInRecents: true });
    return result.type === 'success'
      ? Object.fromEntries(new URL(result.url).searchParams)
      : undefined;
  },
};
