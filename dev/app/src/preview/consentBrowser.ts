import { SELLER_LINK_PATH } from '@shelfgrade/core/seller';
import type { ConsentBrowserService } from '@shelfgrade/frontend/src/services/consentBrowser';

const POLL_INTERVAL_MS = 30;

function getReturnUrl(): string {
  return `${window.location.origin}/${SELLER_LINK_PATH}`;
}

function findReturnQuery(popup: Window): Record<string, string> | undefined {
  try {
    const { href, search } = popup.location;
    return href.startsWith(getReturnUrl())
      ? Object.fromEntries(new URLSearchParams(search))
      : undefined;
  } catch {
    // Reading `location` throws while the pop-up shows another origin.
    return undefined;
  }
}

/** A pop-up window stands in for the system browser. */
export const previewConsentBrowser: ConsentBrowserService = {
  getReturnUrl,
  openConsentPage: async (consentUrl) => {
    const popup = window.open(consentUrl, 'consent', 'width=420,height=640');
    while (popup && !popup.closed) {
      const query = findReturnQuery(popup);
      if (query) {
        popup.close();
        return query;
      }
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    return undefined;
  },
};
