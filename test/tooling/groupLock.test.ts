import {setImmediate as waitForEventLoop} from 'node:timers/promises';
import {GroupLock} from '../../dev/firestoreProxy/groupLock';

async function isAcquired(acquisition: Promise<unknown>): Promise<boolean> {
  return Promise.race([acquisition.then(() => true), waitForEventLoop(false)]);
}

test('admits a second holder of the active group ahead of waiters', async () => {
  const lock = new GroupLock<string>();
  await lock.acquire('commit');
  lock.acquire('listen');

  expect(await isAcquired(lock.acquire('commit'))).toBe(true);
});

test('blocks another group while one holder remains', async () => {
  const lock = new GroupLock<string>();
  const release = await lock.acquire('commit');
  await lock.acquire('commit');
  const acquisition = lock.acquire('listen');

  release();

  expect(await isAcquired(acquisition)).toBe(false);
});

test('admits every waiter of another group after the last release', async () => {
  const lock = new GroupLock<string>();
  const release = await lock.acquire('commit');
  const acquisitions = [lock.acquire('listen'), lock.acquire('listen')];

  release();

  expect(await isAcquired(Promise.all(acquisitions))).toBe(true);
});
