import {addMember, createUpDownCounter} from '../../support/counterBuilders';
import {renderApp} from '../../support/renderApp';
import {createTestDevice} from '../../support/testDevice';
import {findRow} from './homeQueries';

test('tells a member on Home which counter its owner deleted', async () => {
  const [owner, member] = await Promise.all([
    createTestDevice(),
    createTestDevice(),
  ]);
  const counterId = await createUpDownCounter(owner, {name: 'Laps'});
  await addMember(owner, counterId, member);
  const phone = await renderApp({device: member});
  await findRow(phone, 'Laps');

  await owner.callFunction('deleteCounter', {counterId});

  expect(
    await phone.screen.findByText('Counter removed: “Laps”'),
  ).toBeOnTheScreen();
});
