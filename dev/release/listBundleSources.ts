import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

export const BUNDLE_DIRECTORIES = {
  android: 'frontend/dist/_expo/static/js/android',
  ios: 'frontend/dist/_expo/static/js/ios',
  functions: 'backend/deploy',
};

const sourceMapSchema = z.object({ sources: z.array(z.string()).min(1) });

/** Returns the path of every input of the bundle that `npm run build` wrote to `directory`. */
export function listBundleSources(directory: string): string[] {
  const fileName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!fileName) {
    throw new Error(`${directory} has no source map; run npm run build`);
  }
  return sourceMapSchema.parse(JSON.parse(readFileSync(join(directory, fileName), 'utf8'))).sources;
}
