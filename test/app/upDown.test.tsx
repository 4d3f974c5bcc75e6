import {fireEvent} from '@testing-library/react-native';
import {readActivity} from '../support/admin';
import {
  addMember,
  applyDeltas,
  createUpDownCounter,
} from '../support/counterBuilders';
import {
  pressControl,
  renderCounter,
  renderUpDownCounter,
  typeText,
  waitForDisplayedValue,
  waitForServerValue,
} from '../support/counterScreen';
import {renderApp} from '../support/renderApp';
import {createTestDevice} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';

test('acceptance check 2: three taps with step 2 give 6 and three entries', async () => {
  const phone = await renderApp({device: await createTestDevice()});
  await pressControl(phone, 'Create');
  await typeText(phone, 'Name', 'Laps');
  await typeText(phone, 'Step', '2');
  await pressControl(phone, 'Save');

  for (let index = 0; index < 3; index += 1) {
    await pressControl(phone, 'Add 2');
  }

  await waitForDisplayedValue(phone, '6');
  await waitUntil(() =>
    expect(phone.screen.getAllByText('You added 2')).toHaveLength(3),
  );
});

test('acceptance check 3: a tap past max stops at max and shows "Limit reached"', async () => {
  const {phone, counterId} = await renderUpDownCounter({
    startValue: 9,
    max: 10,
    step: 2,
  });

  await pressControl(phone, 'Add 2');

  expect(await phone.screen.findByText('Limit reached')).toBeOnTheScreen();
  await waitForDisplayedValue(phone, '10');
  await waitForServerValue(counterId, 10);
});

test('acceptance check 4: a tap on one phone reaches the other', async () => {
  const {phone: otherPhone, owner, counterId} = await renderUpDownCounter();
  const member = await createTestDevice({displayName: 'Ana'});
  await addMember(owner, counterId, member);
  const phone = await renderCounter(member, counterId);

  await pressControl(phone, 'Add 1');

  await waitForDisplayedValue(otherPhone, '1');
  await otherPhone.screen.findByText('Ana added 1');
});

