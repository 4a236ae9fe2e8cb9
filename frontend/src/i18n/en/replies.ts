export const replies = { errors: {} };
