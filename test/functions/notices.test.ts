import {
  CLAIM_DURATION_MS,
  MAX_SEND_ATTEMPTS,
  UPDATE_INTERVAL_MS,
} from '../../functions/src/notifications/noticeClaims';
import {processDueEvents} from '../../functions/src/notifications/processDueEvents';
import type {PushMessage} from '../../lib/Domain/documents';
import {HOUR_MS} from '../../lib/Domain/durations';
import {
  addMember,
  applyDeltas,
  createCountdown,
  createDaysSinceCounter,
  createUpDownCounter,
} from '../support/counterBuilders';
import {
  HostedServer,
  type HostedClient,
  type HostedDevice,
} from '../support/hostedServer';
import {
  createSharedCounter,
  type SharedCounter,
} from '../support/sharedCounter';

let server: HostedServer;
let shared: SharedCounter;
let counterId: string;
let sentMessages: PushMessage[];

beforeEach(() => {
  server = new HostedServer();
  server.nowMs = Date.parse('2027-01-20T12:00Z');
  sentMessages = [];
  server.dependencies.pushSender = {
    async sendMessages(deliveries) {
      sentMessages.push(...deliveries.map(({message}) => message));
    },
  };
});

function takeSentMessages(): string[] {
  const members = [shared.owner, shared.editor, shared.viewer];
  return sentMessages
    .splice(0)
    .map(({deviceId, content}) => {
      const member = members.find(device => device.deviceId === deviceId);
      return `${member?.displayName ?? 'newcomer'} ${content.kind}`;
    })
    .sort();
}

/** Runs the job, at `isoTime` if given. Returns `<recipient> <kind>` per message. */
async function runJob(isoTime?: string): Promise<string[]> {
  server.nowMs = isoTime ? Date.parse(isoTime) : server.nowMs;
  await processDueEvents(server.dependencies);
  return takeSentMessages();
}

function listForAll(kind: string): string[] {
  return ['Eli', 'Olga', 'Vic'].map(name => `${name} ${kind}`);
}

/** Shares a counter among Olga (owner), Eli and Vic, and lets the join notices pass. */
async function arrangeCounter(
  createCounter?: (owner: HostedClient) => Promise<string>,
) {
  shared = await createSharedCounter(server, createCounter);
  counterId = shared.counterId;
  await runJob();
  server.nowMs += UPDATE_INTERVAL_MS;
}

function disableSetting({deviceId}: HostedDevice, kind: string) {
  return server.firestore
    .doc(`devices/${deviceId}`)
    .update(`notificationSettings.${kind}`, false);
}

describe('updates', () => {
  const sendTap = (member: HostedClient) => applyDeltas(member, counterId, [1]);

  beforeEach(() => arrangeCounter());

  test('reach every member but the actor, once', async () => {
    await sendTap(shared.editor);

    expect(await runJob()).toEqual(['Olga value_changed', 'Vic value_changed']);
    server.nowMs += HOUR_MS;
    expect(await runJob()).toEqual([]);
  });

  test('are not sent by the tap itself', async () => {
    await sendTap(shared.editor);

    expect(sentMessages).toEqual([]);
  });

  test('wait five minutes after the previous one, then carry the latest value', async () => {
    await sendTap(shared.editor);
    await runJob();
    await sendTap(shared.editor);
    await sendTap(shared.editor);

    server.nowMs += UPDATE_INTERVAL_MS - 1;
    expect(await runJob()).toEqual([]);
    server.nowMs += 1;
    await processDueEvents(server.dependencies);

    const content = {kind: 'value_changed', value: 3};
    expect(sentMessages).toMatchObject([{content}, {content}]);
  });

  test('of different kinds follow each other five minutes apart', async () => {
    await sendTap(shared.editor);
    server.nowMs += 1;
    await addMember(shared.owner, counterId, await server.createDevice());

    expect(await runJob()).toEqual(listForAll('member_joined'));
    server.nowMs += UPDATE_INTERVAL_MS;
    expect(await runJob()).toEqual(['Olga value_changed', 'Vic value_changed']);
  });

  test('skip a member who muted the counter', async () => {
    await shared.viewer.callFunction('updateMembership', {
      counterId,
      isMuted: true,
    });
    await sendTap(shared.editor);

    expect(await runJob()).toEqual(['Olga value_changed']);
  });

  test('skip a device that turned updates off', async () => {
    await disableSetting(shared.viewer, 'updates');
    await sendTap(shared.editor);

    expect(await runJob()).toEqual(['Olga value_changed']);
  });

  test('skip a member who left before the run', async () => {
    await sendTap(shared.editor);
    await shared.viewer.callFunction('leaveCounter', {counterId});

    expect(await runJob()).toEqual(['Olga value_changed']);
  });

  test('are sent once by overlapping runs', async () => {
    await sendTap(shared.editor);

    await Promise.all(
      [1, 2, 3].map(() => processDueEvents(server.dependencies)),
    );

    expect(takeSentMessages()).toEqual([
      'Olga value_changed',
      'Vic value_changed',
    ]);
  });

  test("leave nothing due, and no actor's ID, on the counter", async () => {
    await sendTap(shared.editor);
    await runJob();

    expect((await server.readCounter(counterId)).bookkeeping).toMatchObject({
      notices: [],
      dueAt: null,
    });
  });

  test('are sent by a later run after the sender failed', async () => {
    jest
      .spyOn(server.dependencies.pushSender, 'sendMessages')
      .mockRejectedValueOnce(new Error());
    await sendTap(shared.editor);
    await runJob();

    server.nowMs += CLAIM_DURATION_MS;

    expect(await runJob()).toEqual(['Olga value_changed', 'Vic value_changed']);
  });

  test('are dropped after MAX_SEND_ATTEMPTS failures', async () => {
    jest
      .spyOn(server.dependencies.pushSender, 'sendMessages')
      .mockRejectedValue(new Error());
    await sendTap(shared.editor);

    for (let runCount = 0; runCount <= MAX_SEND_ATTEMPTS; runCount++) {
      await runJob();
      server.nowMs += CLAIM_DURATION_MS;
    }

    expect(server.logEntries).toHaveLength(MAX_SEND_ATTEMPTS);
    expect((await server.readCounter(counterId)).bookkeeping.dueAt).toBeNull();
  });
});

