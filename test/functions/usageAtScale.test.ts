import {getPastNoon, insertEntries} from '../support/activityBuilders';
import {createIntegrator} from '../support/apiClient';
import {applyDeltas, createUpDownCounter} from '../support/counterBuilders';
import {countFirestoreUsage} from '../support/firestoreUsage';
import {hostHttpFunction} from '../support/hostedFunctions';
import {HostedServer} from '../support/hostedServer';
import {insertMembers} from '../support/memberBuilders';

test.each([2, 1000])(
  'a tap with %i members makes 4 reads and 2 writes',
  async memberCount => {
    const server = new HostedServer();
    const owner = await server.createDevice({isPro: true});
    const counterId = await createUpDownCounter(owner);
    await insertMembers(server.firestore, counterId, memberCount - 1);

    const usage = await countFirestoreUsage(() =>
      applyDeltas(owner, counterId, [1]),
    );

    expect(usage).toEqual({readCount: 4, writeCount: 2});
  },
);

test.each([20, 300])(
  'an API page of 10 out of %i entries makes 17 reads',
  async entryCount => {
    const {device, sendRequest} = await createIntegrator();
    const counterId = await createUpDownCounter(device);
    await insertEntries(
      counterId,
      device,
      Array(entryCount).fill({at: getPastNoon(1)}),
    );
    const origin = await hostHttpFunction('serveApi');

    const {readCount} = await countFirestoreUsage(() =>
      sendRequest('GET', `/v1/counters/${counterId}/activity?limit=10`, {
        origin,
      }),
    );

    // The key, its rate limit and the caller's access take 6; one entry more detects the last page.
    expect(readCount).toBe(17);
  },
);
