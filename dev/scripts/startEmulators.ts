import {LOOPBACK_HOST, PROJECT_ID} from '../addresses';
import {portOffset, ports} from '../environment';
import {printEmulatorLine, startEmulators} from '../processes/emulators';
import {runScript, waitForInterrupt} from '../processes/runScript';

runScript(async () => {
  await startEmulators({
    portOffset,
    isWatching: true,
    hasFirestoreProxy: true,
    onLine: printEmulatorLine,
  });
  console.log(
    `All emulators ready: ${PROJECT_ID} on ${LOOPBACK_HOST}, Auth ${ports.auth}, Firestore ${ports.firestore}, Functions ${ports.functions}.`,
  );
  await waitForInterrupt();
});
