export const TEXT_TOOL_ERROR_CODES = [] as const;
