import {fireEvent} from '@testing-library/react-native';
import {createRecord} from '../../../lib/Domain/counterRecord';
import * as homeRowHelper from '../../../lib/Helpers/homeRowHelper';
import {createStores} from '../../../lib/Stores/stores';
import {readCounter} from '../../support/admin';
import {createUpDownCounter} from '../../support/counterBuilders';
import {renderApp} from '../../support/renderApp';
import {pressControl} from '../../support/counterScreen';
import {createTestDevice} from '../../support/testDevice';
import {findRow, queryRow} from './homeQueries';

/** Launches offline with one cached counter for each of `names`. */
async function renderCachedCounters(names: string[]) {
  const device = await createTestDevice();
  const template = await readCounter(await createUpDownCounter(device));
  const phone = await renderApp({device, isOffline: true});
  phone.stopApp();
  const {counters} = createStores(
    phone.storage,
    phone.locale.getLocaleSettings(),
  );
  const {deviceId, displayName} = device;
  await Promise.all(
    names.map((name, index) => {
      const counterId = `cached-${index}`;
      const membership = {
        counterId,
        deviceId,
        displayName,
        role: 'owner',
        groupId: null,
        isMuted: false,
        joinedAt: index,
      } as const;
      return counters.setRecord(
        counterId,
        createRecord({...template, id: counterId, name}, membership),
      );
    }),
  );
  await phone.restart();
  await findRow(phone, names[0]!);
  return phone;
}

function createNames(count: number): string[] {
  return Array.from({length: count}, (_, index) => `Tally ${index}`);
}

afterEach(() => jest.restoreAllMocks());

describe('with 500 counters', () => {
  test('mounts only the rows near the screen', async () => {
    const {screen} = await renderCachedCounters(createNames(500));
    expect(screen.getAllByTestId(/^home-value-/).length).toBeLessThan(40);
  });

  test('re-renders one row for a tap', async () => {
    const phone = await renderCachedCounters(createNames(500));
    await findRow(phone, 'Tally 8');
    const button = phone.screen.getByRole('button', {name: 'Increase Tally 1'});
    const describeRow = jest.spyOn(homeRowHelper, 'describeHomeRow');

    fireEvent.press(button);

    expect(describeRow.mock.calls.map(([view]) => view.counter.name)).toEqual([
      'Tally 1',
    ]);
  });
});

describe('search', () => {
  async function searchCounters(query: string) {
    const phone = await renderCachedCounters([
      'Café visits',
      ...createNames(7),
    ]);
    await pressControl(phone, /^Ungrouped,/);
    fireEvent.changeText(phone.screen.getByLabelText('Search counters'), query);
    return phone;
  }

  test('is absent from a short list', async () => {
    const {screen} = await renderCachedCounters(createNames(7));
    expect(screen.queryByLabelText('Search counters')).toBeNull();
  });

  test('finds a counter in a collapsed section, ignoring case and accents', async () => {
    const phone = await searchCounters(' CAFE ');
    expect(await findRow(phone, 'Café visits')).toBeOnTheScreen();
    expect(queryRow(phone, 'Tally 0')).toBeNull();
  });

  test('says when nothing matches', async () => {
    const {screen} = await searchCounters('zebra');
    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  test('restores the sections when it is cleared', async () => {
    const phone = await searchCounters('zebra');
    await pressControl(phone, 'Clear search');
    expect(
      await phone.screen.findByRole('button', {
        name: 'Ungrouped, 8',
        expanded: false,
      }),
    ).toBeOnTheScreen();
  });
});
