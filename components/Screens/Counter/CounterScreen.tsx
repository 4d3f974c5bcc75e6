import type {ScreenProps} from '../../../types/navigation';
import {ScreenFrame} from '../../Controls';
import {useCounterEntry} from '../../Hooks/storeHooks';
import {CounterActions} from './CounterActions';
import {CounterOverview} from './CounterOverview';
import {CounterTabs} from './CounterTabs';
import {CounterTopBar} from './CounterTopBar';
import {MissingCounter} from './MissingCounter';

type Props = ScreenProps<'Counter'>;

export function CounterScreen({route, navigation}: Props) {
  const {counterId} = route.params;
  const entry = useCounterEntry(counterId);
  if (!entry) {
    return <MissingCounter counterId={counterId} />;
  }
  const {counter, membership} = entry;
  return (
    <ScreenFrame key={counterId} heroColour={counter.colour}>
      <CounterTopBar counter={counter} exit="back" onExit={navigation.goBack}>
        <CounterActions counter={counter} membership={membership} />
      </CounterTopBar>
      <CounterTabs
        counter={counter}
        header={<CounterOverview entry={entry} />}
      />
    </ScreenFrame>
  );
}
