import type { academy as english } from '../en/academy';

export const academy: typeof english = {};
