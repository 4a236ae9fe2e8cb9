export const ALERT_ERROR_CODES = ['alertRaisedAgain', 'trackedTermLimitReached'] as const;
