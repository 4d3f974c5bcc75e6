import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedProps, withTiming} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {GRADIENT_COLOURS, TRANSITION_MS} from '../../styles';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Keeps the rounded start of the stroke visible at zero progress. */
const MIN_PROGRESS = 0.004;

interface Props {
  /** 0 to 1 */
  progress: number;
  size: number;
  strokeWidth?: number;
  color?: string;
  /** Centred inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  strokeWidth = Math.min(12, size / 10),
  color = GRADIENT_COLOURS.text,
  children,
}: Props) {
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const dashOffset =
    circumference * (1 - Math.min(1, Math.max(MIN_PROGRESS, progress)));
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(dashOffset, {duration: TRANSITION_MS}),
  }));
  // Two half circles, clockwise from the top.
  const arc = `a${radius} ${radius} 0 0 1 0`;
  const circle = `M${size / 2} ${strokeWidth / 2}${arc} ${2 * radius}${arc} ${-2 * radius}`;
  return (
    <View style={[styles.ring, {width: size, height: size}]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Path
            d={circle}
            fill="none"
            stroke={GRADIENT_COLOURS.track}
            strokeWidth={strokeWidth}
          />
          <AnimatedPath
            d={circle}
            fill="none"
            stroke={color}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
});
