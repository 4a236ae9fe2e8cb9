export const unitCostProcedures = {};