test('acceptance check 5: + and − are disabled for a viewer', async () => {
  const [owner, viewer] = [await createTestDevice(), await createTestDevice()];
  const counterId = await createUpDownCounter(owner);
  await addMember(owner, counterId, viewer, 'viewer');

  const {screen} = await renderCounter(viewer, counterId);

  expect(screen.getByRole('button', {name: 'Add 1'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Take away 1'})).toBeDisabled();
  expect(screen.queryByRole('button', {name: 'Set value'})).toBeNull();
});

test('acceptance check 7: five offline taps are applied once each after reconnecting', async () => {
  const {phone, counterId} = await renderUpDownCounter({step: 3});
  phone.goOffline();
  for (let index = 0; index < 5; index += 1) {
    await pressControl(phone, 'Add 3');
  }
  await phone.screen.findByText('5 unsent changes');

  phone.goOnline();

  await waitForServerValue(counterId, 15);
  await waitUntil(() => phone.screen.queryByText(/unsent/) === null);
  const entries = await readActivity(counterId);
  expect(entries.map(({newValue}) => newValue)).toEqual([0, 3, 6, 9, 12, 15]);
});

test('− subtracts the step', async () => {
  const {phone, counterId} = await renderUpDownCounter({step: 5});

  await pressControl(phone, 'Take away 5');

  await waitForDisplayedValue(phone, '−5');
  await waitForServerValue(counterId, -5);
});

describe('holding +', () => {
  test('repeats until the value reaches max', async () => {
    const {phone, counterId} = await renderUpDownCounter({max: 4});

    fireEvent(phone.screen.getByRole('button', {name: 'Add 1'}), 'longPress');

    expect(await phone.screen.findByText('Limit reached')).toBeOnTheScreen();
    await waitForServerValue(counterId, 4);
  });

  test('stops on release', async () => {
    const {phone} = await renderUpDownCounter();
    const button = phone.screen.getByRole('button', {name: 'Add 1'});
    jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate', 'Date']});

    fireEvent(button, 'longPress');
    fireEvent(button, 'pressOut');
    jest.advanceTimersByTime(1000);

    jest.useRealTimers();
    expect(
      phone.haptics.playedKinds.filter(kind => kind === 'increment'),
    ).toHaveLength(1);
  });
});

describe('custom amount', () => {
  test.each([
    ['Add', 1300],
    ['Take away', -1100],
  ])('"%s" applies the typed amount', async (label, expectedValue) => {
    const {phone, counterId} = await renderUpDownCounter({startValue: 100});
    await pressControl(phone, 'Amount');
    await typeText(phone, 'How many', '1,200');

    await pressControl(phone, label);

    await waitForServerValue(counterId, expectedValue);
  });

  test('refuses 0', async () => {
    const {phone} = await renderUpDownCounter();
    await pressControl(phone, 'Amount');
    await typeText(phone, 'How many', '0');

    await pressControl(phone, 'Add');

    expect(
      await phone.screen.findByText('Must be 1 or more'),
    ).toBeOnTheScreen();
  });
});

describe('target', () => {
  test('shows the distance and the progress', async () => {
    const {phone, owner, counterId} = await renderUpDownCounter({target: 200});

    await applyDeltas(owner, counterId, [148]);

    expect(
      await phone.screen.findByText('of 200 · 52 to go'),
    ).toBeOnTheScreen();
    expect(
      phone.screen.getByLabelText('Progress to the target'),
    ).toHaveAccessibilityValue({now: 74});
  });

  test('plays confetti when it is reached', async () => {
    const {phone} = await renderUpDownCounter({target: 1});

    await pressControl(phone, 'Add 1');

    expect(
      await phone.screen.findByText('Target of 1 reached'),
    ).toBeOnTheScreen();
    await phone.screen.findByTestId('confetti', {includeHiddenElements: true});
  });

  test('is celebrated again after a reset', async () => {
    const {phone} = await renderUpDownCounter({target: 1});
    const countCelebrations = () =>
      phone.haptics.playedKinds.filter(kind => kind === 'success').length;
    await pressControl(phone, 'Add 1');
    await waitUntil(() => countCelebrations() === 1);
    await pressControl(phone, 'Reset');
    await waitForDisplayedValue(phone, '0');

    await pressControl(phone, 'Add 1');

    await waitUntil(() => expect(countCelebrations()).toBe(2));
  });
});

test('a screen reader adjusts the counter and reads its value', async () => {
  const {phone} = await renderUpDownCounter({startValue: 999});
  const getSlider = () =>
    phone.screen.getByRole('adjustable', {name: 'Push-ups'});

  fireEvent(getSlider(), 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });

  await waitUntil(() =>
    expect(getSlider()).toHaveAccessibilityValue({text: '1,000'}),
  );
});

describe('Clicker', () => {
  test('counts in both directions with distinct haptics', async () => {
    const {phone, counterId} = await renderUpDownCounter();
    await pressControl(phone, 'Clicker');
    await phone.screen.findByTestId('clicker');

    await pressControl(phone, 'Add 1');
    await pressControl(phone, 'Add 1');
    await pressControl(phone, 'Take away 1');

    expect(phone.haptics.playedKinds.slice(-2)).toEqual([
      'increment',
      'decrement',
    ]);
    await waitUntil(async () => (await readActivity(counterId)).length === 4);
    await waitForDisplayedValue(phone, '1');
  });

  test('says when the phone is offline', async () => {
    const {phone} = await renderUpDownCounter();
    await pressControl(phone, 'Clicker');

    phone.goOffline();

    expect(await phone.screen.findByText('Offline')).toBeOnTheScreen();
  });

  test('keeps the screen awake until it closes', async () => {
    const {phone} = await renderUpDownCounter();
    await pressControl(phone, 'Clicker');
    await waitUntil(() => phone.keepAwake.isEnabled);

    await pressControl(phone, 'Close');

    await waitUntil(() => expect(phone.keepAwake.isEnabled).toBe(false));
  });
});
