import {DEFAULT_ICONS} from '../../../lib/Domain/appearance';
import type {ParsedRequest} from '../../../lib/Domain/callables';
import {getCountdownStatus, getViewerDate} from '../../../lib/Domain/countdown';
import type {
  CountdownCounter,
  DaysSinceCounter,
} from '../../../lib/Domain/counter';
import {DEFAULT_MILESTONES} from '../../../lib/Domain/daysSince';
import {deleteMatches} from '../core/bulkWrites';
import type {CallerContext} from '../core/caller';
import {getCollections} from '../core/collections';
import {createFieldError} from '../core/errors';
import {requireType, runMemberTransaction} from './memberAccess';
import {createEmptyStreak, writeStreak} from './streakDocument';

function buildDaysSinceCounter(
  countdown: CountdownCounter,
  startAt: string,
  timeZone: string,
): DaysSinceCounter {
  const {id, ownerDeviceId, memberCount, name, colour, icon} = countdown;
  const {background, version, createdAt, updatedAt} = countdown;
  return {
    id,
    ownerDeviceId,
    memberCount,
    name,
    colour,
    icon: icon === DEFAULT_ICONS.countdown ? DEFAULT_ICONS.days_since : icon,
    background,
    type: 'days_since',
    startAt,
    timeZone,
    milestones: DEFAULT_MILESTONES,
    value: 0,
    version: version + 1,
    createdAt,
    updatedAt,
    deletedAt: null,
  };
}

/** A repeated request finds a days-since counter and changes nothing. */
export async function convertCountdown(
  context: CallerContext,
  {counterId, timeZone}: ParsedRequest<'convertCountdown'>,
): Promise<void> {
  await runMemberTransaction(
    context,
    {counterId, minimumRole: 'owner'},
    async (draft, {actor}) => {
      if (draft.counter.type === 'days_since') {
        return;
      }
      const countdown = requireType(draft.counter, 'countdown');
      const {phase, occurrence} = getCountdownStatus(countdown, draft.nowMs);
      if (phase === 'upcoming') {
        throw createFieldError('counterId', 'must name a passed countdown');
      }
      const startAt = getViewerDate(countdown, occurrence, timeZone);
      draft.counter = buildDaysSinceCounter(countdown, startAt, timeZone);
      draft.cancelNotice('event_reached');
      draft.cancelNotice('date_moved');
      writeStreak(draft, createEmptyStreak(counterId));
      draft.addEntry(actor, {action: 'settings', detail: {kind: 'converted'}});
      draft.saveChanges();
    },
  );
  // A days-since counter has no event, and its editor cannot remove these reminders.
  const {reminders} = getCollections(context.firestore);
  await deleteMatches([
    reminders
      .where('counterId', '==', counterId)
      .where('kind', '==', 'before_event'),
  ]);
}
