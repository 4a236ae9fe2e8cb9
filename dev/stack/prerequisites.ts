import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import type { Ports } from './addresses';

/** A failure whose message is one line that tells the developer what to do. */
export class StartupError extends Error {}

const REQUIRED_COMMANDS = {
  firebase: 'Install the Firebase CLI: npm install --global firebase-tools@14',
  java: 'Install Java 17 or later; the Firestore emulator needs it.',
};

export async function checkPrerequisites(ports: Ports, bindHost: string): Promise<void> {
  for (const [command, instruction] of Object.entries(REQUIRED_COMMANDS)) {
    if (!(await which(command, { nothrow: true }))) {
      throw new StartupError(`${command} is not on PATH. ${instruction}`);
    }
  }
  for (const [serviceName, port] of Object.entries(ports)) {
    if (!(await isPortFree(port, bindHost))) {
      throw new StartupError(
        `Port ${port} (${serviceName}) is in use. Free it or set SHELFGRADE_BASE_PORT.`,
      );
    }
  }
}

async function isPortFree(port: number, host: string): Promise<boolean> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}
