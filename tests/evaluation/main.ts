import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { runSuites } from '../support/runSuites';

const [dataDirectory, ...names] = process.argv.slice(2);
if (!dataDirectory || !existsSync(dataDirectory)) {
  console.error('Usage: npm run evaluate -- DATA_DIRECTORY [SUITE...]');
  process.exit(2);
}

await runSuites({
  directoryUrl: new URL('.', import.meta.url),
  suffix: '.evaluation.ts',
  names,
  argument: resolve(dataDirectory),
});
