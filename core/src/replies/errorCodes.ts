export const REPLY_ERROR_CODES = ['tooManyReplyTemplates'] as const;
