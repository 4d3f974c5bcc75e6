import {StyleSheet, View} from 'react-native';
import {
  getCountdownProgress,
  type Occurrence,
} from '../../../../lib/Domain/countdown';
import type {CountdownInfo} from '../../../../lib/Domain/counter';
import {MINUTE_MS, SECOND_MS} from '../../../../lib/Domain/durations';
import {getCountdownFigures} from '../../../../lib/Helpers/countdownFigureHelper';
import {StatTile} from '../../../Controls';
import {useLocale} from '../../../Hooks/storeHooks';
import {useNow} from '../../../Hooks/useNow';
import {NumberRing} from '../NumberRing';
import {useCountdownUnit} from './useCountdownUnit';

interface Props {
  counter: CountdownInfo;
  occurrence: Occurrence;
  ringSize: number;
}

/** The ring and the ticking figures of an upcoming event. In the last minute the ring empties. */
export function CountdownDial({counter, occurrence, ringSize}: Props) {
  const locale = useLocale();
  const nowMs = useNow(SECOND_MS);
  const unit = useCountdownUnit(counter.id);
  const {main, details} = getCountdownFigures(
    counter,
    occurrence,
    unit,
    nowMs,
    locale,
  );
  const progress =
    main.unit === 'second'
      ? (occurrence.at - nowMs) / MINUTE_MS
      : getCountdownProgress(counter, occurrence, nowMs);
  const isLastHour = main.unit === 'minute' || main.unit === 'second';
  const ringFigures = isLastHour ? [main, ...details] : [main];
  const caption = `${main.label} to go`;
  return (
    <>
      <View
        accessible
        role="timer"
        aria-label={`${main.text} ${caption}`}
        style={styles.ring}>
        <NumberRing
          size={ringSize}
          progress={progress}
          icon={counter.icon}
          value={main.count}
          text={ringFigures.map(({text}) => text).join(':')}
          caption={caption}
          fontScale={main.unit === 'second' ? 0.44 : undefined}
        />
      </View>
      {!isLastHour && (
        <View style={styles.tiles}>
          {details.map(figure => (
            <StatTile
              key={figure.unit}
              value={figure.text}
              label={figure.label}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ring: {alignSelf: 'center', marginBottom: 4},
  tiles: {flexDirection: 'row', gap: 8},
});
