import type { ConsentBrowserService } from '@shelfgrade/frontend/src/services/consentBrowser';

export const previewConsentBrowser: ConsentBrowserService = {};
