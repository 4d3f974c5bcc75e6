import {
  addMember,
  applyDeltas,
  createUpDownCounter,
} from '../support/counterBuilders';
import {
  pressControl,
  renderCounter,
  waitForServerValue,
} from '../support/counterScreen';
import {createTestDevice} from '../support/testDevice';

async function pressResetOnSharedCounter() {
  const [owner, member] = await Promise.all([
    createTestDevice(),
    createTestDevice(),
  ]);
  const counterId = await createUpDownCounter(owner);
  await addMember(owner, counterId, member);
  await applyDeltas(owner, counterId, [148]);
  const phone = await renderCounter(member, counterId);
  await pressControl(phone, 'Reset');
  return {phone, counterId};
}

test('resets a shared counter after confirmation', async () => {
  const {phone, counterId} = await pressResetOnSharedCounter();

  await pressControl(phone, 'Reset for everyone');

  await waitForServerValue(counterId, 0);
});

test('keeps the value of a shared counter when the reset is declined', async () => {
  const {phone, counterId} = await pressResetOnSharedCounter();

  await pressControl(phone, 'Keep the count');
  await pressControl(phone, 'Add 1');

  await waitForServerValue(counterId, 149);
});
