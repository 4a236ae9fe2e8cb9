export const PROJECT_ID = 'demo-shelfgrade';
export const LOOPBACK_HOST = '127.0.0.1';

const DEFAULT_BASE_PORT = 8100;

export type ServiceName =
  | 'app'
  | 'auth'
  | 'firestore'
  | 'firestoreWebSocket'
  | 'functions'
  | 'hub'
  | 'logging'
  | 'eventarc'
  | 'tasks'
  | 'standIn';
export type Ports = Record<ServiceName, number>;

export function getBasePort(): number {
  return Number(process.env.SHELFGRADE_BASE_PORT ?? DEFAULT_BASE_PORT);
}

export function getPorts(basePort: number = getBasePort()): Ports {
  return {
    app: basePort,
    auth: basePort + 1,
    firestore: basePort + 2,
    firestoreWebSocket: basePort + 3,
    functions: basePort + 4,
    hub: basePort + 5,
    logging: basePort + 6,
    eventarc: basePort + 7,
    tasks: basePort + 8,
    standIn: basePort + 9,
  };
}

export interface StackUrls {
  app: string;
  auth: string;
  /** The prefix of every function's URL. */
  functions: string;
  standIn: string;
}

/** Returns the URLs that the stack hands out. `--lan` sets SHELFGRADE_HOST to the LAN address. */
export function getStackUrls(
  host: string = process.env.SHELFGRADE_HOST ?? LOOPBACK_HOST,
  ports: Ports = getPorts(),
): StackUrls {
  return {
    app: `http://${host}:${ports.app}`,
    auth: `http://${host}:${ports.auth}`,
    functions: `http://${host}:${ports.functions}/${PROJECT_ID}/europe-west1`,
    standIn: `http://${host}:${ports.standIn}`,
  };
}

/** The variables that keep the Admin SDK away from Google's metadata server. */
export function getMetadataVariables(ports: Ports): Record<string, string> {
  return {
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${LOOPBACK_HOST}:${ports.standIn}`,
  };
}

/** The variables that point the Admin SDK at the emulators. */
export function getEmulatorVariables(ports: Ports): Record<string, string> {
  return {
    ...getMetadataVariables(ports),
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
  };
}
