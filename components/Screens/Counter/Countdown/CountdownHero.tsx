import {faExpand} from '@fortawesome/free-solid-svg-icons/faExpand';
import {useNavigation} from '@react-navigation/native';
import {getCountdownStatus} from '../../../../lib/Domain/countdown';
import type {CountdownInfo} from '../../../../lib/Domain/counter';
import {HOUR_MS} from '../../../../lib/Domain/durations';
import {setCountdownUnit} from '../../../../lib/Services/countdownService';
import {Button, SegmentedControl} from '../../../Controls';
import {useAppContext} from '../../../Hooks/useAppContext';
import {useNow} from '../../../Hooks/useNow';
import {CountdownDial} from './CountdownDial';
import {EventConfetti} from './EventConfetti';
import {ReachedEvent} from './ReachedEvent';
import {useCountdownUnit} from './useCountdownUnit';

interface Props {
  counter: CountdownInfo;
}

const UNIT_OPTIONS = [
  {value: 'days', label: 'Days'},
  {value: 'weeks', label: 'Weeks'},
  {value: 'sleeps', label: 'Sleeps'},
  {value: 'hours', label: 'Hours'},
] as const;

export function CountdownHero({counter}: Props) {
  const context = useAppContext();
  const navigation = useNavigation();
  const nowMs = useNow();
  const unit = useCountdownUnit(counter.id);
  const status = getCountdownStatus(counter, nowMs);
  const {occurrence} = status;

  if (status.phase !== 'upcoming') {
    return (
      <>
        <ReachedEvent
          counter={counter}
          status={status}
          nowMs={nowMs}
          ringSize={148}
        />
        <EventConfetti counterId={counter.id} status={status} nowMs={nowMs} />
      </>
    );
  }
  return (
    <>
      <CountdownDial counter={counter} occurrence={occurrence} ringSize={208} />
      {occurrence.at - nowMs < HOUR_MS ? (
        <Button
          label="Watch in full screen"
          icon={faExpand}
          variant="onGradient"
          colour={counter.colour}
          onPress={() =>
            navigation.navigate('FullScreenCountdown', {counterId: counter.id})
          }
        />
      ) : (
        <SegmentedControl
          label="Count in"
          options={UNIT_OPTIONS}
          value={unit}
          gradientColour={counter.colour}
          onChange={chosen => setCountdownUnit(context, counter.id, chosen)}
        />
      )}
    </>
  );
}
