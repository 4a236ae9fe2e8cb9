import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { BUNDLE_DIRECTORIES, listBundleSources } from './listBundleSources';

const OUTPUT_DIRECTORY = 'frontend/src/constants';

const manifestSchema = z.object({
  name: z.string(),
  license: z.string(),
  repository: z
    .union([z.string(), z.object({ url: z.string() }).transform(({ url }) => url)])
    .optional(),
});

function describePackage(directory: string): {
  name: string;
  license: string;
  copyright?: string;
  url?: string;
} {
  const { name, license, repository } = manifestSchema.parse(
    JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8')),
  );
  const licenseFileName = readdirSync(directory).find((fileName) => /^licen[cs]e/i.test(fileName));
  const licenseText = licenseFileName ? readFileSync(join(directory, licenseFileName), 'utf8') : '';
  const repositoryPath = repository
    ?.match(/(?:github\.com[:/]|^github:|^)([\w-]+\/[\w.-]+)/)?.[1]
    ?.replace(/\.git$/, '');
  return {
    name,
    license,
    copyright: licenseText.match(/^\s*(Copyright (?:\(c\)|©|\d).*)/im)?.[1]?.trim(),
    url: repositoryPath && `https://github.com/${repositoryPath}`,
  };
}

const sources = [BUNDLE_DIRECTORIES.android, BUNDLE_DIRECTORIES.ios].flatMap(listBundleSources);
const directories = new Set(
  sources.flatMap((source) => source.match(/^\/(.*node_modules\/(?:@[^/]+\/)?[^/]+)/)?.[1] ?? []),
);
const packages = [...directories]
  .filter((directory) => existsSync(join(directory, 'package.json')))
  .map(describePackage);
const packagesByName = new Map(packages.map((entry) => [entry.name, entry]));
const entries = [...packagesByName.values()].sort((first, second) =>
  first.name.localeCompare(second.name),
);

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(`${OUTPUT_DIRECTORY}/licenses.json`, `${JSON.stringify(entries, null, 2)}\n`);
