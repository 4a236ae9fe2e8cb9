export const proposalProcedures = {};
