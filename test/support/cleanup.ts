type Cleanup = () => Promise<unknown> | void;

const fileCleanups: Cleanup[] = [];
let testCleanups: Cleanup[] | null = null;

/** Runs `cleanup` after the current test, or after the file when called in `beforeAll`. */
export function addTestCleanup(cleanup: Cleanup): void {
  (testCleanups ?? fileCleanups).unshift(cleanup);
}

async function runInOrder(cleanups: Cleanup[]): Promise<void> {
  for (const cleanup of cleanups) {
    await cleanup();
  }
}

export function beginTestScope(): void {
  testCleanups = [];
}

export async function endTestScope(): Promise<void> {
  const cleanups = testCleanups ?? [];
  testCleanups = null;
  await runInOrder(cleanups);
}

export async function endFileScope(): Promise<void> {
  await runInOrder(fileCleanups.splice(0));
}

/** Runs `cleanup` after the file's last test. */
export function addFileCleanup(cleanup: Cleanup): void {
  fileCleanups.push(cleanup);
}
