import {getFunctions} from 'firebase/functions';
import {fork} from 'node:child_process';
import {once} from 'node:events';
import {LOOPBACK_HOST} from '../../dev/addresses';
import {resolveFromRoot} from '../../dev/paths';
import {createCallFunction} from '../../lib/Apis/callableApi';
import {addTestCleanup} from './cleanup';
import type {TestPhone} from './testPhone';

export interface FunctionsProcess {
  origin: string;
  /** Ends the process at once, with requests in flight. */
  kill(): void;
}

export interface FunctionsProcessOptions {
  /** Added to every commit, for the replication that the emulator lacks. */
  commitDelayMs?: number;
  /** False commits each request on its own. */
  hasGroupCommit?: boolean;
}

export async function startFunctionsProcess(
  options: FunctionsProcessOptions = {},
): Promise<FunctionsProcess> {
  const child = fork(
    resolveFromRoot('test/support/functionsProcessEntry.ts'),
    [JSON.stringify(options)],
    {
      execArgv: ['--import', 'tsx'],
      env: process.env,
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    },
  );
  const killProcess = () => void child.kill('SIGKILL');
  addTestCleanup(killProcess);
  const [port] = await once(child, 'message');
  return {origin: `http://${LOOPBACK_HOST}:${port}`, kill: killProcess};
}

/** Sends the phone's taps to `getOrigin()` instead of the Functions emulator. */
export function redirectTaps(phone: TestPhone, getOrigin: () => string): void {
  phone.network.interceptCalls(
    'changeCounter',
    (_sendRequest, {name, request}) => {
      const functions = getFunctions(
        phone.services.firebase.auth.app,
        getOrigin(),
      );
      return createCallFunction(functions)(name, request as never);
    },
  );
}
