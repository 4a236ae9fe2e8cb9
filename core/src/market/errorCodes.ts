export const MARKET_ERROR_CODES = ['marketProductNotRecognized'] as const;
