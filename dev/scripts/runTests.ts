/** Runs Jest against fresh emulators. Arguments go to Jest. */
import {portOffset} from '../environment';
import {runCommand} from '../processes/childProcess';
import {startEmulators} from '../processes/emulators';
import {runScript} from '../processes/runScript';

/** Keeps the tests off the ports of `npm run dev`, so that both can run at once. */
const TEST_PORT_OFFSET = portOffset + 10_000;
const WORKER_PORT_STEP = 2000;

function getWorkerCount(jestArgs: string[]): number {
  const isInBand = jestArgs.includes('-i') || jestArgs.includes('--runInBand');
  return isInBand ? 1 : require('../../jest.config').maxWorkers;
}

runScript(async () => {
  const jestArgs = process.argv.slice(2);
  // Each Jest worker gets its own emulators, so that no two test files share one.
  const workerOffsets = Array.from(
    {length: getWorkerCount(jestArgs)},
    (_, index) => TEST_PORT_OFFSET + index * WORKER_PORT_STEP,
  );
  console.log('Starting the emulators...');
  await Promise.all(
    workerOffsets.map(offset =>
      startEmulators({portOffset: offset, hasFirestoreProxy: true}),
    ),
  );
  return runCommand(
    process.execPath,
    [require.resolve('jest/bin/jest'), ...jestArgs],
    {
      env: {
        ...process.env,
        COUNTALONG_WORKER_PORT_OFFSETS: workerOffsets.join(','),
      },
    },
  );
});
