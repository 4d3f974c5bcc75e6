import {subscribeToMembers} from '../Apis/counterApi';
import type {InviteRole, Membership} from '../Domain/documents';
import {FREE_COUNTER_LIMIT, FREE_MEMBER_LIMIT} from '../Domain/limits';
import type {Unsubscribe} from '../Platform/system';
import {runServerAction} from './actionService';
import type {AppContext} from './appContext';
import {composeMail} from './mailService';
import {showDialog} from './overlayService';

export function watchMembers(
  {database}: AppContext,
  counterId: string,
  listener: (members: Membership[]) => void,
  maxCount?: number,
): Unsubscribe {
  return subscribeToMembers(database, counterId, listener, maxCount);
}

export async function removeMember(
  context: AppContext,
  {counterId, deviceId, displayName}: Membership,
): Promise<void> {
  const isConfirmed = await showDialog(context, {
    icon: 'delete',
    title: `Remove ${displayName}?`,
    message:
      "This also revokes the counter's invite links, so they can't join again with an old one.",
    confirmLabel: 'Remove',
    cancelLabel: 'Cancel',
    isDestructive: true,
  });
  if (isConfirmed) {
    await runServerAction(context, 'removeMember', {counterId, deviceId});
  }
}

export async function changeMemberRole(
  context: AppContext,
  {counterId, deviceId, displayName}: Membership,
  role: InviteRole,
): Promise<void> {
  const isConfirmed =
    role === 'editor' ||
    (await showDialog(context, {
      icon: 'question',
      title: `Make ${displayName} a viewer?`,
      message:
        "This also revokes the counter's editor links, so they can't use one to edit again.",
      confirmLabel: 'Change role',
      cancelLabel: 'Cancel',
    }));
  if (isConfirmed) {
    await runServerAction(context, 'changeMemberRole', {
      counterId,
      deviceId,
      role,
    });
  }
}

export async function transferOwnership(
  context: AppContext,
  {counterId, deviceId, displayName}: Membership,
): Promise<void> {
  const isConfirmed = await showDialog(context, {
    icon: 'warning',
    title: `Make ${displayName} the owner?`,
    message:
      'You become an editor, and all invite links are revoked. Only they can hand it back.',
    confirmLabel: 'Transfer ownership',
    cancelLabel: 'Cancel',
    isDestructive: true,
  });
  if (!isConfirmed) {
    return;
  }
  // The limits are the recipient's, so this device buying Pro would not lift them.
  const result = await runServerAction(
    context,
    'transferOwnership',
    {counterId, deviceId},
    ['counter_limit_exceeded', 'member_limit_exceeded'],
  );
  const reason = result.isOk ? null : result.reason;
  if (
    reason === 'counter_limit_exceeded' ||
    reason === 'member_limit_exceeded'
  ) {
    await showDialog(context, {
      icon: 'warning',
      title: `${displayName} needs Pro first`,
      message:
        reason === 'counter_limit_exceeded'
          ? `They already own the ${FREE_COUNTER_LIMIT} counters of the free plan.`
          : `This counter has more than the ${FREE_MEMBER_LIMIT} members of the free plan.`,
      confirmLabel: 'OK',
    });
  }
}

export function reportMember(
  context: AppContext,
  {counterId, deviceId, displayName}: Membership,
): Promise<void> {
  return composeMail(context, {
    recipient: context.services.config.supportEmail,
    subject: 'Report a member',
    body: `What happened?\n\n\nMember: ${displayName} (${deviceId})\nCounter: ${counterId}`,
  });
}
