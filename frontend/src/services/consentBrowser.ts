export interface ConsentBrowserService {
  /** Returns the deep link with which the consent flow ends. */
  getReturnUrl: () => string;
  /** Resolves to the query of that deep link, or to undefined when the user closes the browser. */
  openConsentPage: (consentUrl: string) => Promise<Record<string, string> | undefined>;
}
