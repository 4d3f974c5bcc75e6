import {faBellSlash} from '@fortawesome/free-solid-svg-icons/faBellSlash';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {useStore} from 'zustand';
import {requestNotificationPermission} from '../../../lib/Services/notificationPermissionService';
import {Notice} from '../../Controls';
import {useAppContext} from '../../Hooks/useAppContext';

/** Says why notifications would not arrive, or not on time, and offers the fix. */
export function NotificationPermissionNotice() {
  const context = useAppContext();
  const {links, push} = context.services;
  const permission = useStore(
    context.stores.system,
    state => state.notificationPermission,
  );
  const isExact = useStore(
    context.stores.system,
    state => state.canScheduleExactly,
  );

  if (permission === 'denied') {
    return (
      <Notice
        tone="warning"
        icon={faBellSlash}
        message="Notifications are off for Countalong. Reminders are saved, and start once you allow them."
        actions={[
          {label: 'Open settings', onPress: () => links.openAppSettings()},
        ]}
      />
    );
  }
  if (permission === 'undetermined') {
    return (
      <Notice
        icon={faBellSlash}
        message="Countalong needs your permission to notify you."
        actions={[
          {
            label: 'Allow notifications',
            onPress: () => requestNotificationPermission(context),
          },
        ]}
      />
    );
  }
  return isExact ? null : (
    <Notice
      icon={faClock}
      message="Your phone may deliver reminders up to an hour late."
      actions={[
        {
          label: 'Allow exact times',
          onPress: () => push.openExactAlarmSettings(),
        },
      ]}
    />
  );
}
