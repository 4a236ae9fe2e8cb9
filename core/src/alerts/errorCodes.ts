export const ALERT_ERROR_CODES = [
  'alertRaisedAgain',
  'trackedTermLimitReached',
  'signOutNeedsConnection',
] as const;
