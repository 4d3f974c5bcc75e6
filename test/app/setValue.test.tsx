import {readActivity} from '../support/admin';
import {applyDeltas} from '../support/counterBuilders';
import {
  pressControl,
  renderUpDownCounter,
  typeText,
  undoSentOperation,
  waitForDisplayedValue,
  waitForServerValue,
} from '../support/counterScreen';
import type {RenderedPhone} from '../support/renderApp';

async function typeNewValue(phone: RenderedPhone, text: string) {
  await pressControl(phone, 'Set value');
  await typeText(phone, 'New value', text);
}

test('Set value accepts a sign and grouping', async () => {
  const {phone, counterId} = await renderUpDownCounter();
  await typeNewValue(phone, ' −1,500 ');

  await pressControl(phone, 'Set');

  await waitForDisplayedValue(phone, '−1,500');
  await waitForServerValue(counterId, -1500);
});

test.each([
  ['744644464643377976767', "That's too big. Use up to 12 digits"],
  ['201', 'Must be from 0 to 200'],
])('Set value keeps %s and shows a field error', async (text, message) => {
  const {phone} = await renderUpDownCounter({min: 0, max: 200});
  await typeNewValue(phone, text);

  await pressControl(phone, 'Set');

  expect(await phone.screen.findByText(message)).toBeOnTheScreen();
  expect(phone.screen.getByLabelText('New value')).toHaveDisplayValue(text);
  expect(phone.network.countCalls('setCounter')).toBe(0);
});

test('Undo restores the value from before Set value', async () => {
  const {phone, counterId} = await renderUpDownCounter({startValue: 7});
  await typeNewValue(phone, '50');
  await pressControl(phone, 'Set');

  await undoSentOperation(phone, counterId, 'setCounter');

  await waitForServerValue(counterId, 7);
});

describe('when the value changes during typing', () => {
  async function submitStaleValue() {
    const {phone, owner, counterId} = await renderUpDownCounter();
    await typeNewValue(phone, '150');
    await applyDeltas(owner, counterId, [148]);
    await pressControl(phone, 'Set');
    await phone.screen.findByText('Value changed to 148 — apply anyway?');
    return {phone, counterId};
  }

  test('confirming applies the typed value', async () => {
    const {phone, counterId} = await submitStaleValue();

    await pressControl(phone, 'Set to 150');

    await waitForServerValue(counterId, 150);
  });

  test('declining keeps the server value', async () => {
    const {phone, counterId} = await submitStaleValue();

    await pressControl(phone, 'Keep 148');

    await pressControl(phone, 'Add 1');
    await waitForServerValue(counterId, 149);
    const actions = (await readActivity(counterId)).map(({action}) => action);
    expect(actions).not.toContain('set');
  });
});

describe('Reset', () => {
  async function resetCounter() {
    const {phone, owner, counterId} = await renderUpDownCounter({
      startValue: 5,
    });
    await applyDeltas(owner, counterId, [20]);
    await waitForDisplayedValue(phone, '25');
    await pressControl(phone, 'Reset');
    return {phone, counterId};
  }

  test('returns to the start value', async () => {
    const {phone} = await resetCounter();

    await waitForDisplayedValue(phone, '5');
    expect(await phone.screen.findByText('25 → 5')).toBeOnTheScreen();
  });

  test('offers Undo', async () => {
    const {phone, counterId} = await resetCounter();

    await undoSentOperation(phone, counterId, 'resetCounter');

    await waitForServerValue(counterId, 25);
  });
});
