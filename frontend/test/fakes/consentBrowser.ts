/** `query` is what the consent flow returns; without it, the user closes the browser. */
export function createFakeConsentBrowser(query) {
  return {
    getReturnUrl: () => 'shelfgrade://seller-link',
    openConsentPage: jest.fn(async () => query),
  };
}
