/** Addresses of the local servers. Runs on Node, in the browser preview and on a phone. */
import {emulators} from '../firebase.json';

export const PROJECT_ID = 'demo-countalong';
export const LOOPBACK_HOST = '127.0.0.1';

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const PROXIED_FIRESTORE_PORT = 8083;

export function getPorts(portOffset: number) {
  return {
    auth: emulators.auth.port + portOffset,
    firestore: emulators.firestore.port + portOffset,
    /** The emulator's own port while its proxy listens on `firestore`. */
    proxiedFirestore: PROXIED_FIRESTORE_PORT + portOffset,
    firestoreWebsocket: emulators.firestore.websocketPort + portOffset,
    functions: emulators.functions.port + portOffset,
    hub: emulators.hub.port + portOffset,
    logging: emulators.logging.port + portOffset,
    eventarc: emulators.eventarc.port + portOffset,
    tasks: emulators.tasks.port + portOffset,
    metro: METRO_PORT + portOffset,
    preview: PREVIEW_PORT + portOffset,
  };
}

export function getEmulatorUrls(host: string, portOffset: number) {
  const ports = getPorts(portOffset);
  const functionsOrigin = `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1`;
  const routerOrigin = `${functionsOrigin}/routeRequest`;
  return {
    host,
    ports,
    authOrigin: `http://${host}:${ports.auth}`,
    /** `${functionsOrigin}/${name}` serves a function from its own worker pool. */
    functionsOrigin,
    /** `${routerOrigin}/${name}` serves the same function from the shared, warm pool. */
    routerOrigin,
    linkOrigin: `${routerOrigin}/servePages`,
    apiOrigin: `${routerOrigin}/serveApi`,
  };
}

export type EmulatorUrls = ReturnType<typeof getEmulatorUrls>;
