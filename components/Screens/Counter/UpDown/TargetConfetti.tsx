import {useEffect, useState} from 'react';
import type {UpDownInfo} from '../../../../lib/Domain/counter';
import {hasReachedTarget} from '../../../../lib/Domain/upDown';
import {Confetti} from '../../../Controls';
import {useAppContext} from '../../../Hooks/useAppContext';
import {useCelebration} from '../../../Hooks/useCelebration';
import {useCounterSelection} from '../../../Hooks/useCounterSelection';

interface Props {
  counter: UpDownInfo;
}

/** Celebrates the target once, and again only after the value has been back at `startValue`. */
export function TargetConfetti({counter}: Props) {
  const {preferences} = useAppContext().stores;
  const {id, startValue, target} = counter;
  const [reachedId, setReachedId] = useState<string | null>(null);
  const position = useCounterSelection(id, view => {
    const value = view?.counter.value ?? startValue;
    if (value === startValue) {
      return 'at_start';
    }
    return hasReachedTarget(value, counter) ? 'at_target' : 'between';
  });

  useEffect(() => {
    const {[id]: playedId, ...celebrationIds} =
      preferences.getState().celebrationIds;
    if (position === 'at_target') {
      setReachedId(`target_${target}`);
    } else if (position === 'at_start' && playedId) {
      setReachedId(null);
      preferences.setState({celebrationIds});
    }
  }, [preferences, id, target, position]);

  const celebrationId = useCelebration(id, reachedId);
  return celebrationId ? <Confetti key={celebrationId} /> : null;
}
