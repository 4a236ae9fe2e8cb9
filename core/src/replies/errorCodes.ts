export const REPLY_ERROR_CODES = [] as const;
