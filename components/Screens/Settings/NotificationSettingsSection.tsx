import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faBolt} from '@fortawesome/free-solid-svg-icons/faBolt';
import {faEyeSlash} from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import {faMedal} from '@fortawesome/free-solid-svg-icons/faMedal';
import {useStore} from 'zustand';
import {selectNotificationSettings} from '../../../lib/Services/notificationDelivery';
import {updateNotificationSettings} from '../../../lib/Services/notificationSettingsService';
import {Section, SwitchRow} from '../../Controls';
import {useAppContext} from '../../Hooks/useAppContext';
import {NotificationPermissionNotice} from '../../Modals/Reminders/NotificationPermissionNotice';

const SWITCHES = [
  {setting: 'updates', icon: faBolt, label: 'Updates'},
  {setting: 'reminders', icon: faBell, label: 'Reminders'},
  {setting: 'milestones', icon: faMedal, label: 'Milestones'},
  {setting: 'hidesNames', icon: faEyeSlash, label: 'Hide counter names'},
] as const;

export function NotificationSettingsSection() {
  const context = useAppContext();
  const settings = useStore(context.stores.account, selectNotificationSettings);
  return (
    <>
      <Section
        title="Notifications"
        footnote="Reminders, events and streak milestones arrive even with the app closed. Updates from others can be late, and on an iPhone wait until you reopen a closed app.">
        {SWITCHES.map(({setting, icon, label}) => (
          <SwitchRow
            key={setting}
            icon={icon}
            label={label}
            value={settings[setting]}
            onChange={value =>
              updateNotificationSettings(context, {[setting]: value})
            }
          />
        ))}
      </Section>
      <NotificationPermissionNotice />
    </>
  );
}
