import {getFunctions} from 'firebase/functions';
import {emulatorUrls} from '../../dev/environment';
import {createCallFunction} from '../../lib/Apis/callableApi';
import {requestSchemas} from '../../lib/Domain/callables';
import {createTestClient} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';

test('the emulator discovers every callable of the contract', async () => {
  const {host, ports} = emulatorUrls;
  const response = await fetch(`http://${host}:${ports.functions}/backends`);
  const {backends} = (await response.json()) as {
    backends: {functionTriggers: {name: string}[]}[];
  };

  const names = backends.flatMap(backend =>
    backend.functionTriggers.map(trigger => trigger.name),
  );

  expect(names).toEqual(expect.arrayContaining(Object.keys(requestSchemas)));
});

test('a callable answers at its own URL, without the router', async () => {
  const functions = getFunctions(
    createTestClient().auth.app,
    emulatorUrls.functionsOrigin,
  );

  // The first call starts a worker, which can exceed the callable timeout.
  const response = await waitUntil(() =>
    createCallFunction(functions)('getServerTime', {}),
  );

  expect(response).toEqual({nowMs: expect.any(Number)});
});