describe('a target', () => {
  beforeEach(async () => {
    await arrangeCounter(owner => createUpDownCounter(owner, {target: 10}));
    await Promise.all(
      [shared.owner, shared.editor, shared.viewer].map(member =>
        disableSetting(member, 'updates'),
      ),
    );
  });

  async function reachTargetAndReset(): Promise<void> {
    await applyDeltas(shared.editor, counterId, [10]);
    await runJob();
    await shared.owner.callFunction('resetCounter', {
      counterId,
      opId: 'reset',
      expectedVersion: 1,
    });
  }

  test('notifies all members once, however often the value crosses it', async () => {
    await applyDeltas(shared.editor, counterId, [10]);
    expect(await runJob()).toEqual(listForAll('target_reached'));

    await applyDeltas(shared.editor, counterId, [-5, 5]);
    expect(await runJob()).toEqual([]);
  });

  test('skips a device that turned milestones off', async () => {
    await disableSetting(shared.viewer, 'milestones');
    await applyDeltas(shared.editor, counterId, [10]);

    expect(await runJob()).toEqual([
      'Eli target_reached',
      'Olga target_reached',
    ]);
  });

  test('notifies again after a reset', async () => {
    await reachTargetAndReset();

    await applyDeltas(shared.editor, counterId, [10]);

    expect(await runJob()).toEqual(listForAll('target_reached'));
  });

  test('does not notify when a reset is undone', async () => {
    await reachTargetAndReset();

    await shared.owner.callFunction('undoOperation', {
      counterId,
      opId: 'undo',
      targetOpId: 'reset',
    });

    expect(await runJob()).toEqual([]);
  });
});

describe('a streak reset', () => {
  beforeEach(async () => {
    await arrangeCounter(owner =>
      createDaysSinceCounter(owner, {startAt: '2027-01-01'}),
    );
    await shared.editor.callFunction('resetCounter', {
      counterId,
      opId: 'reset',
      localDate: '2027-01-20',
    });
  });

  test('notifies the other members', async () => {
    expect(await runJob()).toEqual(['Olga streak_reset', 'Vic streak_reset']);
  });

  test('notifies nobody once undone', async () => {
    await shared.editor.callFunction('undoOperation', {
      counterId,
      opId: 'undo',
      targetOpId: 'reset',
    });

    expect(await runJob()).toEqual([]);
  });
});

describe('an event on 31 January at 15:00', () => {
  const REACHED = listForAll('event_reached');

  function arrangeEvent(overrides: Parameters<typeof createCountdown>[1] = {}) {
    return arrangeCounter(owner =>
      createCountdown(owner, {
        targetLocalDateTime: '2027-01-31T15:00',
        ...overrides,
      }),
    );
  }

  test('notifies all members once, when it starts', async () => {
    await arrangeEvent();

    expect(await runJob('2027-01-31T14:59Z')).toEqual([]);
    expect(await runJob('2027-01-31T15:00Z')).toEqual(REACHED);
    expect(await runJob('2027-01-31T16:00Z')).toEqual([]);
  });

  test('notifies at 09:00 in its zone when it lasts all day', async () => {
    await arrangeEvent({isAllDay: true, timeZone: 'America/New_York'});

    expect(await runJob('2027-01-31T13:59Z')).toEqual([]);
    expect(await runJob('2027-01-31T14:00Z')).toEqual(REACHED);
  });

  test('notifies on the dates of its monthly repeats', async () => {
    await arrangeEvent({recurrence: 'monthly'});

    expect(await runJob('2027-01-31T15:00Z')).toEqual(REACHED);
    expect(await runJob('2027-02-28T15:00Z')).toEqual(REACHED);
    expect(await runJob('2027-03-28T15:00Z')).toEqual([]);
    expect(await runJob('2027-03-31T15:00Z')).toEqual(REACHED);
  });

  test('announces a move and then notifies on the new date only', async () => {
    await arrangeEvent();
    await shared.owner.callFunction('updateCounter', {
      counterId,
      targetLocalDateTime: '2027-02-02T15:00',
    });

    expect(await runJob()).toEqual(['Eli date_moved', 'Vic date_moved']);
    expect(await runJob('2027-01-31T15:00Z')).toEqual([]);
    expect(await runJob('2027-02-02T15:00Z')).toEqual(REACHED);
  });

  test('notifies nobody once deleted', async () => {
    await arrangeEvent();
    await shared.owner.callFunction('deleteCounter', {counterId});

    expect(await runJob('2027-01-31T15:00Z')).toEqual([]);
  });
});
