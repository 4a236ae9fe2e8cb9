import { createRequire } from 'node:module';

// frontend/ is a CommonJS package, whose named exports an ES module cannot import.
const requireModule = createRequire(import.meta.url);

export const { en } = requireModule('../../frontend/src/i18n/en');
export const { fr } = requireModule('../../frontend/src/i18n/fr');
export const { getJobRoute } = requireModule('../../frontend/src/utils/getJobRoute');
