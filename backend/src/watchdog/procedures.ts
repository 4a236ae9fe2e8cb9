export const watchdogProcedures = {};
