export const reviewProcedures = {};
