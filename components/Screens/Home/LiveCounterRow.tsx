import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {describeHomeRow} from '../../../lib/Helpers/homeRowHelper';
import {CARD_PADDING} from '../../../styles';
import {CounterRow, type CounterRowHandlers} from '../../Controls';
import {useCounterView, useIsOffline, useLocale} from '../../Hooks/storeHooks';
import {useCountdownNow} from '../../Hooks/useNow';
import {FailedChangesNotice} from '../Counter/FailedChangesNotice';
import {getStepperLayout, RowStepper} from './RowStepper';

interface Props extends CounterRowHandlers {
  counterId: string;
}

export function LiveCounterRow({counterId, ...handlers}: Props) {
  const view = useCounterView(counterId);
  const locale = useLocale();
  const isOffline = useIsOffline();
  const windowSize = useWindowDimensions();
  const nowMs = useCountdownNow(
    view?.counter.type === 'countdown' ? view.counter : null,
  );
  if (!view) {
    return null;
  }
  const {counter} = view;
  const {figure, subtitle} = describeHomeRow(view, isOffline, nowMs, locale);
  const layout = getStepperLayout(figure.text, windowSize);
  const isUpDown = counter.type === 'up_down';
  return (
    <View>
      <CounterRow
        {...handlers}
        counter={counter}
        subtitle={subtitle}
        figure={figure}
        isStacked={isUpDown && layout.isStacked}
        controls={
          isUpDown && (
            <RowStepper
              counter={counter}
              text={figure.text}
              layout={layout}
              isDisabled={view.membership.role === 'viewer'}
              remoteChangeCount={view.remoteChangeCount}
            />
          )
        }
      />
      {view.failedCount > 0 && (
        <View style={styles.failure}>
          <FailedChangesNotice counterId={counterId} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {marginHorizontal: CARD_PADDING, marginBottom: CARD_PADDING},
});
