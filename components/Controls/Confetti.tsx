import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {ConfettiPiece} from './ConfettiPiece';
import {useLayoutSize} from './useLayoutSize';

const PIECE_COUNT = 56;
const DURATION_MS = 3200;

/** Plays once over its parent when it mounts; change its `key` to replay it. */
export function Confetti() {
  const [area, handleLayout] = useLayoutSize();
  const progress = useSharedValue(0);
  const isVisible = !useReducedMotion() && area !== null;
  useEffect(() => {
    if (isVisible) {
      progress.set(
        withTiming(1, {duration: DURATION_MS, easing: Easing.linear}),
      );
    }
  }, [isVisible, progress]);
  return (
    <View
      aria-hidden
      testID="confetti"
      onLayout={handleLayout}
      style={styles.area}>
      {isVisible &&
        Array.from({length: PIECE_COUNT}, (_, index) => (
          <ConfettiPiece
            key={index}
            index={index}
            progress={progress}
            area={area}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none'},
});
