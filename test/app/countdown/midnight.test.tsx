import {SECOND_MS} from '../../../lib/Domain/durations';
import {advanceClock} from '../../support/countdownScreen';
import {createDaysSinceCounter} from '../../support/counterBuilders';
import {renderCounter} from '../../support/counterScreen';
import {createTestDevice} from '../../support/testDevice';

test('advances a streak at local midnight while the app stays open', async () => {
  const owner = await createTestDevice();
  const counterId = await createDaysSinceCounter(owner, {
    startAt: '2024-03-19',
  });
  const phone = await renderCounter(owner, counterId, {
    nowMs: Date.parse('2024-03-31T23:00:00+02:00'),
    locale: {timeZone: 'Europe/Berlin'},
  });
  await phone.screen.findByLabelText('No sugar, 12 days');

  advanceClock(phone, Date.parse('2024-04-01T00:00:00+02:00') - 2 * SECOND_MS);

  expect(
    await phone.screen.findByLabelText('No sugar, 13 days'),
  ).toBeOnTheScreen();
});
