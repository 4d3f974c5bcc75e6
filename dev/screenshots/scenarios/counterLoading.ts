import type {Page} from 'playwright-core';
import {pressButton} from '../../../test/support/browser/gestures';
import {
  addMember,
  createUpDownCounter,
} from '../../../test/support/counterBuilders';
import {createTestDevice} from '../../../test/support/testDevice';
import type {OpenPhone, Scenarios} from '../scenario';
import {captureAfterText} from '../scenarioSteps';

async function openHome(openPhone: OpenPhone, expectedConsolePattern?: RegExp) {
  const [sam, mia] = await Promise.all([
    createTestDevice(),
    createTestDevice({displayName: 'Mia'}),
  ]);
  const counterId = await createUpDownCounter(sam, {startValue: 36});
  await addMember(sam, counterId, mia);
  const phone = await openPhone({device: sam, expectedConsolePattern});
  await phone.page.getByText('Push-ups').waitFor();
  return phone;
}

/** Leaves every later Firestore request unanswered. */
function holdFirestoreRequests(page: Page) {
  return page.route(/firestore|:runAggregationQuery/i, () => {});
}

function scrollToEnd(page: Page) {
  return page
    .getByTestId('counter-list')
    .evaluate(list => (list.scrollTop = list.scrollHeight));
}

export default {
  async loading(openPhone) {
    const {page, capture} = await openHome(openPhone);
    await holdFirestoreRequests(page);
    await pressButton(page, /^Push-ups, /);
    await page.getByText('Loading activity…').waitFor();
    await scrollToEnd(page);
    await capture('totals-and-activity');
    await page.getByRole('tab', {name: /^Members/}).click();
    await page.getByText('Loading members…').waitFor();
    await scrollToEnd(page);
    await capture('members');
  },

  async opening(openPhone) {
    const sam = await createTestDevice();
    const counterId = await createUpDownCounter(sam);
    const phone = await openPhone({
      device: sam,
      preparePage: holdFirestoreRequests,
    });
    await phone.page.getByText('Getting ready…').waitFor();
    await phone.control(({push}, id) => push.fireOpen(id), counterId);
    await captureAfterText(phone, 'Opening the counter…', 'opening');
  },

  async failedTotals(openPhone) {
    const phone = await openHome(openPhone, /'RunAggregationQuery' \w+ failed/);
    const {page} = phone;
    await page.route(/:runAggregationQuery/, route => route.abort());
    await pressButton(page, /^Push-ups, /);
    await page
      .getByRole('button', {name: 'Try again'})
      .scrollIntoViewIfNeeded();
    await phone.capture('totals-failed');
    await pressButton(page, 'Totals per member');
    await page
      .getByRole('dialog')
      .getByText("Couldn't load the totals.")
      .waitFor();
    await phone.capture('member-totals-failed');
  },
} satisfies Scenarios;
