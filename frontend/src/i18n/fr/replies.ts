import type { replies as english } from '../en/replies';

export const replies: typeof english = { errors: {} };
