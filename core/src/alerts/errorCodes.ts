export const ALERT_ERROR_CODES = [
  'alertRaisedAgain',
  'trackedTermLimitReached',
  'termMarketplaceNotLinked',
  'signOutNeedsConnection',
] as const;
