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
  // FlashList recycles cells, so their order in the tree is not their order on screen.
  return buttons
    .map(button => {
      let cell = button.parent;
      while (cell && cell.props.index === undefined) {
        cell = cell.parent;
      }
      return {
        index: cell?.props.index,
        name: button.props.accessibilityLabel.split(',')[0],
      };
    })
    .sort((a, b) => a.index - b.index)
    .map(({name}) => name);
}
