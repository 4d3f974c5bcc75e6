import {spawn, type SpawnOptions} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {stripVTControlCharacters} from 'node:util';
import {ROOT_DIRECTORY} from '../paths';
import {addCleanup, failScript, ScriptError} from './runScript';

interface ServerProcessOptions extends Pick<SpawnOptions, 'cwd' | 'env'> {
  name: string;
  command: string;
  args: string[];
  /** Matches the output line that means the server accepts requests. */
  readyPattern: RegExp;
  onLine(line: string): void;
}

const RECENT_LINE_COUNT = 15;

/** Starts a server that lives as long as the script, and resolves once it is ready. */
export function startServerProcess({
  name,
  command,
  args,
  readyPattern,
  onLine,
  ...spawnOptions
}: ServerProcessOptions): Promise<void> {
  // Its own process group keeps the terminal's Ctrl-C away from the server:
  // the Firebase CLI abandons its children when it receives a second signal.
  const child = spawn(command, args, {
    ...spawnOptions,
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let recentLines: string[] = [];
  let isStopping = false;
  const exitPromise = once(child, 'exit').then(() => {
    if (!isStopping) {
      failScript(new ScriptError(`${recentLines.join('\n')}\n${name} exited.`));
    }
  });
  addCleanup(() => {
    isStopping = true;
    child.kill('SIGINT');
    return exitPromise;
  });

  return new Promise(resolve => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({input}).on('line', rawLine => {
        const line = stripVTControlCharacters(rawLine);
        recentLines = [...recentLines, line].slice(-RECENT_LINE_COUNT);
        onLine(line);
        if (readyPattern.test(line)) {
          resolve();
        }
      });
    }
  });
}

/** Runs a command on the script's terminal and returns its exit code. */
export async function runCommand(
  command: string,
  args: string[],
  options: SpawnOptions = {},
): Promise<number> {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
  });
  addCleanup(() => {
    child.kill();
  });
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}
