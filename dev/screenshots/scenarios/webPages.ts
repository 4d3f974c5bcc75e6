import {
  buildInviteLink,
  createInviteToken,
} from '../../../lib/Domain/inviteLink';
import {MAX_VALUE} from '../../../lib/Domain/limits';
import {
  addMember,
  createCountdown,
  createDaysSinceCounter,
  createUpDownCounter,
  getRelativeDateTime,
} from '../../../test/support/counterBuilders';
import {
  createTestDevice,
  type TestDevice,
} from '../../../test/support/testDevice';
import {emulatorUrls} from '../../environment';
import type {ScenarioPhone, Scenarios} from '../scenario';

const {linkOrigin} = emulatorUrls;

async function capturePage(phone: ScenarioPhone, url: string, name: string) {
  await phone.page.goto('about:blank');
  await phone.page.goto(url);
  await phone.page.getByRole('heading', {level: 1}).waitFor();
  // The accessibility checks examine #root.
  await phone.page.evaluate("document.body.id = 'root'");
  await phone.capture(name);
}

async function createLink(owner: TestDevice, counterId: string) {
  const {token} = await owner.callFunction('createInvite', {
    counterId,
    role: 'viewer',
  });
  return buildInviteLink(linkOrigin, token);
}

export default {
  async invites(openPhone) {
    const [phone, owner] = await Promise.all([
      openPhone(),
      createTestDevice({displayName: 'Mia'}),
    ]);
    const counterIds = {
      countdown: await createCountdown(owner, {
        name: "Mia & Jon's wedding",
        icon: 'heart',
        background: 'waves',
        targetLocalDateTime: `${getRelativeDateTime({days: 43}).slice(0, 10)}T16:00`,
        timeZone: 'Europe/Rome',
      }),
      streak: await createDaysSinceCounter(owner, {
        icon: 'seedling',
        background: 'mountains',
      }),
      'longest-full': await createUpDownCounter(owner, {
        name: 'W'.repeat(60),
        startValue: -MAX_VALUE,
      }),
    };
    await addMember(
      owner,
      counterIds['longest-full'],
      await createTestDevice(),
    );
    await addMember(
      owner,
      counterIds['longest-full'],
      await createTestDevice(),
    );
    for (const [name, counterId] of Object.entries(counterIds)) {
      await capturePage(phone, await createLink(owner, counterId), name);
    }
  },

  async messages(openPhone) {
    const phone = await openPhone();
    await capturePage(
      phone,
      buildInviteLink(linkOrigin, createInviteToken()),
      'revoked',
    );
    await capturePage(phone, `${linkOrigin}/`, 'home');
    await capturePage(phone, `${linkOrigin}/privacy`, 'privacy');
  },
} satisfies Scenarios;
