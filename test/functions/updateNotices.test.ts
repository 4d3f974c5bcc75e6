import {
  CLAIM_DURATION_MS,
  MAX_SEND_ATTEMPTS,
  UPDATE_INTERVAL_MS,
} from '../../functions/src/notifications/noticeClaims';
import {processDueEvents} from '../../functions/src/notifications/processDueEvents';
import {HOUR_MS} from '../../lib/Domain/durations';
import {
  addMember,
  applyDeltas,
  createDaysSinceCounter,
} from '../support/counterBuilders';
import type {HostedClient} from '../support/hostedServer';
import {
  createNoticeScenario,
  listForAll,
  type NoticeScenario,
} from '../support/noticeScenario';

let scenario: NoticeScenario;

describe('updates', () => {
  const sendTap = (member: HostedClient) =>
    applyDeltas(member, scenario.counterId, [1]);

  beforeEach(async () => {
    scenario = await createNoticeScenario();
  });

  test('reach every member but the actor, once', async () => {
    await sendTap(scenario.editor);

    expect(await scenario.runJob()).toEqual([
      'Olga value_changed',
      'Vic value_changed',
    ]);
    scenario.server.nowMs += HOUR_MS;
    expect(await scenario.runJob()).toEqual([]);
  });

  test('are not sent by the tap itself', async () => {
    await sendTap(scenario.editor);

    expect(scenario.sentMessages).toEqual([]);
  });

  test('wait five minutes after the previous one, then carry the latest value', async () => {
    await sendTap(scenario.editor);
    await scenario.runJob();
    await sendTap(scenario.editor);
    await sendTap(scenario.editor);

    scenario.server.nowMs += UPDATE_INTERVAL_MS - 1;
    expect(await scenario.runJob()).toEqual([]);
    scenario.server.nowMs += 1;
    await processDueEvents(scenario.server.dependencies);

    const content = {kind: 'value_changed', value: 3};
    expect(scenario.sentMessages).toMatchObject([{content}, {content}]);
  });

  test('of different kinds follow each other five minutes apart', async () => {
    await sendTap(scenario.editor);
    scenario.server.nowMs += 1;
    await addMember(
      scenario.owner,
      scenario.counterId,
      await scenario.server.createDevice(),
    );

    expect(await scenario.runJob()).toEqual(listForAll('member_joined'));
    scenario.server.nowMs += UPDATE_INTERVAL_MS;
    expect(await scenario.runJob()).toEqual([
      'Olga value_changed',
      'Vic value_changed',
    ]);
  });

  test('skip a member who muted the counter', async () => {
    await scenario.viewer.callFunction('updateMembership', {
      counterId: scenario.counterId,
      isMuted: true,
    });
    await sendTap(scenario.editor);

    expect(await scenario.runJob()).toEqual(['Olga value_changed']);
  });

  test('skip a device that turned updates off', async () => {
    await scenario.disableSetting(scenario.viewer, 'updates');
    await sendTap(scenario.editor);

    expect(await scenario.runJob()).toEqual(['Olga value_changed']);
  });

  test('skip a member who left before the run', async () => {
    await sendTap(scenario.editor);
    await scenario.viewer.callFunction('leaveCounter', {
      counterId: scenario.counterId,
    });

    expect(await scenario.runJob()).toEqual(['Olga value_changed']);
  });

  test('are sent once by overlapping runs', async () => {
    await sendTap(scenario.editor);

    await Promise.all(
      [1, 2, 3].map(() => processDueEvents(scenario.server.dependencies)),
    );

    expect(scenario.takeSentMessages()).toEqual([
      'Olga value_changed',
      'Vic value_changed',
    ]);
  });

  test("leave nothing due, and no actor's ID, on the counter", async () => {
    await sendTap(scenario.editor);
    await scenario.runJob();

    expect(
      (await scenario.server.readCounter(scenario.counterId)).bookkeeping,
    ).toMatchObject({
      notices: [],
      dueAt: null,
    });
  });

  test('are sent by a later run after the sender failed', async () => {
    jest
      .spyOn(scenario.server.dependencies.pushSender, 'sendMessages')
      .mockRejectedValueOnce(new Error());
    await sendTap(scenario.editor);
    await scenario.runJob();

    scenario.server.nowMs += CLAIM_DURATION_MS;

    expect(await scenario.runJob()).toEqual([
      'Olga value_changed',
      'Vic value_changed',
    ]);
  });

  test('are dropped after MAX_SEND_ATTEMPTS failures', async () => {
    jest
      .spyOn(scenario.server.dependencies.pushSender, 'sendMessages')
      .mockRejectedValue(new Error());
    await sendTap(scenario.editor);

    for (let runCount = 0; runCount <= MAX_SEND_ATTEMPTS; runCount++) {
      await scenario.runJob();
      scenario.server.nowMs += CLAIM_DURATION_MS;
    }

    expect(scenario.server.logEntries).toHaveLength(MAX_SEND_ATTEMPTS);
    expect(
      (await scenario.server.readCounter(scenario.counterId)).bookkeeping.dueAt,
    ).toBeNull();
  });
});

describe('a streak reset', () => {
  beforeEach(async () => {
    scenario = await createNoticeScenario(owner =>
      createDaysSinceCounter(owner, {startAt: '2027-01-01'}),
    );
    await scenario.editor.callFunction('resetCounter', {
      counterId: scenario.counterId,
      opId: 'reset',
      localDate: '2027-01-20',
    });
  });

  test('notifies the other members', async () => {
    expect(await scenario.runJob()).toEqual([
      'Olga streak_reset',
      'Vic streak_reset',
    ]);
  });

  test('notifies nobody once undone', async () => {
    await scenario.editor.callFunction('undoOperation', {
      counterId: scenario.counterId,
      opId: 'undo',
      targetOpId: 'reset',
    });

    expect(await scenario.runJob()).toEqual([]);
  });
});
