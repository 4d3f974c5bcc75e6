import type {Recurrence} from '../../lib/Domain/counter';
import {
  applyDeltas,
  createCountdown,
  createUpDownCounter,
} from '../support/counterBuilders';
import {
  createNoticeScenario,
  listForAll,
  type NoticeScenario,
} from '../support/noticeScenario';

let scenario: NoticeScenario;

describe('a target', () => {
  beforeEach(async () => {
    scenario = await createNoticeScenario(owner =>
      createUpDownCounter(owner, {target: 10}),
    );
    await Promise.all(
      [scenario.owner, scenario.editor, scenario.viewer].map(member =>
        scenario.disableSetting(member, 'updates'),
      ),
    );
  });

  async function reachTargetAndReset(): Promise<void> {
    await applyDeltas(scenario.editor, scenario.counterId, [10]);
    await scenario.runJob();
    await scenario.owner.callFunction('resetCounter', {
      counterId: scenario.counterId,
      opId: 'reset',
      expectedVersion: 1,
    });
  }

  test('notifies all members once, however often the value crosses it', async () => {
    await applyDeltas(scenario.editor, scenario.counterId, [10]);
    expect(await scenario.runJob()).toEqual(listForAll('target_reached'));

    await applyDeltas(scenario.editor, scenario.counterId, [-5, 5]);
    expect(await scenario.runJob()).toEqual([]);
  });

  test('skips a device that turned milestones off', async () => {
    await scenario.disableSetting(scenario.viewer, 'milestones');
    await applyDeltas(scenario.editor, scenario.counterId, [10]);

    expect(await scenario.runJob()).toEqual([
      'Eli target_reached',
      'Olga target_reached',
    ]);
  });

  test('notifies again after a reset', async () => {
    await reachTargetAndReset();

    await applyDeltas(scenario.editor, scenario.counterId, [10]);

    expect(await scenario.runJob()).toEqual(listForAll('target_reached'));
  });

  test('does not notify when a reset is undone', async () => {
    await reachTargetAndReset();

    await scenario.owner.callFunction('undoOperation', {
      counterId: scenario.counterId,
      opId: 'undo',
      targetOpId: 'reset',
    });

    expect(await scenario.runJob()).toEqual([]);
  });
});

describe('an event on 31 January at 15:00', () => {
  const REACHED = listForAll('event_reached');

  async function arrangeEvent(
    overrides: Parameters<typeof createCountdown>[1] = {},
  ) {
    scenario = await createNoticeScenario(owner =>
      createCountdown(owner, {
        targetLocalDateTime: '2027-01-31T15:00',
        ...overrides,
      }),
    );
  }

  function changeRecurrence(recurrence: Recurrence) {
    const {owner, counterId} = scenario;
    return owner.callFunction('updateCounter', {counterId, recurrence});
  }

  test('notifies all members once, when it starts', async () => {
    await arrangeEvent();

    expect(await scenario.runJob('2027-01-31T14:59Z')).toEqual([]);
    expect(await scenario.runJob('2027-01-31T15:00Z')).toEqual(REACHED);
    expect(await scenario.runJob('2027-01-31T16:00Z')).toEqual([]);
  });

  test('notifies at 09:00 in its zone when it lasts all day', async () => {
    await arrangeEvent({isAllDay: true, timeZone: 'America/New_York'});

    expect(await scenario.runJob('2027-01-31T13:59Z')).toEqual([]);
    expect(await scenario.runJob('2027-01-31T14:00Z')).toEqual(REACHED);
  });

  test('notifies on the dates of its monthly repeats', async () => {
    await arrangeEvent({recurrence: 'monthly'});

    expect(await scenario.runJob('2027-01-31T15:00Z')).toEqual(REACHED);
    expect(await scenario.runJob('2027-02-28T15:00Z')).toEqual(REACHED);
    expect(await scenario.runJob('2027-03-28T15:00Z')).toEqual([]);
    expect(await scenario.runJob('2027-03-31T15:00Z')).toEqual(REACHED);
  });

  test('announces a move and then notifies on the new date only', async () => {
    await arrangeEvent();
    await scenario.owner.callFunction('updateCounter', {
      counterId: scenario.counterId,
      targetLocalDateTime: '2027-02-02T15:00',
    });

    expect(await scenario.runJob()).toEqual([
      'Eli date_moved',
      'Vic date_moved',
    ]);
    expect(await scenario.runJob('2027-01-31T15:00Z')).toEqual([]);
    expect(await scenario.runJob('2027-02-02T15:00Z')).toEqual(REACHED);
  });

  test('announces a new repeat that changes the next date', async () => {
    await arrangeEvent({recurrence: 'weekly'});
    await scenario.runJob('2027-01-31T15:00Z');

    await changeRecurrence('monthly');

    expect(await scenario.runJob()).toEqual([
      'Eli date_moved',
      'Vic date_moved',
    ]);
  });

  test('announces no new repeat that keeps the next date', async () => {
    await arrangeEvent();

    await changeRecurrence('monthly');

    expect(await scenario.runJob()).toEqual([]);
  });

  test('notifies nobody once deleted', async () => {
    await arrangeEvent();
    await scenario.owner.callFunction('deleteCounter', {
      counterId: scenario.counterId,
    });

    expect(await scenario.runJob('2027-01-31T15:00Z')).toEqual([]);
  });
});
