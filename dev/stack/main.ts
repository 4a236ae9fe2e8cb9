import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { getBundleOptions } from '@shelfgrade/backend/scripts/bundleOptions';
import { context as createBuildContext } from 'esbuild';
import { startStandInServer } from '../mock-server/server';
import { seedTestLogins } from '../seed/seedTestLogins';
import { getEmulatorVariables, getPorts, getStackUrls, LOOPBACK_HOST } from './addresses';
import { formatBanner } from './banner';
import { prepareEmulatorCommand } from './emulators';
import { createInProcessDependencies } from './inProcessDependencies';
import { checkPrerequisites, StartupError } from './prerequisites';
import { startProcess, type Command, type RunningProcess } from './processes';
import { startScheduler } from './scheduler';

const { values: options } = parseArgs({
  options: {
    lan: { type: 'boolean', default: false },
    // For end-to-end tests: a production-mode bundle, no test logins and no scheduled functions.
    test: { type: 'boolean', default: false },
  },
});
const processes: RunningProcess[] = [];

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address = addresses.find(
    (candidate) => candidate?.family === 'IPv4' && !candidate.internal,
  );
  if (!address) {
    throw new StartupError('--lan needs an IPv4 network. Connect to one or set SHELFGRADE_HOST.');
  }
  return address.address;
}

function createExpoCommand(): Command {
  const urls = getStackUrls();
  const flags = [
    `--port=${getPorts().app}`,
    options.lan ? '--lan' : '--localhost',
    ...(options.test ? ['--no-dev'] : []),
  ];
  return {
    name: `expo-${getPorts().app}`,
    program: 'npm',
    arguments: ['run', 'start', '--workspace=dev/app', '--', ...flags],
    readyPattern: /Waiting on/,
    variables: {
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_METRO_LAZY: '1',
      REACT_NATIVE_PACKAGER_HOSTNAME: new URL(urls.app).hostname,
    },
  };
}

/** Requests the preview's script once, so that the first page load does not wait for Metro. */
async function buildPreviewBundle(appUrl: string): Promise<void> {
  const page = await (await fetch(appUrl, { headers: { accept: 'text/html' } })).text();
  const scriptPath = page.match(/<script src="([^"]+)"/)?.[1] ?? '';
  const response = await fetch(new URL(scriptPath, appUrl));
  const body = await response.text();
  if (!response.ok) {
    throw new StartupError(`The app does not bundle: ${body.slice(0, 600)}`);
  }
}

async function runStack(): Promise<void> {
  process.env.SHELFGRADE_HOST = options.lan
    ? (process.env.SHELFGRADE_HOST ?? findLanAddress())
    : LOOPBACK_HOST;
  const bindHost = options.lan ? '0.0.0.0' : LOOPBACK_HOST;
  const ports = getPorts();
  const urls = getStackUrls();
  await checkPrerequisites(ports, bindHost);
  console.log('Starting the emulators, the stand-in server and Expo…');

  const build = await createBuildContext(
    getBundleOptions('dev/functions/src/index.ts', 'dev/functions/dist/index.cjs'),
  );
  await build.rebuild();
  await build.watch();

  const emulatorCommand = await prepareEmulatorCommand({
    ports,
    bindHost,
    emulatorNames: ['auth', 'firestore', 'functions'],
  });
  processes.push(startProcess(emulatorCommand), startProcess(createExpoCommand()));

  Object.assign(process.env, getEmulatorVariables(ports));
  const dependencies = createInProcessDependencies(urls);
  const standIn = await startStandInServer({
    bindHost,
    port: ports.standIn,
    publicHost: process.env.SHELFGRADE_HOST,
    getDependencies: () => dependencies,
  });
  await Promise.all(processes.map(({ ready }) => ready));
  await buildPreviewBundle(urls.app);
  if (!options.test) {
    await seedTestLogins(dependencies, urls.standIn);
    startScheduler(urls.functions);
  }
  standIn.state.isStackReady = true;

  console.log(formatBanner(urls, options.lan));
  await Promise.race(processes.map(({ exited }) => exited));
}

try {
  await runStack();
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
}
await Promise.all(processes.map(({ stop }) => stop()));
process.exit();
