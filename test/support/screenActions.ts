import {fireEvent} from '@testing-library/react-native';
import type {RenderedPhone} from './renderApp';
import {renderApp} from './renderApp';
import type {PhoneOptions} from './testPhone';

/** Waits for the control with this accessible name, then presses it. */
export async function pressControl(
  phone: RenderedPhone,
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  fireEvent.press(await phone.screen.findByRole(role, {name}));
}

/** Launches the app on a counter's screen, as a widget's link does. */
export function renderCounterScreen(
  counterId: string,
  options: PhoneOptions,
): Promise<RenderedPhone> {
  return renderApp({
    ...options,
    initialUrl: `countalong://counter/${counterId}`,
  });
}
