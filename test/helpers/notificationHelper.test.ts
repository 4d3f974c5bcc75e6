import {getTargetInstant} from '../../lib/Domain/countdown';
import type {CountdownInfo} from '../../lib/Domain/counter';
import {composeNotification} from '../../lib/Helpers/notificationHelper';
import {createSchedule} from '../support/scheduleBuilders';
import {createLocale} from './localeBuilder';

type Content = Parameters<typeof composeNotification>[0]['content'];

/** 03:00 on 12 June for the viewer in Honolulu. */
const TIMED = createSchedule();
const ALL_DAY = createSchedule({
  targetLocalDateTime: '2027-06-12T00:00',
  isAllDay: true,
});
const occurrenceAt = getTargetInstant(TIMED);

function composeForViewer(content: Content, schedule = TIMED) {
  const counter = {
    id: 'event',
    type: 'countdown',
    name: 'Wedding',
    ...schedule,
  } as CountdownInfo;
  return composeNotification(
    {id: 'notification', counter, content, at: Date.parse('2027-06-09T20:00Z')},
    createLocale({timeZone: 'Pacific/Honolulu', uses24HourClock: true}),
    false,
  );
}

test.each<[Content, string]>([
  [{kind: 'event_reached', occurrenceAt}, "It's here! Sat, Jun 12, 03:00"],
  [
    {kind: 'before_event', occurrenceAt, offsetMinutes: 1440},
    '1 day to go · Sat, Jun 12, 03:00',
  ],
  [{kind: 'daily'}, '3 sleeps to go · Sat, Jun 12, 03:00'],
  [{kind: 'date_moved'}, 'Moved to Sat, Jun 12, 03:00'],
])(
  "states the event's date and time in the viewer's zone for %j",
  (content, expectedBody) => {
    expect(composeForViewer(content).body).toBe(expectedBody);
  },
);

test("keeps an all-day event's date for a viewer in another zone", () => {
  const content: Content = {
    kind: 'event_reached',
    occurrenceAt: getTargetInstant(ALL_DAY),
  };

  expect(composeForViewer(content, ALL_DAY).body).toBe(
    "It's here! Sat, Jun 12",
  );
});

test.each<[Content, string]>([
  [{kind: 'event_reached', occurrenceAt}, 'milestones'],
  [{kind: 'target_reached', target: 10}, 'milestones'],
  [{kind: 'daily'}, 'reminders'],
  [{kind: 'date_moved'}, 'updates'],
  [{kind: 'streak_reset'}, 'updates'],
  [{kind: 'member_joined'}, 'updates'],
])('assigns %j to the %s switch', (content, expectedKind) => {
  expect(composeForViewer(content).kind).toBe(expectedKind);
});
