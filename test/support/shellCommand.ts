import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {LOOPBACK_HOST} from '../../dev/addresses';

/** Runs a curl command as a user would paste it, and returns the JSON that it prints. */
export async function runCurlCommand(
  command: string,
  variables: Record<string, string> = {},
): Promise<unknown> {
  const {stdout} = await promisify(execFile)('sh', ['-c', command], {
    env: {...process.env, no_proxy: LOOPBACK_HOST, ...variables},
  });
  return JSON.parse(stdout);
}
