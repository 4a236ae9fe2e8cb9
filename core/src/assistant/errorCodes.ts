export const ASSISTANT_ERROR_CODES = [] as const;
