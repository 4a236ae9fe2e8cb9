import { getBasePort, getEmulatorVariables, getPorts, LOOPBACK_HOST } from '../stack/addresses';
import { prepareEmulatorCommand } from '../stack/emulators';
import { checkPrerequisites } from '../stack/prerequisites';
import { startProcess } from '../stack/processes';

/** Keeps these emulators off the ports of a running `npm run dev`. */
const PORT_OFFSET = 20;

/** Starts the Auth and Firestore emulators for this process and returns the function that stops them. */
export default async function startTestEmulators(): Promise<() => Promise<void>> {
  const ports = getPorts(getBasePort() + PORT_OFFSET);
  await checkPrerequisites(ports, LOOPBACK_HOST);
  const command = await prepareEmulatorCommand({
    ports,
    bindHost: LOOPBACK_HOST,
    emulatorNames: ['auth', 'firestore'],
  });
  const emulators = startProcess(command);
  await emulators.ready;
  Object.assign(process.env, getEmulatorVariables(ports));
  return emulators.stop;
}
