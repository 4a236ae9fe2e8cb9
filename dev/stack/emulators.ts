import { writeFile } from 'node:fs/promises';
import { getMetadataVariables, LOOPBACK_HOST, PROJECT_ID, type Ports } from './addresses';
import type { Command } from './processes';

interface EmulatorOptions {
  ports: Ports;
  /** The address of the emulators that the app calls. The others stay on loopback. */
  bindHost: string;
  emulatorNames: ('auth' | 'firestore' | 'functions')[];
}

/** Writes a Firebase configuration for `ports` and returns the command that starts the emulators. */
export async function prepareEmulatorCommand({
  ports,
  bindHost,
  emulatorNames,
}: EmulatorOptions): Promise<Command> {
  // The CLI rejects paths outside its configuration's directory, so the file is in the root.
  const configurationPath = `firebase.${ports.app}.generated.json`;
  const configuration = {
    functions: { source: 'dev/functions', runtime: 'nodejs22', ignore: ['src'] },
    firestore: { rules: 'firestore.rules' },
    emulators: {
      auth: { host: bindHost, port: ports.auth },
      functions: { host: bindHost, port: ports.functions },
      firestore: {
        host: LOOPBACK_HOST,
        port: ports.firestore,
        websocketPort: ports.firestoreWebSocket,
      },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  await writeFile(configurationPath, JSON.stringify(configuration, null, 2));
  return {
    name: `firebase-${ports.app}`,
    program: 'firebase',
    arguments: [
      'emulators:start',
      `--project=${PROJECT_ID}`,
      `--config=${configurationPath}`,
      `--only=${emulatorNames.join(',')}`,
    ],
    readyPattern: /All emulators ready/,
    // npm_config_offline skips the CLI's version check, which blocks for 10 s without a network.
    variables: { ...getMetadataVariables(ports), npm_config_offline: 'true' },
  };
}
