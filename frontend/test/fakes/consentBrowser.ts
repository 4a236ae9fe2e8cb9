export function createFakeConsentBrowser() {
  return {};
}
