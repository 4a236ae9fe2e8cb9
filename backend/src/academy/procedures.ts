export const academyProcedures = {};
