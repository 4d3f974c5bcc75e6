import {updateDevice} from '../Apis/accountApi';
import type {NotificationSettings} from '../Domain/documents';
import {requireReachableSession, runAction} from './actionService';
import type {AppContext} from './appContext';
import {selectNotificationSettings} from './notificationDelivery';

export async function updateNotificationSettings(
  context: AppContext,
  changes: Partial<NotificationSettings>,
): Promise<void> {
  await runAction(context, async () => {
    const deviceId = await requireReachableSession(context);
    const current = selectNotificationSettings(
      context.stores.account.getState(),
    );
    await updateDevice(context.database, deviceId, {
      notificationSettings: {...current, ...changes},
    });
  });
}
