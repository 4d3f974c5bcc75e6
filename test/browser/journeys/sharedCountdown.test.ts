import type {BrowserPhone} from '../../support/browser/browserPhone';
import {pressButton, waitForText} from '../../support/browser/gestures';
import {waitUntil} from '../../support/waitUntil';
import {
  buyPro,
  copyInviteLink,
  fillField,
  installApp,
  installAppFromInvite,
  pickDateTime,
  writeClipboard,
} from './journeySteps';

// None of the journey's zones changes its offset, so the times hold in any year.
const YEAR = new Date().getUTCFullYear() + 1;

function listTriggerTimes(phone: BrowserPhone): Promise<string[]> {
  return phone.control(({push}) =>
    [...push.scheduled.values()]
      .map(({at}) => new Date(Math.round(at / 60_000) * 60_000).toISOString())
      .sort(),
  );
}

async function createWedding(): Promise<BrowserPhone> {
  const phone = await installApp(' Mia ', {locale: {timeZone: 'Asia/Tokyo'}});
  const {page} = phone;
  await pressButton(page, 'Create');
  await page.getByRole('radio', {name: 'Countdown'}).click();
  await fillField(page, 'Name', 'Mia & Jon’s wedding 💍 ');
  await pickDateTime(page, 'Date', `${YEAR}-06-12`);
  await pickDateTime(page, 'Time', '16:00');
  await pressButton(page, /^Time zone/);
  await page.getByLabel('Search by city or country').fill('hawaii ');
  await page.getByRole('radio', {name: /^Hawaii/}).click();
  await pressButton(page, 'Save');
  await waitForText(page, /Jun 13.*11:00/);
  return phone;
}

test('a couple share a wedding countdown across three time zones, then move the date', async () => {
  const mia = await createWedding();
  const link = await copyInviteLink(mia, 'Viewer');

  const [jon, asha] = await Promise.all([
    installAppFromInvite('Jon', link, {locale: {timeZone: 'Asia/Tokyo'}}),
    installAppFromInvite('Asha', link, {locale: {timeZone: 'Asia/Kolkata'}}),
  ]);
  await pressButton(jon.page, 'Join');
  await pressButton(asha.page, 'Join');
  await waitForText(asha.page, /Jun 13.*7:30/);
  await pressButton(asha.page, /^Remind me/);
  await asha.page.getByRole('checkbox', {name: '1 day before'}).click();
  await asha.page.getByRole('checkbox', {checked: true}).waitFor();
  await pressButton(asha.page, 'Close');
  await waitForText(mia.page, 'Members · 3');

  // The fourth member exceeds the free limit, and joins with the same link after the purchase.
  const rosa = await installApp('Rosa', {locale: {timeZone: 'America/Lima'}});
  await writeClipboard(rosa, `Save the date!! (${link}). Love, Mia`);
  await pressButton(rosa.page, 'Paste an invite');
  await waitForText(rosa.page, 'This counter is full');
  await pressButton(mia.page, 'Share');
  await pressButton(mia.page, 'Get Pro for more');
  await buyPro(mia.page);
  await pressButton(mia.page, 'Done');
  await pressButton(rosa.page, 'Try again');
  await waitForText(rosa.page, /Jun 12.*9:00/);

  await pressButton(mia.page, 'More');
  await pressButton(mia.page, 'Edit');
  await pickDateTime(mia.page, 'Date', `${YEAR}-09-04`);
  await pressButton(mia.page, 'Save');

  await waitForText(jon.page, /Sep 5.*11:00/);
  await waitForText(asha.page, /Sep 5.*7:30/);
  await waitForText(rosa.page, /Sep 4.*9:00/);
  await waitForText(rosa.page, /Mia moved/);
  await waitUntil(async () =>
    expect(await listTriggerTimes(asha)).toEqual([
      `${YEAR}-09-04T02:00:00.000Z`,
      `${YEAR}-09-05T02:00:00.000Z`,
    ]),
  );
});
