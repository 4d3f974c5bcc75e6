import type {BrowserPhone} from '../../support/browser/browserPhone';
import {
  pressButton,
  selectTab,
  waitForText,
} from '../../support/browser/gestures';
import {
  buyPro,
  copyInviteLink,
  fillField,
  installApp,
  installAppFromInvite,
  waitForValue,
} from './journeySteps';

/** Includes the owner. `DOOR_PHONE_COUNT=8` runs the journey at full size. */
const PHONE_COUNT = Number(process.env.DOOR_PHONE_COUNT ?? 3);
const TAPS_PER_ROUND = 4;

/** Loses every third request and every third response. */
function degradeConnection({control}: BrowserPhone) {
  return control(({network}) => {
    let callCount = 0;
    network.interceptCalls('changeCounter', async sendRequest => {
      const faultIndex = callCount++ % 3;
      const response = faultIndex === 1 ? null : await sendRequest();
      if (faultIndex < 2) {
        throw new Error('The connection was lost');
      }
      return response;
    });
  });
}

async function countGuests({page}: BrowserPhone) {
  for (let index = 0; index < TAPS_PER_ROUND; index += 1) {
    await pressButton(page, 'Add 1');
  }
}

async function createGuestCounter(): Promise<BrowserPhone> {
  const phone = await installApp('Sam');
  const {page} = phone;
  await selectTab(page, 'Settings');
  await pressButton(page, /^Countalong Pro/);
  await buyPro(page);
  await pressButton(page, 'Done');
  await selectTab(page, 'Counters');
  await pressButton(page, 'Create');
  await fillField(page, 'Name', 'Guests in');
  await pressButton(page, 'Start from Attendance');
  await fillField(page, 'Maximum', ' 1,200 ');
  await pressButton(page, 'Save');
  await waitForValue(page, '0');
  return phone;
}

test('a team counts guests at two doors with a poor signal, and no tap is lost or doubled', async () => {
  const owner = await createGuestCounter();
  const link = await copyInviteLink(owner, 'Editor');
  const backDoorPhone = await installAppFromInvite('Alex', link);
  const phones = [owner, backDoorPhone];
  while (phones.length < PHONE_COUNT) {
    phones.push(await installAppFromInvite('Alex', link));
  }
  await Promise.all(phones.slice(1).map(({page}) => pressButton(page, 'Join')));
  await Promise.all(phones.map(({page}) => pressButton(page, 'Clicker')));
  await Promise.all(phones.map(degradeConnection));
  await Promise.all(phones.map(countGuests));

  await backDoorPhone.control(({connectivity}) =>
    connectivity.setConnected(false),
  );
  await Promise.all(phones.map(countGuests));
  await waitForText(backDoorPhone.page, /\d+ unsent changes/);
  await waitForText(backDoorPhone.page, /^Offline$/);
  await backDoorPhone.restart({isOffline: true});
  await pressButton(backDoorPhone.page, 'Not now');
  await waitForText(backDoorPhone.page, /\d+ unsent changes/);
  await pressButton(backDoorPhone.page, /^Guests in, /);
  await backDoorPhone.control(({connectivity}) =>
    connectivity.setConnected(true),
  );

  const total = PHONE_COUNT * TAPS_PER_ROUND * 2;
  await Promise.all(phones.map(({page}) => waitForValue(page, `${total}`)));
  await pressButton(owner.page, 'Close');
  await pressButton(owner.page, /^Totals per member/);
  const sheet = owner.page.getByRole('dialog');
  // Week also covers a journey that runs across midnight.
  await sheet.getByRole('tab', {name: 'Week'}).click();
  const memberTotals = sheet.getByText(`+${TAPS_PER_ROUND * 2}`, {exact: true});
  await memberTotals.nth(PHONE_COUNT - 1).waitFor();
  expect(await memberTotals.count()).toBe(PHONE_COUNT);
});
