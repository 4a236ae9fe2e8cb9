export const academy = {};
