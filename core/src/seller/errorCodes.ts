export const SELLER_ERROR_CODES = [] as const;
