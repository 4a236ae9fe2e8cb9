import { mkdir, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';
import backendPackage from '../package.json' with { type: 'json' };
import { EXTERNAL_PACKAGES, getBundleOptions } from './bundleOptions';

await mkdir('deploy', { recursive: true });
await build({ ...getBundleOptions('src/index.ts', 'deploy/index.js'), sourcemap: true });

const dependencies = Object.entries(backendPackage.dependencies).filter(([name]) =>
  EXTERNAL_PACKAGES.includes(name),
);
const manifest = {
  name: 'shelfgrade-functions',
  private: true,
  main: 'index.js',
  dependencies: Object.fromEntries(dependencies),
};
await writeFile('deploy/package.json', JSON.stringify(manifest, null, 2));
