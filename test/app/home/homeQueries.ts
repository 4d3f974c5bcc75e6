import {fireEvent} from '@testing-library/react-native';
import type {RenderedPhone} from '../../support/renderApp';

function getRowName(counterName: string): RegExp {
  return new RegExp(`^${counterName},`);
}

export function findRow({screen}: RenderedPhone, counterName: string) {
  return screen.findByRole('button', {name: getRowName(counterName)});
}

export function queryRow({screen}: RenderedPhone, counterName: string) {
  return screen.queryByRole('button', {name: getRowName(counterName)});
}

export async function openRowMenu(phone: RenderedPhone, counterName: string) {
  fireEvent(await findRow(phone, counterName), 'longPress');
}

/** Returns the section and counter names among `names`, from top to bottom. */
export function listVisibleNames(
  {screen}: RenderedPhone,
  names: string[],
): string[] {
  const buttons = screen.queryAllByRole('button', {
    name: getRowName(`(${names.join('|')})`),
  });
  return buttons.map(({props}) => props.accessibilityLabel.split(',')[0]);
}
