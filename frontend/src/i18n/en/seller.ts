export const seller = { errors: {} };
