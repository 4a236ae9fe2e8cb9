import { createFunctions } from '@shelfgrade/backend/src/createFunctions';
import type { Dependencies } from '@shelfgrade/backend/src/dependencies';
import { initializeApp } from 'firebase-admin/app';
import { getPorts, getStackUrls, PROJECT_ID } from '../../stack/addresses';
import { createDevDependencies } from './devDependencies';

const urls = getStackUrls();
// Without serviceAccountId, enqueueing a task asks Google's metadata server for one.
const app = initializeApp({ projectId: PROJECT_ID, serviceAccountId: `dev@${PROJECT_ID}.invalid` });
let dependencies: Dependencies | undefined;

export default createFunctions({
  getDependencies: () => (dependencies ??= createDevDependencies(app, urls)),
  secrets: [],
  allowedOrigins: [urls.app, `http://localhost:${getPorts().app}`],
});
