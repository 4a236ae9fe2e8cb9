export const ALERT_ERROR_CODES = [] as const;
