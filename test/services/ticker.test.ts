import {MINUTE_MS, SECOND_MS} from '../../lib/Domain/durations';
import {createTicker} from '../../lib/Services/ticker';

function createRunningTicker() {
  jest.useFakeTimers({now: Date.parse('2027-06-12T15:00:30Z')});
  const ticker = createTicker(Date.now);
  ticker.setRunning(true);
  return ticker;
}

afterEach(() => jest.useRealTimers());

test('ticks on the minute when no listener needs seconds', () => {
  const tickTimes: string[] = [];
  createRunningTicker().subscribe(MINUTE_MS, () =>
    tickTimes.push(new Date().toISOString().slice(11, 19)),
  );

  jest.advanceTimersByTime(2 * MINUTE_MS);

  expect(tickTimes).toEqual(['15:01:00', '15:02:00']);
});

test('uses one timer for all listeners', () => {
  const ticker = createRunningTicker();

  [MINUTE_MS, SECOND_MS, SECOND_MS].forEach(intervalMs =>
    ticker.subscribe(intervalMs, jest.fn()),
  );

  expect(jest.getTimerCount()).toBe(1);
});

test('holds no timer in the background', () => {
  const ticker = createRunningTicker();
  ticker.subscribe(SECOND_MS, jest.fn());

  ticker.setRunning(false);

  expect(jest.getTimerCount()).toBe(0);
});
