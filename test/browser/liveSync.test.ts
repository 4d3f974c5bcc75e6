import {readActivity} from '../support/admin';
import {
  openBrowserPhone,
  type BrowserPhone,
} from '../support/browser/browserPhone';
import {addMember, createUpDownCounter} from '../support/counterBuilders';
import {createTestDevice} from '../support/testDevice';

function waitForValue({page}: BrowserPhone, value: number) {
  return page
    .getByRole('button', {name: new RegExp(`^Guests, ${value},`)})
    .waitFor();
}

function pressIncrease({page}: BrowserPhone) {
  return page.getByRole('button', {name: 'Increase Guests'}).click();
}

async function openTwoPhones() {
  const [sam, mia] = await Promise.all([
    createTestDevice(),
    createTestDevice({displayName: 'Mia'}),
  ]);
  const counterId = await createUpDownCounter(sam, {
    name: 'Guests',
    startValue: 10,
  });
  await addMember(sam, counterId, mia);
  const phoneA = await openBrowserPhone({device: sam});
  const phoneB = await openBrowserPhone({device: mia});
  await Promise.all([waitForValue(phoneA, 10), waitForValue(phoneB, 10)]);
  return {counterId, phoneA, phoneB};
}

test('acceptance check 4: a tap on device A updates device B in Chromium', async () => {
  const {counterId, phoneA, phoneB} = await openTwoPhones();

  await pressIncrease(phoneA);

  await waitForValue(phoneB, 11);
  expect((await readActivity(counterId)).at(-1)).toMatchObject({
    displayName: 'Sam',
    newValue: 11,
  });
});

test('offline taps survive a restart and reach the other device once', async () => {
  const {counterId, phoneA, phoneB} = await openTwoPhones();
  await phoneA.control(({connectivity}) => connectivity.setConnected(false));
  await pressIncrease(phoneA);
  await pressIncrease(phoneA);
  await waitForValue(phoneA, 12);
  await phoneA.restart({isOffline: true});
  await waitForValue(phoneA, 12);

  await phoneA.control(({connectivity}) => connectivity.setConnected(true));

  await waitForValue(phoneB, 12);
  const entries = await readActivity(counterId);
  expect(entries.filter(entry => entry.action === 'increment')).toHaveLength(2);
});
