export const checks = { errors: {} };
