import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faBellSlash} from '@fortawesome/free-solid-svg-icons/faBellSlash';
import {useState} from 'react';
import {useStore} from 'zustand';
import type {CounterType} from '../../../lib/Domain/counter';
import type {ReminderTime} from '../../../lib/Domain/reminders';
import {summarizeReminders} from '../../../lib/Helpers/reminderHelper';
import {selectNotificationSettings} from '../../../lib/Services/notificationDelivery';
import {updateNotificationSettings} from '../../../lib/Services/notificationSettingsService';
import {Card, ListRow, Notice, Sheet, SwitchRow} from '../../Controls';
import {useLocale} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';
import {NotificationPermissionNotice} from './NotificationPermissionNotice';
import {ReminderEditor} from './ReminderEditor';

interface Props {
  counterType: CounterType;
  reminders: ReminderTime[];
  onChange(reminders: ReminderTime[]): void;
  /** Adds the mute switch, for a counter that already exists. */
  muting?: {isMuted: boolean; onChange(isMuted: boolean): void};
}

/** A card row that summarizes reminders and opens their editor. */
export function ReminderRow({muting, ...editorProps}: Props) {
  const context = useAppContext();
  const locale = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const isDenied = useStore(
    context.stores.system,
    state => state.notificationPermission === 'denied',
  );
  const isKindEnabled = useStore(
    context.stores.account,
    state => selectNotificationSettings(state).reminders,
  );
  const {reminders} = editorProps;
  const isBlocked = reminders.length > 0 && (isDenied || !isKindEnabled);

  return (
    <>
      <ListRow
        icon={muting?.isMuted || isBlocked ? faBellSlash : faBell}
        label="Remind me"
        subtitle={isBlocked ? 'Notifications are off' : undefined}
        value={
          muting?.isMuted ? 'Muted' : summarizeReminders(reminders, locale)
        }
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title="Reminders"
        onClose={() => setIsOpen(false)}>
        <NotificationPermissionNotice />
        {!isKindEnabled && (
          <Notice
            tone="warning"
            message="Reminders are switched off in Settings."
            actions={[
              {
                label: 'Switch on',
                onPress: () =>
                  updateNotificationSettings(context, {reminders: true}),
              },
            ]}
          />
        )}
        <ReminderEditor {...editorProps} />
        {muting && (
          <Card>
            <SwitchRow
              icon={faBellSlash}
              label="Mute this counter"
              subtitle="No reminders, milestones or updates"
              value={muting.isMuted}
              onChange={muting.onChange}
            />
          </Card>
        )}
      </Sheet>
    </>
  );
}
