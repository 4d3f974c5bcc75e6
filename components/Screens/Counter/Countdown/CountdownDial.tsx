import {StyleSheet, View} from 'react-native';
import {
  getCountdownProgress,
  type Occurrence,
} from '../../../../lib/Domain/countdown';
import type {CountdownInfo} from '../../../../lib/Domain/counter';
import {MINUTE_MS, SECOND_MS} from '../../../../lib/Domain/durations';
import {getCountdownFigures} from '../../../../lib/Helpers/countdownFigureHelper';
import {GRADIENT_COLOURS, MAX_DISPLAY_FONT_SCALE} from '../../../../styles';
import {
  AppText,
  COUNTER_ICONS,
  Icon,
  ProgressRing,
  RollingNumber,
  StatTile,
} from '../../../Controls';
import {useLocale} from '../../../Hooks/storeHooks';
import {useNow} from '../../../Hooks/useNow';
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
  const caption = `${main.label} to go`;
  return (
    <>
      <View
        accessible
        role="timer"
        aria-label={`${main.text} ${caption}`}
        style={styles.ring}>
        <ProgressRing progress={progress} size={ringSize}>
          <Icon
            icon={COUNTER_ICONS[counter.icon]}
            size={ringSize * 0.11}
            color={GRADIENT_COLOURS.text}
          />
          <RollingNumber
            value={main.count}
            text={main.text}
            maxFontSize={ringSize * 0.38}
            maxWidth={ringSize * 0.76}
          />
          <AppText
            variant="label"
            tone="onGradient"
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
            style={styles.caption}>
            {caption}
          </AppText>
        </ProgressRing>
      </View>
      {details.length > 0 && (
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
  caption: {marginTop: -4, marginBottom: 6},
  tiles: {flexDirection: 'row', gap: 8},
});
