export const alerts = { errors: {} };
