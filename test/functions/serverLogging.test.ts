import type {CallableRequest} from 'firebase-functions/https';
import {createCallable} from '../../functions/src/core/callable';
import {HostedServer} from '../support/hostedServer';
import {expectFieldError} from '../support/outcomes';

let server: HostedServer;

beforeEach(() => {
  server = new HostedServer();
});

test('reportCrash logs the error class and frames, and not the caller', async () => {
  const device = await server.createDevice();
  const report = {errorClass: 'TypeError', frames: ['renderRow@1:2048']};

  await device.callFunction('reportCrash', report);

  expect(server.logEntries).toEqual([{event: 'app_crashed', ...report}]);
});

test('reportCrash refuses free text in a frame', async () => {
  const report = {errorClass: 'Error', frames: ['Sam has no counter']};

  await expectFieldError(
    server.createClient().callFunction('reportCrash', report),
    'frames.0',
  );
});

test('the message of an unexpected error reaches neither the log nor the caller', async () => {
  const callable = createCallable(server.dependencies, async () => {
    throw new RangeError('no entity:\n    at invites/secret-token');
  });

  await expect(
    callable.run({data: null} as CallableRequest),
  ).rejects.toMatchObject({code: 'internal', message: 'internal error'});
  expect(server.logEntries).toMatchObject([{errorClass: 'RangeError'}]);
  expect(JSON.stringify(server.logEntries)).not.toContain('secret-token');
});
