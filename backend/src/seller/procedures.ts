export const sellerProcedures = {};
