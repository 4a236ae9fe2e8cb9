import type { Services } from '@shelfgrade/frontend/src/services';
import { createDeviceServices } from '@shelfgrade/frontend/src/services/device';
import { initializeDeviceAuth } from '@shelfgrade/frontend/src/services/device/auth';
import { connectAuthEmulator } from 'firebase/auth';
import { devConfiguration, stack } from './devConfiguration';

/** The real device services, signed in through the Auth emulator. */
export function createPhoneServices(): Services {
  const auth = initializeDeviceAuth(devConfiguration);
  connectAuthEmulator(auth, stack.auth, { disableWarnings: true });
  return createDeviceServices(devConfiguration, auth);
}
