import {NEXT_YEAR, saveForm, WEDDING} from '../../support/countdownScreen';
import {
  createCountdown,
  createDaysSinceCounter,
} from '../../support/counterBuilders';
import {pressControl, typeText} from '../../support/counterScreen';
import {renderApp} from '../../support/renderApp';
import {createTestDevice, type TestDevice} from '../../support/testDevice';
import type {PhoneOptions} from '../../support/testPhone';

/** Opens the Calendar tab on 7 June of NEXT_YEAR. */
async function renderCalendar(device: TestDevice, options?: PhoneOptions) {
  const phone = await renderApp({
    device,
    nowMs: Date.parse(`${NEXT_YEAR}-06-07T10:00:00Z`),
    ...options,
  });
  await pressControl(phone, 'Calendar', 'tab');
  await phone.screen.findByText(`June ${NEXT_YEAR}`);
  return phone;
}

/** A wedding on 12 June, and a streak's anniversary on 20 June. */
async function renderFilledCalendar() {
  const device = await createTestDevice();
  await createCountdown(device, WEDDING);
  await createDaysSinceCounter(device, {startAt: `${NEXT_YEAR - 3}-06-20`});
  const phone = await renderCalendar(device);
  await phone.screen.findByLabelText(/June 12, \d+, 1 event$/);
  await phone.screen.findByLabelText(/June 20, \d+, 1 event$/);
  return phone;
}

test("lists the month's events and anniversaries", async () => {
  const {screen} = await renderFilledCalendar();

  expect(await screen.findByLabelText(/^Wedding, 5 days, /)).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^No sugar, 3 years, .*Anniversary$/),
  ).toBeOnTheScreen();
});

test('lists only the pressed day', async () => {
  const phone = await renderFilledCalendar();

  await pressControl(phone, /June 20, /);

  await phone.screen.findByRole('tab', {name: 'Day', selected: true});
  expect(phone.screen.getByText('No sugar')).toBeOnTheScreen();
  expect(phone.screen.queryByText('Wedding')).toBeNull();
});

test('opens the counter of a row', async () => {
  const phone = await renderFilledCalendar();

  await pressControl(phone, /^Wedding, /);

  expect(await phone.screen.findByLabelText('5 days to go')).toBeOnTheScreen();
});

test('shows an empty month, and returns with Today', async () => {
  const phone = await renderFilledCalendar();

  await pressControl(phone, 'Next month');
  await phone.screen.findByLabelText(/July 31, /);
  expect(phone.screen.getByText('Nothing this month')).toBeOnTheScreen();
  await pressControl(phone, 'Today');

  expect(
    await phone.screen.findByLabelText(/June 7, \d+, today, selected$/),
  ).toBeOnTheScreen();
});

test('creates a countdown on the selected day', async () => {
  const phone = await renderCalendar(await createTestDevice());
  await pressControl(phone, /June 25, /);
  await phone.screen.findByText('Nothing on this day');

  await pressControl(phone, 'Add a countdown');
  await typeText(phone, 'Name', 'Concert');

  expect(await saveForm(phone)).toMatchObject({
    type: 'countdown',
    targetLocalDateTime: `${NEXT_YEAR}-06-25T12:00`,
  });
});

test.each([
  [0, 'SMTWTFS'],
  [1, 'MTWTFSS'],
])(
  'orders the weekdays from firstWeekday %d',
  async (firstWeekday, expected) => {
    const {screen} = await renderCalendar(await createTestDevice(), {
      locale: {firstWeekday},
    });

    const initials = screen.getAllByText(/^[MTWFS]$/, {
      includeHiddenElements: true,
    });

    expect(initials.map(({children}) => children[0]).join('')).toBe(expected);
  },
);
