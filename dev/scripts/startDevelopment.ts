/** Starts the emulators, Metro for a phone and the browser preview. */
import {formatRecoveryCode} from '../../lib/Domain/recoveryCode';
import {waitUntil} from '../../test/support/waitUntil';
import {LOOPBACK_HOST} from '../addresses';
import {portOffset, ports} from '../environment';
import {resolveFromRoot, ROOT_DIRECTORY} from '../paths';
import {startPreviewBundler} from '../preview/previewBundle';
import {
  startPreviewServer,
  type LandingSettings,
} from '../preview/previewServer';
import {startServerProcess} from '../processes/childProcess';
import {
  assertEmulatorsCanStart,
  printEmulatorLine,
  startEmulators,
} from '../processes/emulators';
import {assertPortsFree} from '../processes/prerequisites';
import {addCleanup, runScript, waitForInterrupt} from '../processes/runScript';
import {startScheduleTimer} from '../processes/scheduleTimer';
import {loadTestLogins} from '../seed/testLogins';

const PREVIEW_ORIGIN = `http://${LOOPBACK_HOST}:${ports.preview}`;
const {EMULATOR_HOST} = process.env;

/** The emulators have no authentication, so they leave loopback only on request. */
const listenHost = EMULATOR_HOST ? '0.0.0.0' : LOOPBACK_HOST;

async function startPhoneMetro(): Promise<void> {
  await startServerProcess({
    name: 'Metro',
    command: process.execPath,
    args: [
      resolveFromRoot('node_modules/.bin/react-native'),
      'start',
      '--no-interactive',
      `--host=${listenHost}`,
      `--port=${ports.metro}`,
    ],
    cwd: ROOT_DIRECTORY,
    readyPattern: /Welcome to Metro/,
    onLine(line) {
      if (/^\s*ERROR/.test(line)) {
        console.log(line);
      }
    },
  });
  await waitUntil(() => fetch(`http://${LOOPBACK_HOST}:${ports.metro}/status`));
}

async function startBackend(): Promise<LandingSettings> {
  await startEmulators({
    portOffset,
    host: listenHost,
    dataDirectory: resolveFromRoot('.emulator-data/firebase'),
    isWatching: true,
    onLine: printEmulatorLine,
  });
  const testLogins = await loadTestLogins(
    resolveFromRoot('.emulator-data/test-logins.json'),
  );
  addCleanup(startScheduleTimer());
  return {portOffset, testLogins};
}

async function startPreview(
  settingsPromise: Promise<LandingSettings>,
): Promise<void> {
  const handleBundleRequest = await startPreviewBundler();
  const server = await startPreviewServer(
    ports.preview,
    async (request, response) => {
      if (request.url === '/settings.json') {
        response.end(JSON.stringify(await settingsPromise));
      } else {
        handleBundleRequest(request, response);
      }
    },
  );
  addCleanup(() => server.close().closeAllConnections());
  // Bundling now makes the first page load quick.
  await fetch(
    `${PREVIEW_ORIGIN}/dev/preview/phone/phoneEntry.bundle?platform=web&dev=true`,
  ).then(response => response.arrayBuffer());
}

function printAddresses({testLogins}: LandingSettings): void {
  const host = EMULATOR_HOST ?? LOOPBACK_HOST;
  const loginLines = testLogins.map(
    ({displayName, recoveryCode}) =>
      `  ${displayName}'s recovery code  ${formatRecoveryCode(recoveryCode)}`,
  );
  console.log(`
Countalong is running.

  Browser preview      ${PREVIEW_ORIGIN}
  Metro for a phone    http://${host}:${ports.metro}
  Auth emulator        http://${host}:${ports.auth}
  Firestore emulator   http://${host}:${ports.firestore}
  Functions emulator   http://${host}:${ports.functions}

${loginLines.join('\n')}

Ctrl-C saves the data to .emulator-data and stops everything.`);
}

runScript(async () => {
  await assertEmulatorsCanStart(portOffset);
  await assertPortsFree({metro: ports.metro, preview: ports.preview});
  console.log(
    'Starting the emulators and Metro. The first start takes about a minute.',
  );
  const settingsPromise = startBackend();
  const [settings] = await Promise.all([
    settingsPromise,
    startPhoneMetro(),
    startPreview(settingsPromise),
  ]);
  printAddresses(settings);
  await waitForInterrupt();
});
