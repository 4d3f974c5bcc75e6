import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {GRADIENT_COLOURS, RADII, TRANSITION_MS} from '../../styles';

interface Props {
  /** 0 to 1 */
  progress: number;
  /** Read by screen readers. */
  label: string;
  color?: string;
  trackColor?: string;
}

export function ProgressBar({
  progress,
  label,
  color = GRADIENT_COLOURS.text,
  trackColor = GRADIENT_COLOURS.track,
}: Props) {
  const percent = Math.min(1, Math.max(0, progress)) * 100;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, {duration: TRANSITION_MS}),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.track, {backgroundColor: trackColor}]}>
      <Animated.View
        style={[styles.fill, {backgroundColor: color}, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {alignSelf: 'stretch', borderRadius: RADII.pill, overflow: 'hidden'},
  fill: {height: 8, borderRadius: RADII.pill},
});
