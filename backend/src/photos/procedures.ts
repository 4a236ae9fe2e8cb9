export const photoProcedures = {};
