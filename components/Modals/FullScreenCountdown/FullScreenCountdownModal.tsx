import type {ScreenProps} from '../../../types/navigation';
import {useCounterEntry} from '../../Hooks/storeHooks';
import {useAutoClose} from '../../Hooks/useAutoClose';
import {useKeepAwake} from '../../Hooks/useKeepAwake';
import {FullScreenCountdown} from './FullScreenCountdown';

type Props = ScreenProps<'FullScreenCountdown'>;

/** Closes when the countdown is removed or converted; the Counter screen below shows which. */
export function FullScreenCountdownModal({navigation, route}: Props) {
  const counter = useCounterEntry(route.params.counterId)?.counter;
  const isCountdown = counter?.type === 'countdown';
  useKeepAwake();

  useAutoClose(!isCountdown);

  return isCountdown ? (
    <FullScreenCountdown counter={counter} onClose={navigation.goBack} />
  ) : null;
}
