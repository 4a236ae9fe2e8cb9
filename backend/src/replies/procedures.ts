export const replyProcedures = {};
