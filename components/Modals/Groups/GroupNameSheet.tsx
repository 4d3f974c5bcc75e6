import type {Group} from '../../../lib/Domain/documents';
import {isDuplicateGroupName} from '../../../lib/Domain/groups';
import {MAX_GROUP_NAME_LENGTH, MAX_GROUPS} from '../../../lib/Domain/limits';
import {createGroup, renameGroup} from '../../../lib/Services/groupService';
import {useGroups} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';
import {NameSheet} from '../NameSheet';

interface Props {
  /** The group to rename; omitted to create one. */
  group?: Group;
  onCreated?(groupId: string): void;
  onClose(): void;
}

/** Open while mounted. */
export function GroupNameSheet({group, onCreated, onClose}: Props) {
  const context = useAppContext();
  const otherGroups = useGroups().filter(({id}) => id !== group?.id);

  function findError(name: string): string | null {
    if (!group && otherGroups.length >= MAX_GROUPS) {
      return `You have ${MAX_GROUPS} groups. Delete one first.`;
    }
    return isDuplicateGroupName(name, otherGroups)
      ? 'You already have a group with this name'
      : null;
  }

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

  async function saveName(name: string) {
    if (await writeName(name)) {
      onClose();
    }
  }

  return (
    <NameSheet
      title={group ? 'Rename group' : 'New group'}
      fieldLabel="Group name"
      placeholder="Family, Work, Fitness…"
      submitLabel={group ? 'Save name' : 'Create group'}
      initialName={group?.name}
      maxCodePoints={MAX_GROUP_NAME_LENGTH}
      findError={findError}
      onSubmit={saveName}
      onClose={onClose}
    />
  );
}
