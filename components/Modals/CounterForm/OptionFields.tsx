import {faFolderOpen} from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {useState} from 'react';
import {getGroupName} from '../../../lib/Domain/groups';
import {listDraftReminders} from '../../../lib/Helpers/counterDraftHelper';
import {capitalizeText} from '../../../lib/Helpers/textHelper';
import {Card, ListRow} from '../../Controls';
import {useGroups} from '../../Hooks/storeHooks';
import {GroupPickerSheet} from '../Groups/GroupPickerSheet';
import {ReminderRow} from '../Reminders/ReminderRow';
import {BackgroundSheet} from './BackgroundSheet';
import type {DraftFieldProps} from './useCounterForm';

/** The rows that every counter type has. */
export function OptionFields({draft, onChange}: DraftFieldProps) {
  const groups = useGroups();
  const [openSheet, setOpenSheet] = useState<'background' | 'group' | null>(
    null,
  );
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <Card>
        <ListRow
          label="Background"
          icon={faImage}
          value={capitalizeText(draft.background)}
          onPress={() => setOpenSheet('background')}
        />
        <ReminderRow
          counterType={draft.type}
          reminders={listDraftReminders(draft)}
          onChange={reminders => onChange({reminders})}
        />
        <ListRow
          label="Group"
          icon={faFolderOpen}
          value={getGroupName(groups, draft.groupId)}
          onPress={() => setOpenSheet('group')}
        />
      </Card>
      <BackgroundSheet
        isVisible={openSheet === 'background'}
        value={draft.background}
        colour={draft.colour}
        onSelect={background => onChange({background})}
        onClose={closeSheet}
      />
      <GroupPickerSheet
        isVisible={openSheet === 'group'}
        groupId={draft.groupId}
        onSelect={groupId => onChange({groupId})}
        onClose={closeSheet}
      />
    </>
  );
}
