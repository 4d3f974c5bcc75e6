import {BackHandler} from 'react-native';
import {readDocuments} from '../../support/admin';
import {
  NEXT_YEAR,
  pickValue,
  readOwnedCounters,
  renderNewCounterForm,
  saveForm,
} from '../../support/countdownScreen';
import {getRelativeDate} from '../../support/counterBuilders';
import {pressControl, typeText} from '../../support/counterScreen';
import type {PhoneOptions} from '../../support/testPhone';
import {waitUntil} from '../../support/waitUntil';

async function renderNamedForm(typeLabel: string, options?: PhoneOptions) {
  const {phone} = await renderNewCounterForm(options);
  await pressControl(phone, typeLabel, 'radio');
  await typeText(phone, 'Name', 'Lisbon');
  return phone;
}

describe('a new countdown', () => {
  test("needs only a name and a date, and takes the phone's zone", async () => {
    const phone = await renderNamedForm('Countdown', {
      locale: {timeZone: 'Asia/Tokyo'},
    });
    await pickValue(phone, /^Date, /, `${NEXT_YEAR}-06-12`);

    expect(await saveForm(phone)).toMatchObject({
      type: 'countdown',
      name: 'Lisbon',
      targetLocalDateTime: `${NEXT_YEAR}-06-12T12:00`,
      timeZone: 'Asia/Tokyo',
    });
  });

  test('stores the picked time, zone and repeat', async () => {
    const phone = await renderNamedForm('Countdown');
    await pickValue(phone, /^Date, /, `${NEXT_YEAR}-06-12`);
    await pickValue(phone, /^Time, /, '15:00');
    await pressControl(phone, /^Time zone, /);
    await typeText(phone, 'Search by city or country', 'milan');
    await pressControl(phone, /^Milan, /, 'radio');
    await pressControl(phone, /^Repeat, /);
    await pressControl(phone, /^Every year, /, 'radio');

    expect(await saveForm(phone)).toMatchObject({
      targetAt: Date.parse(`${NEXT_YEAR}-06-12T13:00:00Z`),
      timeZone: 'Europe/Rome',
      recurrence: 'yearly',
    });
  });

  test('can last all of today', async () => {
    const today = `${NEXT_YEAR}-06-12`;
    const phone = await renderNamedForm('Countdown', {
      nowMs: Date.parse(`${today}T18:00:00Z`),
    });
    await pickValue(phone, /^Date, /, today);
    await pressControl(phone, 'All day', 'switch');

    expect(await saveForm(phone)).toMatchObject({
      targetLocalDateTime: `${today}T00:00`,
      isAllDay: true,
    });
  });

  test('refuses a past date beside the field', async () => {
    const phone = await renderNamedForm('Countdown');
    await pickValue(phone, /^Date, /, getRelativeDate({days: -3}));

    await pressControl(phone, 'Save');

    await phone.screen.findByText('Pick a date in the future');
    expect(phone.network.countCalls('createCounter')).toBe(0);
  });

  test('previews the name and remaining time while they are entered', async () => {
    const phone = await renderNamedForm('Countdown', {
      nowMs: Date.parse(`${NEXT_YEAR}-06-02T06:00:00Z`),
    });

    await pickValue(phone, /^Date, /, `${NEXT_YEAR}-06-12`);

    expect(
      await phone.screen.findByLabelText(/^Lisbon, 10 days, 5 hours, /),
    ).toBeOnTheScreen();
  });

  test('stores its reminders', async () => {
    const phone = await renderNamedForm('Countdown');
    await pressControl(phone, /^Remind me, /);
    await pressControl(phone, '1 day before', 'checkbox');
    await pressControl(phone, 'Close');

    const {id} = await saveForm(phone);

    await waitUntil(async () =>
      expect(await readDocuments('reminders', {counterId: id})).toMatchObject([
        {kind: 'before_event', offsetMinutes: 1440},
      ]),
    );
  });
});

