import {useState} from 'react';
import type {Group} from '../../../lib/Domain/documents';
import {isDuplicateGroupName} from '../../../lib/Domain/groups';
import {MAX_GROUP_NAME_LENGTH, MAX_GROUPS} from '../../../lib/Domain/limits';
import {normalizeName} from '../../../lib/Domain/names';
import {getNameError} from '../../../lib/Helpers/nameHelper';
import {createGroup, renameGroup} from '../../../lib/Services/groupService';
import {Button, Sheet, TextField} from '../../Controls';
import {useAppContext} from '../../Hooks/useAppContext';
import {useBusyTask} from '../../Hooks/useBusyTask';
import {useGroups} from './useGroups';

interface Props {
  /** The group to rename; omitted to create one. */
  group?: Group;
  onCreated?(groupId: string): void;
  onClose(): void;
}

function findGroupError(name: string, otherGroups: Group[]): string | null {
  return isDuplicateGroupName(name, otherGroups)
    ? 'You already have a group with this name'
    : getNameError(name, MAX_GROUP_NAME_LENGTH);
}

/** Open while mounted. */
export function GroupNameSheet({group, onCreated, onClose}: Props) {
  const context = useAppContext();
  const otherGroups = useGroups().filter(({id}) => id !== group?.id);
  const [text, setText] = useState(group?.name ?? '');
  const [error, setError] = useState<string | null>(null);
  const [isSaving, runTask] = useBusyTask();

  async function writeName(name: string): Promise<boolean> {
    if (group) {
      return renameGroup(context, group.id, name);
    }
    const groupId = await createGroup(context, name);
    if (groupId) {
      onCreated?.(groupId);
    }
    return groupId !== null;
  }

  async function saveName() {
    const name = normalizeName(text);
    const message =
      !group && otherGroups.length >= MAX_GROUPS
        ? `You have ${MAX_GROUPS} groups. Delete one first.`
        : findGroupError(name, otherGroups);
    setError(message);
    if (!message && (await runTask(() => writeName(name)))) {
      onClose();
    }
  }

  return (
    <Sheet
      isVisible
      title={group ? 'Rename group' : 'New group'}
      onClose={onClose}
      footer={
        <Button
          label={group ? 'Save name' : 'Create group'}
          isBusy={isSaving}
          onPress={saveName}
        />
      }>
      <TextField
        label="Group name"
        placeholder="Family, Work, Fitness…"
        value={text}
        onChangeText={newText => {
          setText(newText);
          setError(null);
        }}
        error={error}
        maxCodePoints={MAX_GROUP_NAME_LENGTH}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={isSaving ? undefined : saveName}
      />
    </Sheet>
  );
}
