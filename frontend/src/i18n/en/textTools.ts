export const textTools = { errors: {} };
