export const alertProcedures = {};
