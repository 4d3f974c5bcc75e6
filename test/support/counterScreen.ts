/** Drives the Counter screen of a rendered phone. */
import {fireEvent, screen as lastScreen} from '@testing-library/react-native';
import type {Role} from 'react-native';
import type {CallableName} from '../../lib/Domain/callables';
import {readActivity, readCounter} from './admin';
import {createDaysSinceCounter, createUpDownCounter} from './counterBuilders';
import {renderApp, type RenderedPhone} from './renderApp';
import {createTestDevice, type TestDevice} from './testDevice';
import type {PhoneOptions} from './testPhone';
import {waitUntil} from './waitUntil';

/** `fireEvent` silently ignores the elements of every phone but the one rendered last. */
function assertRenderedLast(screen: RenderedPhone['screen']): void {
  if (screen !== lastScreen) {
    throw new Error(
      'Only the phone rendered last receives events. Render observers first, or make them headless.',
    );
  }
}

/** Waits until the control is enabled, since `fireEvent` ignores a disabled one. */
export async function pressControl(
  {screen}: RenderedPhone,
  name: string | RegExp,
  role: Role = 'button',
): Promise<void> {
  assertRenderedLast(screen);
  fireEvent.press(await screen.findByRole(role, {name, disabled: false}));
}

export async function typeText(
  {screen}: RenderedPhone,
  label: string,
  text: string,
): Promise<void> {
  assertRenderedLast(screen);
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await screen.findByDisplayValue(text);
}

/** Presses the counter's row on Home. */
export async function openCounter(
  phone: RenderedPhone,
  counterId: string,
): Promise<void> {
  const {name} = await readCounter(counterId);
  await pressControl(phone, new RegExp(`^${name}, `));
  await phone.screen.findByTestId('counter-list');
}

export async function renderCounter(
  device: TestDevice,
  counterId: string,
  options?: PhoneOptions,
): Promise<RenderedPhone> {
  const phone = await renderApp({device, ...options});
  await openCounter(phone, counterId);
  return phone;
}

/** Creates an up/down counter and opens it on its owner's phone. */
export async function renderUpDownCounter(
  overrides?: Parameters<typeof createUpDownCounter>[1],
) {
  const owner = await createTestDevice();
  const counterId = await createUpDownCounter(owner, overrides);
  return {owner, counterId, phone: await renderCounter(owner, counterId)};
}

/** Creates a days-since counter and opens it on its owner's phone. */
export async function renderDaysSinceCounter(
  overrides?: Parameters<typeof createDaysSinceCounter>[1],
) {
  const owner = await createTestDevice();
  const counterId = await createDaysSinceCounter(owner, overrides);
  return {owner, counterId, phone: await renderCounter(owner, counterId)};
}

export async function waitForDisplayedValue(
  {screen}: RenderedPhone,
  expectedText: string,
): Promise<void> {
  await waitUntil(() =>
    expect(screen.getByTestId('counter-value')).toHaveTextContent(expectedText),
  );
}

export async function waitForServerValue(
  counterId: string,
  expectedValue: number,
): Promise<void> {
  await waitUntil(async () =>
    expect((await readCounter(counterId)).value).toBe(expectedValue),
  );
}

/**
 * Presses Undo as soon as the phone has called `name`, since the toast expires
 * during a slow response. Resolves once the server has logged the undo.
 */
export async function undoSentOperation(
  phone: RenderedPhone,
  counterId: string,
  name: CallableName,
): Promise<void> {
  await waitUntil(() => phone.network.countCalls(name) > 0);
  await pressControl(phone, 'Undo');
  await waitUntil(async () =>
    (await readActivity(counterId)).some(({action}) => action === 'undo'),
  );
}
