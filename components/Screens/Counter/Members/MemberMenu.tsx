import {faCrown} from '@fortawesome/free-solid-svg-icons/faCrown';
import {faEye} from '@fortawesome/free-solid-svg-icons/faEye';
import {faFlag} from '@fortawesome/free-solid-svg-icons/faFlag';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faRightFromBracket} from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import {faUserMinus} from '@fortawesome/free-solid-svg-icons/faUserMinus';
import type {Membership} from '../../../../lib/Domain/documents';
import {leaveCounter} from '../../../../lib/Services/counterService';
import {
  changeMemberRole,
  removeMember,
  reportMember,
  transferOwnership,
} from '../../../../lib/Services/memberService';
import type {CounterEntry} from '../../../../lib/Stores/counterStore';
import {MenuSheet} from '../../../Controls';
import {useAppContext} from '../../../Hooks/useAppContext';

interface Props {
  entry: CounterEntry;
  member: Membership;
  /** The name as listed, with the tag that tells equal names apart. */
  name: string;
  onClose(): void;
  onLeft(): void;
}

export function MemberMenu({entry, member, name, onClose, onLeft}: Props) {
  const context = useAppContext();
  const isSelf = member.deviceId === entry.membership.deviceId;
  const canManage = entry.membership.role === 'owner' && !isSelf;
  const namedMember = {...member, displayName: name};

  async function confirmLeaving() {
    if (await leaveCounter(context, entry.counter)) {
      onLeft();
    }
  }

  return (
    <MenuSheet
      isVisible
      title={name}
      onClose={onClose}
      items={[
        canManage &&
          member.role === 'viewer' && {
            label: 'Make editor',
            icon: faPen,
            onPress: () => changeMemberRole(context, namedMember, 'editor'),
          },
        canManage &&
          member.role === 'editor' && {
            label: 'Make viewer',
            icon: faEye,
            onPress: () => changeMemberRole(context, namedMember, 'viewer'),
          },
        canManage && {
          label: 'Make owner',
          icon: faCrown,
          onPress: () => transferOwnership(context, namedMember),
        },
        !isSelf && {
          label: 'Report',
          icon: faFlag,
          onPress: () => reportMember(context, member),
        },
        canManage && {
          label: 'Remove from counter',
          icon: faUserMinus,
          isDestructive: true,
          onPress: () => removeMember(context, namedMember),
        },
        isSelf && {
          label: 'Leave counter',
          icon: faRightFromBracket,
          isDestructive: true,
          onPress: confirmLeaving,
        },
      ]}
    />
  );
}
