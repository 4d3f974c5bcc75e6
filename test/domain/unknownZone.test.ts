/** No runtime knows Asia/Atlantis, as an old phone does not know a new zone. Its offset is +5:30. */
import {getLocalDateTime} from '../../lib/Domain/calendarDate';
import {buildCalendarFile} from '../../lib/Domain/calendarFile';
import {getCountdownStatus, getOccurrence} from '../../lib/Domain/countdown';
import {describeSchedule} from '../../lib/Helpers/countdownHelper';
import {createLocale} from '../helpers/localeBuilder';
import {createSchedule} from '../support/scheduleBuilders';

const timeZone = 'Asia/Atlantis';
const targetAt = Date.parse('2027-06-12T15:00+05:30');
const schedule = createSchedule({timeZone, targetAt});

test.each(['+05:30', '-03:00', '-00:30', '+00:00', '+14:00'])(
  "an event at offset %s occurs at the server's targetAt",
  offset => {
    const expectedAt = Date.parse(`2027-06-12T15:00${offset}`);

    expect(getOccurrence({...schedule, targetAt: expectedAt}, 0).at).toBe(
      expectedAt,
    );
  },
);

test('a repeat keeps the offset of the first occurrence', () => {
  expect(getOccurrence({...schedule, recurrence: 'monthly'}, 1).at).toBe(
    Date.parse('2027-07-12T15:00+05:30'),
  );
});

test('an all-day event ends at the next midnight in its zone', () => {
  const allDay = createSchedule({
    timeZone,
    isAllDay: true,
    targetLocalDateTime: '2027-06-12T00:00',
    targetAt: Date.parse('2027-06-12T00:00+05:30'),
  });
  const endMs = Date.parse('2027-06-13T00:00+05:30');

  expect(getCountdownStatus(allDay, endMs - 1).phase).toBe('today');
  expect(getCountdownStatus(allDay, endMs).phase).toBe('passed');
});

test("the description gives the event's own time and city", () => {
  expect(
    describeSchedule(schedule, getOccurrence(schedule, 0), createLocale()),
  ).toMatch(/^3:00\sPM in Atlantis/);
});

test('the calendar file names the zone and gives its offset', () => {
  const file = buildCalendarFile({id: 'id', name: 'Launch', schedule}, 0);

  expect(file).toContain(`TZID:${timeZone}`);
  expect(file).toContain('TZOFFSETTO:+0530');
});

test('without targetAt the zone reads as UTC', () => {
  expect(getLocalDateTime(targetAt, timeZone)).toBe('2027-06-12T09:30');
});

test("a known zone's repeat follows its clock change, whatever targetAt implies", () => {
  const monthly = createSchedule({
    recurrence: 'monthly',
    targetAt: Date.parse('2027-06-12T15:00+02:00'),
  });

  expect(getOccurrence(monthly, 6).at).toBe(
    Date.parse('2027-12-12T15:00+01:00'),
  );
});
