import type {Role} from './documents';

const ROLE_RANKS: Record<Role, number> = {viewer: 0, editor: 1, owner: 2};

/** Returns whether `role` has at least the rights of `minimumRole`. */
export function hasRole(role: Role, minimumRole: Role): boolean {
  return ROLE_RANKS[role] >= ROLE_RANKS[minimumRole];
}
