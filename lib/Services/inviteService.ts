/** What an owner does with an invite link, and what its recipient does. */
import {subscribeToInvite} from '../Apis/inviteApi';
import type {Unsubscribe} from '../Platform/system';
import {runServerAction} from './actionService';
import type {AppContext} from './appContext';
import {waitForCounter} from './counterService';
import {composeMail} from './mailService';
import {runWithFailureToast, showDialog} from './overlayService';

function composeInviteText(counterName: string, link: string): string {
  return `Count along with me on “${counterName}”. No account needed:\n${link}`;
}

export function shareInvite(
  context: AppContext,
  counterName: string,
  link: string,
): Promise<void> {
  return runWithFailureToast(
    context,
    "Couldn't share the invite. Copy the link instead.",
    () =>
      context.services.shareSheet.shareText(
        composeInviteText(counterName, link),
      ),
  );
}

/** The recipient's address is typed into the mail app, so it never reaches this one. */
export function mailInvite(
  context: AppContext,
  counterName: string,
  link: string,
): Promise<void> {
  return composeMail(context, {
    subject: `Join “${counterName}” on Countalong`,
    body: composeInviteText(counterName, link),
  });
}

export async function revokeInvite(
  context: AppContext,
  token: string,
): Promise<void> {
  const isConfirmed = await showDialog(context, {
    icon: 'warning',
    title: 'Revoke this link?',
    message:
      'The link and its QR code stop working. People who already joined stay.',
    confirmLabel: 'Revoke link',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
  if (isConfirmed) {
    await runServerAction(context, 'revokeInvite', {token});
  }
}

/** Calls `listener` once the link is revoked, by hand or by a change to the members. */
export function watchRevocation(
  {database}: AppContext,
  token: string,
  listener: () => void,
): Unsubscribe {
  return subscribeToInvite(
    database,
    token,
    invite => invite?.revoked && listener(),
  );
}

/** A full counter and a dead invite are left to the caller: neither is this device's limit. */
export async function acceptInvite(context: AppContext, token: string) {
  const result = await runServerAction(context, 'joinCounter', {token}, [
    'invalid_invite',
    'member_limit_exceeded',
  ]);
  if (result.isOk) {
    await waitForCounter(context, result.value.counterId);
  }
  return result;
}
