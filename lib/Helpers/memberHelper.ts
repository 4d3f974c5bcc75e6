import type {CounterType} from '../Domain/counter';
import type {InviteRole, Membership, Role} from '../Domain/documents';
import {hashSecret} from '../Domain/secrets';

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  editor: 'Editor',
  viewer: 'Viewer',
};

const ROLE_ABILITIES: Record<CounterType, Record<InviteRole, string>> = {
  up_down: {
    editor: 'count up and down, set and reset',
    viewer: 'watch the count, but not change it',
  },
  countdown: {
    editor: 'follow this countdown, not move it',
    viewer: 'follow this countdown',
  },
  days_since: {
    editor: 'follow this streak and reset it',
    viewer: 'follow this streak, but not reset it',
  },
};

/** Completes the sentence "Editors can …" or "You'll be able to …". */
export function describeRoleAbility(
  counterType: CounterType,
  role: InviteRole,
): string {
  return ROLE_ABILITIES[counterType][role];
}

const TAG_LENGTH = 5;

/** Uses digits, since the letters of a random ID can spell a word. */
function createNameTag(deviceId: string): string {
  const hashValue = parseInt(hashSecret(deviceId).slice(0, 8), 16);
  return `#${String(hashValue).padStart(TAG_LENGTH, '0').slice(-TAG_LENGTH)}`;
}

/**
 * Returns a tag such as `#48213` for each member whose name another member
 * shares, by device ID. A member has the same tag on every phone and counter.
 */
export function getNameTags(
  members: Pick<Membership, 'deviceId' | 'displayName'>[],
): Map<string, string> {
  const nameCounts = new Map<string, number>();
  for (const {displayName} of members) {
    const name = displayName.toLowerCase();
    nameCounts.set(name, (nameCounts.get(name) ?? 0) + 1);
  }
  return new Map(
    members
      .filter(
        ({displayName}) => nameCounts.get(displayName.toLowerCase()) !== 1,
      )
      .map(({deviceId}) => [deviceId, createNameTag(deviceId)]),
  );
}

/** `Sam (you)`, `Sam #48213` or `Sam` */
export function formatMemberName(
  {deviceId, displayName}: Pick<Membership, 'deviceId' | 'displayName'>,
  ownDeviceId: string | null,
  nameTags: Map<string, string>,
): string {
  const suffix = deviceId === ownDeviceId ? '(you)' : nameTags.get(deviceId);
  return suffix ? `${displayName} ${suffix}` : displayName;
}
