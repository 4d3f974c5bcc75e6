import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import {LOOPBACK_HOST} from '../../dev/addresses';
import {
  assertEmulatorPrerequisites,
  assertPortsFree,
  getChromiumPath,
} from '../../dev/processes/prerequisites';
import {addTestCleanup} from '../support/cleanup';

afterEach(() => jest.restoreAllMocks());

test('names a busy port and its server', async () => {
  const server = createServer().listen(0, LOOPBACK_HOST);
  addTestCleanup(() => void server.close());
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;

  await expect(assertPortsFree({firestore: port})).rejects.toThrow(
    `Port ${port} (firestore) is in use.`,
  );
});

test('names a missing Firebase CLI', () => {
  jest.replaceProperty(process, 'env', {PATH: ''});

  expect(assertEmulatorPrerequisites).toThrow(
    'The Firebase CLI is not on PATH.',
  );
});

test('names a CHROMIUM_PATH that does not exist', () => {
  jest.replaceProperty(process, 'env', {CHROMIUM_PATH: '/missing/chromium'});

  expect(getChromiumPath).toThrow('set CHROMIUM_PATH');
});
