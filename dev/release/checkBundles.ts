import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { BUNDLE_DIRECTORIES, listBundleSources } from './listBundleSources';

const DEV_PACKAGE_PATTERN =
  /node_modules\/(@shelfgrade\/dev-|react-native-web\/|react-dom\/|canvaskit-wasm\/|hono\/)/;
const DEV_FILE_PATTERN = /(^|\/)(dev|tests?)\/|\.test\./;

function isDevSource(path: string): boolean {
  return (path.includes('node_modules/') ? DEV_PACKAGE_PATTERN : DEV_FILE_PATTERN).test(path);
}

function getAndroidSizeBytes(): number {
  const metadataSchema = z.object({
    fileMetadata: z.object({
      android: z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) }),
    }),
  });
  const { bundle, assets } = metadataSchema.parse(
    JSON.parse(readFileSync('frontend/dist/metadata.json', 'utf8')),
  ).fileMetadata.android;
  const paths = new Set([bundle, ...assets.map(({ path }) => path)]);
  return [...paths].reduce((sum, path) => sum + statSync(join('frontend/dist', path)).size, 0);
}

for (const [bundleName, directory] of Object.entries(BUNDLE_DIRECTORIES)) {
  const sources = listBundleSources(directory);
  const devSources = sources.filter(isDevSource);
  if (devSources.length > 0) {
    throw new Error(`the ${bundleName} bundle contains development code: ${devSources.join(', ')}`);
  }
  console.log(`${bundleName}: ${sources.length} inputs, none from dev/`);
}
console.log(`Android bytecode and assets: ${(getAndroidSizeBytes() / 1e6).toFixed(2)} MB`);
