/** An error whose one-line message tells the developer what to fix. */
export class ScriptError extends Error {}

type Cleanup = () => Promise<unknown> | void;

const cleanups: Cleanup[] = [];
let exitPromise: Promise<never> | undefined;

/** Registers `cleanup` to run when the script ends for any reason, newest first. */
export function addCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

async function runCleanups(): Promise<void> {
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    await Promise.resolve().then(cleanup).catch(console.error);
  }
}

function exitScript(exitCode: number): void {
  exitPromise ??= runCleanups().then(() => process.exit(exitCode));
}

export function failScript(error: unknown): void {
  if (!exitPromise) {
    console.error(error instanceof ScriptError ? error.message : error);
    exitScript(1);
  }
}

/** Keeps a server script alive until Ctrl-C. */
export function waitForInterrupt(): Promise<never> {
  return new Promise(() => {});
}

/** Runs `main`, then the cleanups, and exits with the code that `main` returns. */
export function runScript(main: () => Promise<number | void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exitScript(130));
  }
  process.on('uncaughtException', failScript);
  main().then(exitCode => exitScript(exitCode ?? 0), failScript);
}
