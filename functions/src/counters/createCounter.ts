import type {ParsedRequest} from '../../../lib/Domain/callables';
import {getTargetInstant} from '../../../lib/Domain/countdown';
import type {CounterSettings} from '../../../lib/Domain/counter';
import {FIRESTORE_FORMAT_VERSION} from '../../../lib/Domain/documents';
import {hasReachedTarget} from '../../../lib/Domain/upDown';
import {requireLiveDevice, type CallerContext} from '../core/caller';
import {createFieldError} from '../core/errors';
import {runOptimisticTransaction} from '../core/optimisticTransaction';
import type {StoredCounter} from '../core/storedDocuments';
import {addMembership} from '../sharing/membershipChanges';
import {CounterDraft} from './counterDraft';
import {getAccessRefs, getActor} from './memberAccess';
import {requireValidSettings} from './settingsValidation';
import {createEmptyStreak, writeStreak} from './streakDocument';
import {acquireCounterSlot} from './tierLimits';

function buildCounter(
  id: string,
  ownerDeviceId: string,
  settings: CounterSettings,
  nowMs: number,
): StoredCounter {
  const isUpDown = settings.type === 'up_down';
  const base = {
    id,
    ownerDeviceId,
    memberCount: 0,
    value: isUpDown ? settings.startValue : 0,
    version: 0,
    createdAt: nowMs,
    updatedAt: nowMs,
    deletedAt: null,
    formatVersion: FIRESTORE_FORMAT_VERSION,
    bookkeeping: {
      revision: 0,
      isTargetReached:
        isUpDown && hasReachedTarget(settings.startValue, settings),
      notices: [],
      dueAt: null,
      throttledUntil: 0,
    },
  };
  return settings.type === 'countdown'
    ? {
        ...base,
        ...settings,
        targetAt: getTargetInstant(settings),
        scheduledAt: nowMs,
      }
    : {...base, ...settings};
}

export function createCounter(
  {firestore, clock, caller}: CallerContext,
  {counterId, groupId, ...settings}: ParsedRequest<'createCounter'>,
): Promise<void> {
  return runOptimisticTransaction(firestore, async transaction => {
    const [storedDevice, existingCounter] = await transaction.getAll(
      ...getAccessRefs(firestore, caller.deviceId, counterId),
    );
    const device = requireLiveDevice(storedDevice, caller);
    if (existingCounter?.ownerDeviceId === device.id) {
      return;
    }
    if (existingCounter) {
      throw createFieldError('counterId', 'must not be in use');
    }
    const nowMs = clock.getNowMs();
    requireValidSettings(settings, null, nowMs);
    acquireCounterSlot(transaction, device);

    const counter = buildCounter(counterId, device.id, settings, nowMs);
    const draft = new CounterDraft(transaction, counter, nowMs);
    addMembership(draft, device, 'owner', groupId);
    if (counter.type === 'days_since') {
      writeStreak(draft, createEmptyStreak(counterId));
    }
    draft.scheduleEventNotice();
    draft.addEntry(getActor(device, caller), {
      action: 'create',
      newValue: counter.type === 'up_down' ? counter.value : null,
    });
    draft.saveChanges();
  });
}
