export const assistantProcedures = {};
