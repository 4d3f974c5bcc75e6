import {context} from 'esbuild';
import {
  appendFileSync,
  mkdirSync,
  mkdtempSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import firebaseConfig from '../../firebase.json';
import {createRecoveryCode} from '../../lib/Domain/recoveryCode';
import {
  getEmulatorUrls,
  getPorts,
  LOOPBACK_HOST,
  PROJECT_ID,
} from '../addresses';
import {startFirestoreProxy} from '../firestoreProxy/firestoreProxy';
import {createFunctionsBuildOptions} from '../functionsBuild';
import {resolveFromRoot} from '../paths';
import {startServerProcess} from './childProcess';
import {assertEmulatorPrerequisites, assertPortsFree} from './prerequisites';
import {addCleanup, ScriptError} from './runScript';

const WORKER_COUNT = 4;
const PORT_NAMES = [
  'auth',
  'firestore',
  'proxiedFirestore',
  'firestoreWebsocket',
  'functions',
  'hub',
  'eventarc',
  'tasks',
] as const;

export interface EmulatorOptions {
  portOffset: number;
  /** Interface on which Auth, Firestore and Functions listen. */
  host?: string;
  /** Data is imported from this directory at start and exported to it at exit. */
  dataDirectory?: string;
  /** Source file of the emulated functions, relative to the repository's root. */
  functionsEntry?: string;
  /** Rebuilds the functions when a source file changes. */
  isWatching?: boolean;
  /** Serves Firestore through `dev/firestoreProxy`, on loopback only. */
  hasFirestoreProxy?: boolean;
  onLine?(line: string): void;
}

function writeJson(filePath: string, content: object): void {
  mkdirSync(path.dirname(filePath), {recursive: true});
  writeFileSync(filePath, JSON.stringify(content, null, 2));
}

/** Writes a Firebase project with shifted ports, whose functions are the emulator build. */
function writeProject(
  directory: string,
  host: string,
  portOffset: number,
  firestorePort: number,
) {
  const ports = getPorts(portOffset);
  writeJson(path.join(directory, 'firebase.json'), {
    firestore: {rules: resolveFromRoot(firebaseConfig.firestore.rules)},
    functions: {source: 'functions'},
    emulators: {
      ...firebaseConfig.emulators,
      auth: {host, port: ports.auth},
      firestore: {
        host,
        port: firestorePort,
        websocketPort: ports.firestoreWebsocket,
      },
      functions: {host, port: ports.functions},
      hub: {host: LOOPBACK_HOST, port: ports.hub},
      logging: {host: LOOPBACK_HOST, port: ports.logging},
      eventarc: {host: LOOPBACK_HOST, port: ports.eventarc},
      tasks: {host: LOOPBACK_HOST, port: ports.tasks},
    },
  });
  writeJson(path.join(directory, 'functions/package.json'), {
    main: 'index.js',
    engines: {node: process.versions.node.split('.')[0]},
    dependencies: {'firebase-admin': '*', 'firebase-functions': '*'},
  });
}

async function buildFunctions(
  entry: string,
  directory: string,
  isWatching: boolean,
) {
  const build = await context(
    createFunctionsBuildOptions(
      entry,
      path.join(directory, 'functions/index.js'),
    ),
  );
  addCleanup(() => build.dispose());
  await build.rebuild().catch(() => {
    throw new ScriptError('The functions failed to build.');
  });
  if (isWatching) {
    await build.watch();
  }
}

/** Concurrent requests start every worker; an unknown recovery code costs one Firestore read. */
async function warmWorkers(portOffset: number, logPath: string) {
  const {routerOrigin} = getEmulatorUrls(LOOPBACK_HOST, portOffset);
  const sendRequest = async () => {
    const response = await fetch(`${routerOrigin}/restoreDevice`, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({data: {recoveryCode: createRecoveryCode()}}),
    });
    if ((await response.text()).includes('routeRequest does not exist')) {
      throw new ScriptError(`The functions failed to load. See ${logPath}.`);
    }
  };
  await Promise.all(Array.from({length: WORKER_COUNT}, sendRequest));
}

export async function assertEmulatorsCanStart(portOffset: number) {
  assertEmulatorPrerequisites();
  const ports = getPorts(portOffset);
  await assertPortsFree(
    Object.fromEntries(PORT_NAMES.map(name => [name, ports[name]])),
  );
}

/** Starts Auth, Firestore and Functions for the lifetime of the script. */
export async function startEmulators({
  portOffset,
  host = LOOPBACK_HOST,
  dataDirectory,
  functionsEntry = 'dev/functions/emulatorEntry.ts',
  isWatching = false,
  hasFirestoreProxy = false,
  onLine,
}: EmulatorOptions): Promise<void> {
  await assertEmulatorsCanStart(portOffset);
  const directory = resolveFromRoot(`build/emulators-${portOffset}`);
  const logPath = path.join(directory, 'emulators.log');
  const {firestore, proxiedFirestore} = getPorts(portOffset);
  if (hasFirestoreProxy) {
    await startFirestoreProxy(firestore, proxiedFirestore);
  }
  writeProject(
    directory,
    host,
    portOffset,
    hasFirestoreProxy ? proxiedFirestore : firestore,
  );
  writeFileSync(logPath, '');
  await buildFunctions(functionsEntry, directory, isWatching);

  // The CLI keeps its hub locator file, one per project ID, in TMPDIR.
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'countalong-'));
  addCleanup(() => rmSync(temporaryDirectory, {recursive: true, force: true}));
  if (dataDirectory) {
    mkdirSync(dataDirectory, {recursive: true});
  }

  await startServerProcess({
    name: 'The Firebase CLI',
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      ...(dataDirectory
        ? [`--import=${dataDirectory}`, '--export-on-exit']
        : []),
    ],
    cwd: directory,
    env: {
      ...process.env,
      COUNTALONG_PORT_OFFSET: String(portOffset),
      TMPDIR: temporaryDirectory,
      FUNCTIONS_EMULATOR_PARALLEL: String(WORKER_COUNT),
      // Discovery through a file, since its HTTP server takes a random port from 8000 to 9000.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      // These three prevent network look-ups that delay the start.
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
    },
    readyPattern: /All emulators ready/,
    onLine(line) {
      appendFileSync(logPath, `${line}\n`);
      onLine?.(line);
    },
  });
  await warmWorkers(portOffset, logPath);
}

/** Prints what the functions log, and the emulators' errors, without the per-request lines. */
export function printEmulatorLine(line: string): void {
  if (
    /^>|^Error|^⬢ +functions|firestore.rules:/.test(line) &&
    !/"severity":"DEBUG"/.test(line)
  ) {
    console.log(line);
  }
}
