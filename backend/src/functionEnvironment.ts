import type { GlobalOptions } from 'firebase-functions/v2';
import type { Dependencies } from './dependencies';

export const REGION = 'europe-west1';

/** What an entry point hands to `createFunctions`. */
export interface FunctionEnvironment {
  /** Called inside handlers only, because secrets have no value while functions are discovered. */
  getDependencies: () => Dependencies;
  secrets: NonNullable<GlobalOptions['secrets']>;
  /** Browser origins that may call `api`. The phone app needs none. */
  allowedOrigins: (string | RegExp)[];
}