describe('a new up/down counter', () => {
  test("reads numbers in the phone's locale", async () => {
    const phone = await renderNamedForm('Up / down', {
      locale: {languageTag: 'de-DE'},
    });
    await typeText(phone, 'Start value', '−5');
    await typeText(phone, 'Maximum', ' 1.500 ');

    expect(await saveForm(phone)).toMatchObject({value: -5, max: 1500});
  });

  test('shows each error on Save and keeps what was typed', async () => {
    const {phone} = await renderNewCounterForm();
    await typeText(phone, 'Target', '744644464643377976767');

    await pressControl(phone, 'Save');

    await phone.screen.findByText("That's too big. Use up to 12 digits");
    expect(phone.screen.getByText('Enter a name')).toBeOnTheScreen();
    expect(
      phone.screen.getByDisplayValue('744644464643377976767'),
    ).toBeOnTheScreen();
  });
});

describe('a new days-since counter', () => {
  test('stores the picked start date and edited milestones', async () => {
    const phone = await renderNamedForm('Days since');
    await pickValue(phone, /^Start date, /, '2020-02-29');
    await pressControl(phone, 'Remove 7 days');
    await typeText(phone, 'New milestone in days', '50');

    expect(await saveForm(phone)).toMatchObject({
      startAt: '2020-02-29',
      milestones: [30, 50, 100, 365],
    });
  });
});

describe('every new counter', () => {
  test('stores its colour, icon and background', async () => {
    const phone = await renderNamedForm('Up / down');
    await pressControl(phone, 'Teal', 'radio');
    await pressControl(phone, /^Icon, /);
    await pressControl(phone, 'Rocket', 'radio');
    await pressControl(phone, /^Background, /);
    await pressControl(phone, 'Stars', 'radio');

    expect(await saveForm(phone)).toMatchObject({
      colour: 'teal',
      icon: 'rocket',
      background: 'stars',
    });
  });

  test('can start from a template', async () => {
    const {phone} = await renderNewCounterForm();
    await pressControl(phone, 'Start from Birthday');
    await phone.screen.findByDisplayValue('Birthday');
    await pickValue(phone, /^Date, /, '1996-02-29');

    expect(await saveForm(phone)).toMatchObject({
      name: 'Birthday',
      targetLocalDateTime: '1996-02-29T00:00',
      isAllDay: true,
      recurrence: 'yearly',
    });
  });

  test('stays in the form while offline, and saves after reconnecting', async () => {
    const phone = await renderNamedForm('Up / down');
    phone.goOffline();
    await phone.screen.findByText(/Connect to save this counter/);
    await pressControl(phone, 'Save');
    await phone.screen.findByText("You're offline. Connect and try again.");

    phone.goOnline();

    expect(await saveForm(phone)).toMatchObject({name: 'Lisbon'});
  });

  test('is created once, with the latest values, after a lost response', async () => {
    const phone = await renderNamedForm('Up / down');
    const restoreResponses = phone.network.dropResponses('createCounter');
    await pressControl(phone, 'Save');
    await phone.screen.findByText(/Can't reach Countalong/);
    restoreResponses();

    await typeText(phone, 'Name', 'Porto');

    expect(await saveForm(phone)).toMatchObject({name: 'Porto'});
  });
});

describe('leaving the form', () => {
  test('asks nothing while it is untouched', async () => {
    const {phone} = await renderNewCounterForm();

    await pressControl(phone, 'Cancel');

    expect(await phone.screen.findByText('No counters yet')).toBeOnTheScreen();
  });

  test('keeps the input after Keep editing', async () => {
    const phone = await renderNamedForm('Up / down');
    await pressControl(phone, 'Cancel');

    await pressControl(phone, 'Keep editing');

    expect(await phone.screen.findByDisplayValue('Lisbon')).toBeOnTheScreen();
  });

  test("asks first on Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const phone = await renderNamedForm('Up / down');

    const [, handleBack] = addListener.mock.lastCall!;
    addListener.mockRestore();
    handleBack({type: 'hardwareBackPress', timeStamp: 0});

    expect(
      await phone.screen.findByText('Discard this counter?'),
    ).toBeOnTheScreen();
  });

  test('stores nothing after Discard', async () => {
    const phone = await renderNamedForm('Up / down');
    await pressControl(phone, 'Cancel');

    await pressControl(phone, 'Discard');

    await phone.screen.findByText('No counters yet');
    expect(await readOwnedCounters(phone)).toEqual([]);
  });
});
