import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {CONFETTI_COLOURS} from '../../styles';
import {getNoise} from './Backgrounds/noise';
import type {Size} from './useLayoutSize';

interface Props {
  index: number;
  /** 0 to 1 over the whole burst. */
  progress: SharedValue<number>;
  area: Size;
}

export function ConfettiPiece({index, progress, area}: Props) {
  const {width, height} = area;
  const spread = (getNoise(index, 0) - 0.5) * width * 1.15;
  const rise = (getNoise(index, 1) * 0.85 - 0.3) * height;
  const fall = (0.5 + getNoise(index, 2) * 0.5) * height;
  const turnCount = 2 + getNoise(index, 3) * 4;
  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.value;
    const burst = 1 - (1 - time) ** 9;
    const angle = time * turnCount * 2 * Math.PI + index;
    return {
      opacity: Math.min(1, (1 - time) * 5),
      transform: [
        {translateX: width / 2 + spread * burst + Math.sin(angle) * 8},
        {translateY: height * 0.45 - rise * burst + fall * time ** 2},
        {rotate: `${angle / 2}rad`},
        {scaleY: 0.65 + 0.35 * Math.cos(angle * 2)},
      ],
    };
  });
  const backgroundColor = CONFETTI_COLOURS[index % CONFETTI_COLOURS.length];
  return (
    <Animated.View style={[styles.piece, {backgroundColor}, animatedStyle]} />
  );
}

const styles = StyleSheet.create({
  piece: {position: 'absolute', width: 7, height: 12, borderRadius: 2},
});
