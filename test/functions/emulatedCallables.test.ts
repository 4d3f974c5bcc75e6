/** Calls the functions over HTTP, where several worker processes compete for a counter. */
import {signInWithCustomToken} from 'firebase/auth';
import {createUuid} from '../../lib/Domain/random';
import {createRecoveryCode} from '../../lib/Domain/recoveryCode';
import {hashSecret} from '../../lib/Domain/secrets';
import {readActivity, readCounter} from '../support/admin';
import {
  addMember,
  applyDeltas,
  createUpDownCounter,
} from '../support/counterBuilders';
import {expectFieldError, getOutcome} from '../support/outcomes';
import {
  createTestClient,
  createTestDevice,
  type TestDevice,
} from '../support/testDevice';

const DEVICE_COUNT = 8;
const TAP_COUNT = 50;

/** Resends the same operation after contention or a timeout, as the app does. */
async function sendTap(device: TestDevice, counterId: string): Promise<void> {
  const request = {counterId, operations: [{opId: createUuid(), delta: 1}]};
  let outcome: string;
  let tryCount = 0;
  do {
    outcome = await getOutcome(device.callFunction('changeCounter', request));
  } while (['contention', 'unreachable'].includes(outcome) && ++tryCount < 10);
  expect(outcome).toBe('ok');
}

test('8 devices tapping 50 times each at once give 400 and 400 chained entries', async () => {
  const devices = await Promise.all(
    Array.from({length: DEVICE_COUNT}, () => createTestDevice({isPro: true})),
  );
  const [owner, ...members] = devices as [TestDevice, ...TestDevice[]];
  const counterId = await createUpDownCounter(owner);
  for (const member of members) {
    await addMember(owner, counterId, member);
  }

  await Promise.all(
    devices.map(async device => {
      for (let tapIndex = 0; tapIndex < TAP_COUNT; tapIndex++) {
        await sendTap(device, counterId);
      }
    }),
  );

  const entries = await readActivity(counterId);
  expect(await readCounter(counterId)).toMatchObject({
    value: 400,
    version: 400,
  });
  expect(entries.filter(entry => entry.action === 'increment')).toMatchObject(
    Array.from({length: 400}, (_, index) => ({
      oldValue: index,
      newValue: index + 1,
    })),
  );
}, 300_000);

test('a refusal carries its reason and field to the client', async () => {
  const device = await createTestDevice();

  await expectFieldError(createUpDownCounter(device, {step: 0}), 'step');
});

test('replacing the recovery code stops a linked phone and keeps the calling one', async () => {
  const phone = await createTestDevice();
  const linkedPhone = createTestClient();
  const restored = await linkedPhone.callFunction('restoreDevice', {
    recoveryCode: phone.recoveryCode,
  });
  await signInWithCustomToken(linkedPhone.auth, restored.customToken);
  const counterId = await createUpDownCounter(linkedPhone);

  const {customToken} = await phone.callFunction('replaceRecoveryCode', {
    secretHash: hashSecret(createRecoveryCode()),
  });
  await signInWithCustomToken(phone.auth, customToken);

  expect(await getOutcome(applyDeltas(phone, counterId, [1]))).toBe('ok');
  expect(await getOutcome(applyDeltas(linkedPhone, counterId, [1]))).toBe(
    'session_revoked',
  );
});
