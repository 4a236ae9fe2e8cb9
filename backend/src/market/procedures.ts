export const marketProcedures = {};
