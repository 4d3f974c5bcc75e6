import {faArrowRotateLeft} from '@fortawesome/free-solid-svg-icons/faArrowRotateLeft';
import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {faMedal} from '@fortawesome/free-solid-svg-icons/faMedal';
import {useState} from 'react';
import type {DaysSinceInfo, Streak} from '../../../../lib/Domain/counter';
import type {Role} from '../../../../lib/Domain/documents';
import {hasRole} from '../../../../lib/Domain/roles';
import {formatDate} from '../../../../lib/Helpers/dateTimeHelper';
import {formatNumber} from '../../../../lib/Helpers/numberHelper';
import {formatStreakBreakdown} from '../../../../lib/Helpers/streakHelper';
import {Button, Card, IconTile, ListRow} from '../../../Controls';
import {useLocale} from '../../../Hooks/storeHooks';
import {CounterReminderRow} from '../../../Modals/Reminders/CounterReminderRow';
import {MilestoneSheet} from './MilestoneSheet';
import {MilestoneTrack} from './MilestoneTrack';
import {PastStreaksSheet} from './PastStreaksSheet';
import {ResetStreakSheet} from './ResetStreakSheet';
import {useElapsedDays} from './useElapsedDays';

interface Props {
  counter: DaysSinceInfo;
  streak: Streak | null;
  role: Role;
}

type SheetName = 'milestones' | 'past_streaks' | 'reset';

export function StreakDetails({counter, streak, role}: Props) {
  const locale = useLocale();
  const days = useElapsedDays(counter.startAt);
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const closeSheet = () => setSheet(null);
  const pastStreakCount = streak?.pastStreaks.length ?? 0;
  const isOwner = role === 'owner';
  const canReset = hasRole(role, 'editor');

  return (
    <>
      <Card>
        <MilestoneTrack counter={counter} elapsedDays={days} />
        {isOwner && (
          <ListRow
            icon={faMedal}
            label="Edit milestones"
            onPress={() => setSheet('milestones')}
          />
        )}
      </Card>
      {canReset && (
        <Button
          label="Reset streak"
          icon={faArrowRotateLeft}
          variant="tinted"
          colour={counter.colour}
          onPress={() => setSheet('reset')}
        />
      )}
      <Card>
        <ListRow
          leading={<IconTile icon={faCalendarDay} colour={counter.colour} />}
          label={formatStreakBreakdown(counter.startAt, days, locale)}
          subtitle={`Since ${formatDate(counter.startAt, locale)}`}
          isStrong
        />
        {pastStreakCount > 0 && (
          <ListRow
            icon={faClockRotateLeft}
            label="Past streaks"
            value={formatNumber(pastStreakCount, locale)}
            onPress={() => setSheet('past_streaks')}
          />
        )}
        <CounterReminderRow counterId={counter.id} />
      </Card>
      {sheet === 'milestones' && isOwner && (
        <MilestoneSheet counter={counter} onClose={closeSheet} />
      )}
      {sheet === 'past_streaks' && streak && (
        <PastStreaksSheet
          streak={streak}
          colour={counter.colour}
          onClose={closeSheet}
        />
      )}
      {sheet === 'reset' && canReset && (
        <ResetStreakSheet
          counter={counter}
          streak={streak}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
