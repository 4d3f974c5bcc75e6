import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {createServer} from 'node:net';
import path from 'node:path';
import {LOOPBACK_HOST} from '../addresses';
import {ScriptError} from './runScript';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findExecutable(command: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map(directory => path.resolve(directory, command))
    .find(existsSync);
}

export function assertEmulatorPrerequisites(): void {
  if (!findExecutable('firebase')) {
    throw new ScriptError(
      'The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools',
    );
  }
  // macOS has a `java` stub on PATH even without a JDK, so run the command.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new ScriptError(
      'Java is not on PATH. The Firestore emulator needs a JDK, version 21 or later.',
    );
  }
}

export function getChromiumPath(): string {
  const {CHROMIUM_PATH} = process.env;
  const chromiumPath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : CHROMIUM_COMMANDS)
    .map(findExecutable)
    .find(Boolean);
  if (!chromiumPath) {
    throw new ScriptError(
      'Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return chromiumPath;
}

export function isPortFree(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const server = createServer()
      .once('error', () => resolve(false))
      .listen(port, LOOPBACK_HOST, () => server.close(() => resolve(true)));
  });
}

export async function assertPortsFree(
  portsByName: Record<string, number>,
): Promise<void> {
  for (const [name, port] of Object.entries(portsByName)) {
    if (!(await isPortFree(port))) {
      throw new ScriptError(
        `Port ${port} (${name}) is in use. Stop the process that holds it, or set COUNTALONG_PORT_OFFSET to shift every port.`,
      );
    }
  }
}
