import {Platform} from 'react-native';
import {applyDeltas, createUpDownCounter} from '../support/counterBuilders';
import {pressControl} from '../support/counterScreen';
import {renderApp, type RenderedPhone} from '../support/renderApp';
import {createTestDevice} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';

async function openWidgetHelp(phone: RenderedPhone) {
  await pressControl(phone, 'Settings', 'tab');
  await pressControl(phone, 'Widgets and shortcuts');
  await phone.screen.findByText('Add a widget');
}

afterEach(() => jest.restoreAllMocks());

test('previews a labelled example for each type that the user lacks', async () => {
  const phone = await renderApp({device: await createTestDevice()});

  await openWidgetHelp(phone);

  expect(
    phone.screen.getAllByLabelText(/^Widget preview: .* Example /),
  ).toHaveLength(3);
});

test("previews the user's own counter, live", async () => {
  const device = await createTestDevice({isPro: true});
  const counterId = await createUpDownCounter(device, {target: 2000});
  const phone = await renderApp({device});
  await openWidgetHelp(phone);

  await applyDeltas(device, counterId, [1204]);

  expect(
    await phone.screen.findByLabelText(
      'Widget preview: Push-ups, 1,204 Target 2,000',
    ),
  ).toBeOnTheScreen();
});

test('sets up widgets after a purchase from the screen', async () => {
  const phone = await renderApp({device: await createTestDevice()});
  await openWidgetHelp(phone);

  await pressControl(phone, 'Unlock with Pro');
  await pressControl(phone, /\$/);

  await waitUntil(() => phone.widgets.apiKey);
  await waitUntil(() =>
    expect(phone.screen.queryByText('Unlock with Pro')).toBeNull(),
  );
});

test('asks for a connection while the phone has no key yet', async () => {
  const phone = await renderApp({
    device: await createTestDevice({isPro: true}),
    setUp: ({network}) => network.dropRequests('createApiKey'),
  });
  await openWidgetHelp(phone);
  await waitUntil(() => phone.widgets.snapshotJson);

  phone.goOffline();

  expect(
    await phone.screen.findByText(/^Connect to the internet to finish/),
  ).toBeOnTheScreen();
});

test('gives the steps of Android on Android', async () => {
  const phone = await renderApp({device: await createTestDevice()});
  jest.replaceProperty(Platform, 'OS', 'android');

  await openWidgetHelp(phone);

  expect(phone.screen.getByText(/^Drag Countalong onto/)).toBeOnTheScreen();
});
