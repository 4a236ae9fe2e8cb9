import type { textTools as english } from '../en/textTools';

export const textTools: typeof english = { errors: {} };
