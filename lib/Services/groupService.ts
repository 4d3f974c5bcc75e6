/** A member's own groups. Changes need a connection; names must be valid and normalized. */
import {
  deleteGroupDocument,
  writeGroup,
  writeGroupName,
  writeGroupSorts,
} from '../Apis/groupApi';
import type {Group} from '../Domain/documents';
import {getNextSort, getSortChanges, UNGROUPED_NAME} from '../Domain/groups';
import {createUuid} from '../Domain/random';
import {requireReachableSession, runAction} from './actionService';
import type {AppContext} from './appContext';
import {updateMembership} from './counterService';
import {showDialog, showToast} from './overlayService';

async function runGroupWrite(
  context: AppContext,
  write: (deviceId: string, groups: Group[]) => Promise<void>,
): Promise<boolean> {
  const {account} = context.stores;
  const {isOk} = await runAction(context, async () => {
    const deviceId = await requireReachableSession(context);
    await write(deviceId, account.getState().groups);
  });
  return isOk;
}

/** Resolves to the new group's ID, or to null after a failure. */
export async function createGroup(
  context: AppContext,
  name: string,
): Promise<string | null> {
  const id = createUuid();
  const isOk = await runGroupWrite(context, (ownerDeviceId, groups) =>
    writeGroup(context.database, {
      id,
      ownerDeviceId,
      name,
      sort: getNextSort(groups),
    }),
  );
  return isOk ? id : null;
}

export function renameGroup(
  context: AppContext,
  groupId: string,
  name: string,
): Promise<boolean> {
  return runGroupWrite(context, () =>
    writeGroupName(context.database, groupId, name),
  );
}

export function moveGroup(
  context: AppContext,
  groupId: string,
  newIndex: number,
): Promise<boolean> {
  return runGroupWrite(context, (_deviceId, groups) =>
    writeGroupSorts(
      context.database,
      getSortChanges(groups, groupId, newIndex),
    ),
  );
}

/** Asks for confirmation. Memberships keep the deleted ID, which then means "Ungrouped". */
export async function deleteGroup(
  context: AppContext,
  group: Group,
): Promise<boolean> {
  const isConfirmed = await showDialog(context, {
    icon: 'delete',
    title: `Delete “${group.name}”?`,
    message: `Its counters move to ${UNGROUPED_NAME}. None of them is deleted.`,
    confirmLabel: 'Delete group',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
  return (
    isConfirmed &&
    runGroupWrite(context, () =>
      deleteGroupDocument(context.database, group.id),
    )
  );
}

export async function moveCounterToGroup(
  context: AppContext,
  counterId: string,
  groupId: string | null,
): Promise<void> {
  if (await updateMembership(context, counterId, {groupId})) {
    showToast(context, {message: 'Counter moved', tone: 'success'});
  }
}

export function toggleSection({stores}: AppContext, sectionId: string): void {
  stores.preferences.setState(({collapsedSectionIds: ids}) => ({
    collapsedSectionIds: ids.includes(sectionId)
      ? ids.filter(id => id !== sectionId)
      : [...ids, sectionId],
  }));
}
