/** Runs Jest against fresh emulators. Arguments go to Jest. */
import {portOffset} from '../environment';
import {runCommand} from '../processes/childProcess';
import {startEmulators} from '../processes/emulators';
import {runScript} from '../processes/runScript';

/** Keeps the tests off the ports of `npm run dev`, so that both can run at once. */
const TEST_PORT_OFFSET = portOffset + 10_000;

runScript(async () => {
  console.log('Starting the emulators...');
  await startEmulators({portOffset: TEST_PORT_OFFSET});
  return runCommand(
    process.execPath,
    [require.resolve('jest/bin/jest'), ...process.argv.slice(2)],
    {env: {...process.env, COUNTALONG_PORT_OFFSET: String(TEST_PORT_OFFSET)}},
  );
});
