import { setGlobalOptions } from 'firebase-functions/v2/options';
import { createAccountFunctions } from './account/functions';
import { createApiFunctions } from './api/functions';
import { REGION, type FunctionEnvironment } from './functionEnvironment';
import { createJobFunctions } from './jobs/functions';
import { createNotificationFunctions } from './notifications/functions';
import { createSellerFunctions } from './seller/functions';
import { createWatchdogFunctions } from './watchdog/functions';

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(environment: FunctionEnvironment): Record<string, unknown> {
  setGlobalOptions({ region: REGION, secrets: environment.secrets });
  return {
    ...createApiFunctions(environment),
    ...createJobFunctions(environment),
    ...createSellerFunctions(environment),
    ...createWatchdogFunctions(environment),
    ...createNotificationFunctions(environment),
    ...createAccountFunctions(environment),
  };
}
