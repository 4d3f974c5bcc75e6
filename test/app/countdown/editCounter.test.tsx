import {fireEvent} from '@testing-library/react-native';
import {DAY_MS} from '../../../lib/Domain/durations';
import {readDocument} from '../../support/admin';
import {
  backdateEvent,
  NEXT_YEAR,
  openEditForm,
  pickValue,
  renderCountdown,
  saveForm,
  WEDDING,
  WEDDING_MS,
} from '../../support/countdownScreen';
import {
  addMember,
  createCountdown,
  getRelativeDate,
} from '../../support/counterBuilders';
import {
  pressControl,
  renderCounter,
  renderUpDownCounter,
  typeText,
} from '../../support/counterScreen';
import {createGroup} from '../../support/groupBuilders';
import {renderApp} from '../../support/renderApp';
import {createTestDevice} from '../../support/testDevice';
import {waitUntil} from '../../support/waitUntil';

test('clears a bound whose field is emptied', async () => {
  const {phone} = await renderUpDownCounter({step: 5, max: 50});
  await openEditForm(phone);

  fireEvent.changeText(phone.screen.getByLabelText('Maximum'), '');

  expect(await saveForm(phone)).toMatchObject({step: 5, max: null});
});

test('keeps a change that another phone made while the form was open', async () => {
  const {phone, owner, counterId} = await renderUpDownCounter();
  await openEditForm(phone);
  await owner.callFunction('updateCounter', {counterId, step: 7});

  await typeText(phone, 'Name', 'Squats');

  expect(await saveForm(phone)).toMatchObject({name: 'Squats', step: 7});
});

test('moves the counter to the picked group', async () => {
  const {phone, owner, counterId} = await renderUpDownCounter();
  const groupId = await createGroup(owner, 'Gym');
  await openEditForm(phone);
  await pressControl(phone, /^Group, /);
  await pressControl(phone, 'Gym', 'radio');

  await saveForm(phone);

  await waitUntil(async () =>
    expect(
      await readDocument(`memberships/${counterId}_${owner.deviceId}`),
    ).toMatchObject({groupId}),
  );
});

test('renames a passed event', async () => {
  const {phone, counterId} = await renderCountdown();
  await backdateEvent(counterId, getRelativeDate({days: -3}));
  await phone.screen.findByText('Event passed');
  await openEditForm(phone);

  await typeText(phone, 'Name', 'Our day');

  expect(await saveForm(phone)).toMatchObject({name: 'Our day'});
});

test("shows a moved date on another member's open screen and calendar", async () => {
  const nowMs = WEDDING_MS - 5.5 * DAY_MS;
  const [owner, guest] = await Promise.all([
    createTestDevice(),
    createTestDevice(),
  ]);
  const counterId = await createCountdown(owner, WEDDING);
  await addMember(owner, counterId, guest, 'viewer');
  const detailPhone = await renderCounter(guest, counterId, {nowMs});
  const calendarPhone = await renderApp({device: guest, nowMs});
  await pressControl(calendarPhone, 'Calendar', 'tab');
  await calendarPhone.screen.findByLabelText(/June 12, \d+, 1 event$/);
  const ownerPhone = await renderCounter(owner, counterId);

  await openEditForm(ownerPhone);
  await pickValue(ownerPhone, /^Date, /, `${NEXT_YEAR}-06-19`);
  await saveForm(ownerPhone);

  await detailPhone.screen.findByLabelText('12 days to go');
  await calendarPhone.screen.findByLabelText(/June 19, \d+, 1 event$/);
  expect(calendarPhone.screen.queryByLabelText(/June 12, .*event$/)).toBeNull();
});
