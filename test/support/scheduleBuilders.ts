import type {Schedule} from '../../lib/Domain/countdown';

export function createSchedule(overrides: Partial<Schedule> = {}): Schedule {
  return {
    targetLocalDateTime: '2027-06-12T15:00',
    timeZone: 'Europe/Rome',
    isAllDay: false,
    recurrence: null,
    ...overrides,
  };
}
