import {faRepeat} from '@fortawesome/free-solid-svg-icons/faRepeat';
import {StyleSheet, View} from 'react-native';
import {
  findOccurrenceAfter,
  type CountdownStatus,
} from '../../../../lib/Domain/countdown';
import type {CountdownInfo} from '../../../../lib/Domain/counter';
import {describeReachedEvent} from '../../../../lib/Helpers/countdownHelper';
import {formatOccurrence} from '../../../../lib/Helpers/dateTimeHelper';
import {GRADIENT_COLOURS} from '../../../../styles';
import {COUNTER_ICONS} from '../../../../styles/counterIcons';
import {
  AppText,
  Icon,
  Pill,
  ProgressRing,
  useLiveAnnouncement,
} from '../../../Controls';
import {useLocale} from '../../../Hooks/storeHooks';

interface Props {
  counter: CountdownInfo;
  status: CountdownStatus;
  nowMs: number;
  ringSize: number;
}

/** An event that is on today or has passed. */
export function ReachedEvent({counter, status, nowMs, ringSize}: Props) {
  const locale = useLocale();
  const next = findOccurrenceAfter(counter, nowMs);
  const title = status.phase === 'today' ? 'Today' : 'Event passed';
  useLiveAnnouncement(title);
  return (
    <View style={styles.container}>
      <ProgressRing progress={1} size={ringSize}>
        <Icon
          icon={COUNTER_ICONS[counter.icon]}
          size={ringSize * 0.36}
          color={GRADIENT_COLOURS.text}
        />
      </ProgressRing>
      <View collapsable={false} aria-live="polite" style={styles.title}>
        <AppText role="heading" variant="title" tone="onGradient" isCentered>
          {title}
        </AppText>
      </View>
      <AppText tone="onGradient" isCentered>
        {describeReachedEvent(counter, status, nowMs, locale)}
      </AppText>
      {next && (
        <View style={styles.next}>
          <Pill
            icon={faRepeat}
            label={`Next: ${formatOccurrence(counter, next, nowMs, locale)}`}
            color={GRADIENT_COLOURS.text}
            backgroundColor={GRADIENT_COLOURS.shade}
            isLarge
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', paddingVertical: 10},
  title: {marginTop: 20, marginBottom: 2},
  next: {marginTop: 14},
});
