import type { ConsentBrowserService } from '../consentBrowser';

export const deviceConsentBrowser: ConsentBrowserService = {};
