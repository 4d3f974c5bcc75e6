import {openBrowserPhone} from '../../support/browser/browserPhone';
import {
  pressButton,
  selectTab,
  waitForText,
} from '../../support/browser/gestures';
import {getRelativeDate} from '../../support/counterBuilders';
import {
  fillField,
  installApp,
  pickDateTime,
  readClipboard,
} from './journeySteps';

// The streak gains a day if the journey runs across midnight.
const STREAK_LABEL = /^Smoke-free, 40[01] days/;

test('a 400-day streak moves to a new phone, and deleting the data clears both phones', async () => {
  const oldPhone = await installApp('Noor');
  await pressButton(oldPhone.page, 'Create');
  await oldPhone.page.getByRole('radio', {name: 'Days since'}).click();
  await fillField(oldPhone.page, 'Name', 'Smoke-free');
  await pickDateTime(
    oldPhone.page,
    'Start date',
    getRelativeDate({days: -400}),
  );
  await pressButton(oldPhone.page, 'Save');
  await oldPhone.page.getByRole('group', {name: STREAK_LABEL}).waitFor();
  await pressButton(oldPhone.page, 'Back');
  await pressButton(oldPhone.page, 'Show my code');
  await pressButton(oldPhone.page, 'Copy code');
  const code = await readClipboard(oldPhone);

  const newPhone = await openBrowserPhone();
  const {page} = newPhone;
  await pressButton(page, 'I already use Countalong');
  const typedCode = code.toLowerCase().replace(/-/g, ' ').replace(/0/g, 'o');
  await fillField(page, 'Recovery code', typedCode.slice(0, -1));
  await pressButton(page, 'Bring back my counters');
  await waitForText(page, /26 characters/);
  await fillField(page, 'Recovery code', `${typedCode} `);
  await pressButton(page, 'Bring back my counters');
  await waitForText(page, 'Welcome back, Noor');
  await pressButton(page, 'Allow notifications');
  await page.getByRole('button', {name: STREAK_LABEL}).waitFor();
  expect(await newPhone.control(({push}) => push.shown)).toEqual([]);

  await selectTab(page, 'Settings');
  await pressButton(page, 'Delete my data');
  await pressButton(page, 'Delete everything');
  await waitForText(page, 'Your data is deleted');
  await waitForText(oldPhone.page, 'This phone was signed out');

  await pressButton(page, 'I already use Countalong');
  await fillField(page, 'Recovery code', code);
  await pressButton(page, 'Bring back my counters');
  await waitForText(page, "That code doesn't match");
});
