import {changeValue} from '../../../lib/Services/operationService';
import {createUpDownCounter} from '../../support/counterBuilders';
import {
  startHeadlessPhone,
  type HeadlessPhone,
} from '../../support/headlessPhone';
import {createTestDevice} from '../../support/testDevice';
import {waitUntil} from '../../support/waitUntil';
import {readSnapshot, waitForValue} from './widgetSteps';

describe('a tap', () => {
  async function startOfflinePhone(counterCount: number) {
    const device = await createTestDevice({isPro: true});
    for (let index = 0; index < counterCount; index++) {
      await createUpDownCounter(device);
    }
    const phone = await startHeadlessPhone({device});
    await waitUntil(
      () => readSnapshot(phone)?.counters.length === counterCount,
    );
    phone.goOffline();
    return {phone, counterIds: readSnapshot(phone)!.counters.map(({id}) => id)};
  }

  function readLastPublished({widgets}: HeadlessPhone): unknown {
    return JSON.parse(widgets.lastPublishedJson!);
  }

  test('publishes its own counter only', async () => {
    const {phone, counterIds} = await startOfflinePhone(2);
    changeValue(phone.context, counterIds[1]!, 1);
    await waitUntil(() => readSnapshot(phone)!.counters[1]!.upDown!.value > 0);

    changeValue(phone.context, counterIds[0]!, 1);

    await waitForValue(phone, 1);
    expect(readLastPublished(phone)).toMatchObject([{id: counterIds[0]}]);
  });

  test('on each of more than 20 counters publishes one snapshot', async () => {
    const {phone, counterIds} = await startOfflinePhone(21);

    counterIds.forEach(counterId => changeValue(phone.context, counterId, 1));

    await waitForValue(phone, 1);
    expect(readLastPublished(phone)).toHaveProperty('formatVersion');
  });

  test('that fails to publish is included in the next publication', async () => {
    const {phone, counterIds} = await startOfflinePhone(2);
    jest
      .spyOn(phone.widgets, 'publishCounters')
      .mockRejectedValueOnce(new Error('The storage is full'));
    changeValue(phone.context, counterIds[0]!, 1);
    await waitUntil(() => phone.crashReporter.reportedErrors.length > 0);

    changeValue(phone.context, counterIds[1]!, 1);

    await waitForValue(phone, 1);
  });
});
