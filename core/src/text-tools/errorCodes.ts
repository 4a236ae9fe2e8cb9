export const TEXT_TOOL_ERROR_CODES = ['textLanguageUnsupported'] as const;
