/** No runtime knows Asia/Atlantis, as an old phone does not know a new zone. */
import {adminFirestore, readActivity} from '../../support/admin';
import {createCountdown} from '../../support/counterBuilders';
import {renderCounter} from '../../support/counterScreen';
import {createTestDevice} from '../../support/testDevice';

const UNKNOWN_ZONE = 'Asia/Atlantis';
const YEAR = new Date().getUTCFullYear() + 2;

async function createKolkataCountdown() {
  const owner = await createTestDevice();
  const counterId = await createCountdown(owner, {
    targetLocalDateTime: `${YEAR}-06-12T15:00`,
    timeZone: 'Asia/Kolkata',
  });
  return {owner, counterId};
}

test("shows a countdown in an unknown zone at the viewer's time", async () => {
  const {owner, counterId} = await createKolkataCountdown();
  await adminFirestore
    .doc(`counters/${counterId}`)
    .update({timeZone: UNKNOWN_ZONE});

  const phone = await renderCounter(owner, counterId);

  expect(await phone.screen.findByText(/9:30\sAM/)).toBeOnTheScreen();
});

test('shows a move from an unknown zone at the time there', async () => {
  const {owner, counterId} = await createKolkataCountdown();
  await owner.callFunction('updateCounter', {counterId, timeZone: 'UTC'});
  const entry = (await readActivity(counterId)).find(
    ({detail}) => detail?.kind === 'moved',
  )!;
  await adminFirestore
    .doc(`activity/${entry.id}`)
    .update({'detail.oldTime.timeZone': UNKNOWN_ZONE});

  const phone = await renderCounter(owner, counterId);

  expect(
    await phone.screen.findByText(/moved it from .*3:00\sPM in Atlantis to/),
  ).toBeOnTheScreen();
});

test('the invite preview has the targetAt that a phone needs for an unknown zone', async () => {
  const {owner, counterId} = await createKolkataCountdown();
  const {token} = await owner.callFunction('createInvite', {
    counterId,
    role: 'viewer',
  });

  const {settings} = await owner.callFunction('getInvitePreview', {token});

  expect(settings.targetAt).toBe(Date.parse(`${YEAR}-06-12T15:00+05:30`));
});
