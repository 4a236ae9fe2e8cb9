import { expect, it } from 'vitest';
import lockfile from '../../package-lock.json' with { type: 'json' };
import backendPackage from '../package.json' with { type: 'json' };
import { EXTERNAL_PACKAGES } from './bundleOptions';

it('bundles no peer dependency of an external package, which could not import it once deployed', () => {
  const bundledPeerNames = EXTERNAL_PACKAGES.flatMap((name) =>
    Object.keys(lockfile.packages[`node_modules/${name}`].peerDependencies ?? {}),
  ).filter((name) => name in backendPackage.dependencies && !EXTERNAL_PACKAGES.includes(name));

  expect(bundledPeerNames).toEqual([]);
});
