import {faFolder} from '@fortawesome/free-solid-svg-icons/faFolder';
import {faInbox} from '@fortawesome/free-solid-svg-icons/faInbox';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useState} from 'react';
import {findGroup, UNGROUPED_NAME} from '../../../lib/Domain/groups';
import {Button, OptionSheet} from '../../Controls';
import {useGroups} from '../../Hooks/storeHooks';
import {GroupNameSheet} from './GroupNameSheet';

interface Props {
  isVisible: boolean;
  groupId: string | null;
  onSelect(groupId: string | null): void;
  onClose(): void;
}

export function GroupPickerSheet({
  isVisible,
  groupId,
  onSelect,
  onClose,
}: Props) {
  const groups = useGroups();
  const [isCreating, setIsCreating] = useState(false);
  const options = [
    ...groups.map(({id, name}) => ({value: id, label: name, icon: faFolder})),
    {value: null, label: UNGROUPED_NAME, icon: faInbox},
  ];
  if (isVisible && isCreating) {
    return (
      <GroupNameSheet
        onCreated={newGroupId => {
          onClose();
          onSelect(newGroupId);
        }}
        onClose={() => setIsCreating(false)}
      />
    );
  }
  return (
    <OptionSheet
      isVisible={isVisible}
      title="Choose a group"
      options={options}
      value={findGroup(groups, groupId)?.id ?? null}
      onSelect={onSelect}
      onClose={onClose}
      footer={
        <Button
          label="New group"
          icon={faPlus}
          variant="tinted"
          onPress={() => setIsCreating(true)}
        />
      }
    />
  );
}
