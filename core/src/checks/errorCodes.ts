export const CHECK_ERROR_CODES = [] as const;
