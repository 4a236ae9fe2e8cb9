export * from './blanks';
export * from './builtInTemplates';
export * from './classifyBuyerMessage';
export * from './findReplyViolations';
export * from './personalData';
export * from './removeViolation';
export * from './schemas';
