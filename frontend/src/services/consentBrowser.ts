export type ConsentBrowserService = object;
