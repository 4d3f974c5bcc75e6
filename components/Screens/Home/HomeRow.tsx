import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import type {CounterEntry} from '../../../lib/Stores/counterStore';
import {CardSegment} from '../../Controls';
import {LiveCounterRow} from './LiveCounterRow';
import type {RowSheet} from './RowSheets';
import {SwipeableRow} from './SwipeableRow';
import {useRowActions} from './useRowActions';

interface Props {
  entry: CounterEntry;
  isFirst: boolean;
  isLast: boolean;
  onOpenSheet(sheet: RowSheet): void;
}

/** A row's navigation and actions. Taps and clock ticks re-render only the LiveCounterRow inside. */
export const HomeRow = memo(function HomeRowView({
  entry,
  isFirst,
  isLast,
  onOpenSheet,
}: Props) {
  const navigation = useNavigation();
  const counterId = entry.counter.id;
  const listRowActions = useRowActions();
  const actions = listRowActions(entry, () =>
    onOpenSheet({kind: 'group', counterId}),
  );
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <SwipeableRow actions={actions}>
        {isRevealed => (
          <LiveCounterRow
            counterId={counterId}
            onPress={() =>
              !isRevealed && navigation.navigate('Counter', {counterId})
            }
            onLongPress={() =>
              !isRevealed && onOpenSheet({kind: 'menu', counterId})
            }
            accessibilityActions={actions.map(({label}) => ({
              name: label,
              label,
            }))}
            onAccessibilityAction={({nativeEvent}) =>
              actions
                .find(({label}) => label === nativeEvent.actionName)
                ?.onPress()
            }
          />
        )}
      </SwipeableRow>
    </CardSegment>
  );
});
