import {getMonthRange, listCalendarItems} from '../../lib/Domain/calendarItems';
import type {Schedule} from '../../lib/Domain/countdown';
import type {CounterInfo} from '../../lib/Domain/counter';
import {createSchedule} from '../support/scheduleBuilders';

function createEvent(overrides: Partial<Schedule>, id = 'event') {
  return {id, type: 'countdown', ...createSchedule(overrides)} as CounterInfo;
}

function createStreak(startAt: string, milestones: number[]) {
  return {id: 'streak', type: 'days_since', startAt, milestones} as CounterInfo;
}

function listDates(counter: CounterInfo, month: string, timeZone = 'UTC') {
  return listCalendarItems(
    [counter],
    getMonthRange(`${month}-15`),
    timeZone,
  ).map(({date}) => date);
}

describe('listCalendarItems', () => {
  const firstOfJuly = {targetLocalDateTime: '2027-07-01T00:00'};

  test("places a timed event on the viewer's date", () => {
    const event = createEvent(firstOfJuly);

    expect(listDates(event, '2027-06', 'America/Denver')).toEqual([
      '2027-06-30',
    ]);
    expect(listDates(event, '2027-07', 'America/Denver')).toEqual([]);
  });

  test('places an all-day event on its own date', () => {
    const event = createEvent({...firstOfJuly, isAllDay: true});

    expect(listDates(event, '2027-06', 'America/Denver')).toEqual([]);
    expect(listDates(event, '2027-07', 'America/Denver')).toEqual([
      '2027-07-01',
    ]);
  });

  test('lists every repeat in the month, and none before the first', () => {
    expect(listDates(createEvent({recurrence: 'weekly'}), '2027-06')).toEqual([
      '2027-06-12',
      '2027-06-19',
      '2027-06-26',
    ]);
  });

  test('lists a repeat of the 31st on the last day of February', () => {
    const event = createEvent({
      targetLocalDateTime: '2027-01-31T09:00',
      recurrence: 'monthly',
    });

    expect(listDates(event, '2028-02')).toEqual(['2028-02-29']);
  });

  test('lists milestones, and an anniversary that is also a milestone once', () => {
    expect(
      listDates(createStreak('2026-06-10', [360, 365]), '2027-06'),
    ).toEqual(['2027-06-05', '2027-06-10']);
  });

  test('lists nothing before a streak began', () => {
    expect(listDates(createStreak('2026-06-10', [7]), '2025-06')).toEqual([]);
  });

  test('orders by date, with untimed items first', () => {
    const counters = [
      createEvent({targetLocalDateTime: '2027-06-13T08:00'}, 'next day'),
      createEvent({targetLocalDateTime: '2027-06-12T20:00'}, 'evening'),
      createEvent({targetLocalDateTime: '2027-06-12T09:00'}, 'morning'),
      createStreak('2027-06-05', [7]),
    ];

    const items = listCalendarItems(
      counters,
      getMonthRange('2027-06-01'),
      'UTC',
    );

    expect(items.map(({counter}) => counter.id)).toEqual([
      'streak',
      'morning',
      'evening',
      'next day',
    ]);
  });
});
