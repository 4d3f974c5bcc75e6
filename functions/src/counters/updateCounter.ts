import {isDeepStrictEqual} from 'node:util';
import type {ParsedRequest} from '../../../lib/Domain/callables';
import {
  findOccurrenceAfter,
  getTargetInstant,
} from '../../../lib/Domain/countdown';
import type {
  CountdownSettings,
  CounterSettings,
} from '../../../lib/Domain/counter';
import {
  counterSettingsSchema,
  hasScheduleChanged,
} from '../../../lib/Domain/counterSettings';
import type {EventTime} from '../../../lib/Domain/documents';
import {clampValue, hasReachedTarget} from '../../../lib/Domain/upDown';
import type {CallerContext} from '../core/caller';
import {createFieldError} from '../core/errors';
import {parseInput} from '../core/validation';
import type {Actor, CounterDraft, EntryContent} from './counterDraft';
import {requireType, runMemberTransaction} from './memberAccess';
import {requireValidSettings} from './settingsValidation';

type Request = ParsedRequest<'updateCounter'>;
type EntryFields = Omit<EntryContent, 'action'>;

function mergeSettings(
  previous: CounterSettings,
  changes: Omit<Request, 'counterId'>,
): CounterSettings {
  const foreignField = Object.keys(changes).find(field => !(field in previous));
  if (foreignField) {
    throw createFieldError(foreignField, `must be absent for ${previous.type}`);
  }
  return parseInput(counterSettingsSchema, {...previous, ...changes});
}

function getEventTime(settings: CountdownSettings): EventTime {
  const {targetLocalDateTime, timeZone, isAllDay} = settings;
  return {targetLocalDateTime, timeZone, isAllDay};
}

function applyScheduleChange(
  draft: CounterDraft,
  actor: Actor,
  previous: CountdownSettings,
): EntryFields {
  const counter = requireType(draft.counter, 'countdown');
  if (hasScheduleChanged(previous, counter)) {
    draft.scheduleEventNotice();
  }
  const oldTime = getEventTime(previous);
  const newTime = getEventTime(counter);
  if (isDeepStrictEqual(oldTime, newTime)) {
    // A change of recurrence alone can move the next occurrence.
    const oldNext = findOccurrenceAfter(previous, draft.nowMs);
    const newNext = findOccurrenceAfter(counter, draft.nowMs);
    if (oldNext?.at !== newNext?.at) {
      draft.queueNotice({kind: 'date_moved'}, actor.deviceId);
    }
    return {};
  }
  counter.targetAt = getTargetInstant(counter);
  counter.scheduledAt = draft.nowMs;
  draft.queueNotice({kind: 'date_moved'}, actor.deviceId);
  return {detail: {kind: 'moved', oldTime, newTime}};
}

function applyBoundsChange(
  draft: CounterDraft,
  actor: Actor,
  previousTarget: number | null,
): EntryFields {
  const counter = requireType(draft.counter, 'up_down');
  const oldValue = counter.value;
  const newValue = clampValue(oldValue, counter);
  if (counter.target !== previousTarget) {
    draft.bookkeeping.isTargetReached = hasReachedTarget(newValue, counter);
    draft.cancelNotice('target_reached');
  }
  if (newValue === oldValue) {
    return {};
  }
  counter.value = newValue;
  counter.version += 1;
  draft.queueNotice({kind: 'value_changed', value: newValue}, actor.deviceId);
  return {oldValue, newValue};
}

/** Updates what derives from the settings. Returns the fields of the `settings` entry. */
function applyConsequences(
  draft: CounterDraft,
  actor: Actor,
  previous: CounterSettings,
): EntryFields {
  switch (previous.type) {
    case 'up_down':
      return applyBoundsChange(draft, actor, previous.target);
    case 'countdown':
      return applyScheduleChange(draft, actor, previous);
    case 'days_since': {
      const counter = requireType(draft.counter, 'days_since');
      counter.version += counter.startAt === previous.startAt ? 0 : 1;
      return {};
    }
  }
}

export function updateCounter(
  context: CallerContext,
  {counterId, ...changes}: Request,
): Promise<void> {
  return runMemberTransaction(
    context,
    {counterId, minimumRole: 'owner'},
    async (draft, {actor}) => {
      const previous = counterSettingsSchema.parse(draft.counter);
      const settings = mergeSettings(previous, changes);
      if (isDeepStrictEqual(settings, previous)) {
        return;
      }
      requireValidSettings(settings, previous, draft.nowMs);
      Object.assign(draft.counter, settings);

      const [oldName, newName] = [previous.name, settings.name];
      if (newName !== oldName) {
        draft.addEntry(actor, {
          action: 'rename',
          detail: {kind: 'renamed', oldName, newName},
        });
      }
      if (!isDeepStrictEqual({...settings, name: oldName}, previous)) {
        const fields = applyConsequences(draft, actor, previous);
        draft.addEntry(actor, {action: 'settings', ...fields});
      }
      draft.saveChanges();
    },
  );
}
