export const photos = { errors: {} };
