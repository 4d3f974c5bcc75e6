import type {InvitePreview, ParsedRequest} from '../../../lib/Domain/callables';
import {counterSettingsSchema} from '../../../lib/Domain/counterSettings';
import type {DeviceContext} from '../core/caller';
import {getMembershipRef} from '../core/collections';
import type {Dependencies} from '../core/dependencies';
import {runOptimisticTransaction} from '../core/optimisticTransaction';
import {allowsMemberCount} from '../counters/tierLimits';
import {readInvite, readInvitedCounter} from './inviteDocuments';

/** Returns what anyone who holds `token` may see, or throws `invalid_invite`. */
export async function readInvitePreview(
  {firestore, clock}: Dependencies,
  token: string,
): Promise<InvitePreview> {
  const invite = await readInvite(firestore, token);
  const {storedCounter: counter, owner} = await runOptimisticTransaction(
    firestore,
    transaction => readInvitedCounter(transaction, invite, clock.getNowMs()),
  );
  return {
    counterId: counter.id,
    settings: {
      ...counterSettingsSchema.parse(counter),
      ...(counter.type === 'countdown' && {targetAt: counter.targetAt}),
    },
    value: counter.value,
    scheduledAt:
      counter.type === 'countdown' ? counter.scheduledAt : counter.createdAt,
    role: invite.role,
    ownerName: owner.displayName,
    memberCount: counter.memberCount,
    isFull: !allowsMemberCount(owner, counter.memberCount + 1),
    isMember: false,
  };
}

export async function getInvitePreview(
  context: DeviceContext,
  {token}: ParsedRequest<'getInvitePreview'>,
): Promise<InvitePreview> {
  const {firestore, device} = context;
  const preview = await readInvitePreview(context, token);
  const ref = getMembershipRef(firestore, preview.counterId, device.id);
  const {exists: isMember} = await ref.get();
  return {...preview, isMember, isFull: preview.isFull && !isMember};
}
