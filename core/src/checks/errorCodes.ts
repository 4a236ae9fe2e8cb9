export const CHECK_ERROR_CODES = ['shortLinkUnresolved'] as const;
