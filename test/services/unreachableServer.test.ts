import {disableNetwork} from 'firebase/firestore';
import type {AppContext} from '../../lib/Services/appContext';
import {createGroup} from '../../lib/Services/groupService';
import {updateNotificationSettings} from '../../lib/Services/notificationSettingsService';
import {saveReminders} from '../../lib/Services/reminderService';
import {createUpDownCounter} from '../support/counterBuilders';
import {startPhoneWithCounter} from '../support/headlessCounters';
import {createTestDevice} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';

type Write = (context: AppContext, counterId: string) => Promise<unknown>;

test.each<[string, Write]>([
  ['a group', context => createGroup(context, 'Trips')],
  [
    'a reminder',
    (context, counterId) =>
      saveReminders(context, counterId, [{kind: 'daily', time: '08:00'}]),
  ],
  [
    'a notification setting',
    context => updateNotificationSettings(context, {updates: false}),
  ],
])(
  'refuses to save %s on a network that does not reach Firestore',
  async (_subject, write) => {
    const device = await createTestDevice();
    const counterId = await createUpDownCounter(device);
    const {context} = await startPhoneWithCounter(counterId, {device});
    const {system, overlays} = context.stores;
    await disableNetwork(context.database.firestore);
    await waitUntil(() => !system.getState().isServerReachable);

    await write(context, counterId);

    expect(overlays.getState().toast?.message).toMatch(/^Can't reach/);
  },
);
