import type {CountdownStatus} from '../../../../lib/Domain/countdown';
import {DAY_MS} from '../../../../lib/Domain/durations';
import {Confetti} from '../../../Controls';
import {useCelebration} from '../../../Hooks/useCelebration';

interface Props {
  counterId: string;
  status: CountdownStatus;
  nowMs: number;
}

/** Plays at zero, or when the counter is first opened within a day of it. */
export function EventConfetti({counterId, status, nowMs}: Props) {
  const {at} = status.occurrence;
  const isRecent = status.phase !== 'upcoming' && nowMs - at < DAY_MS;
  const playedId = useCelebration(counterId, isRecent ? `event-${at}` : null);
  return playedId === null ? null : <Confetti key={playedId} />;
}
