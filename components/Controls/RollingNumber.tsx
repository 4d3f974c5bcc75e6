import {useEffect, useRef} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {GRADIENT_COLOURS, TRANSITION_MS} from '../../styles';
import {estimateTextWidth, fitFontSize} from './fontFitting';
import {useLayoutSize} from './useLayoutSize';

interface Props {
  /** Decides the direction of the roll. */
  value: number;
  /** `value`, formatted. */
  text: string;
  maxFontSize: number;
  /** When omitted, the number fills its parent's width and is centred in it. */
  maxWidth?: number;
  color?: string;
  /** The number pulses once whenever this changes. */
  pulseKey?: number;
  testID?: string;
}

/** Content width of the narrowest supported screen; applies until the first layout. */
const INITIAL_WIDTH = 288;
const ROLL_DISTANCE_EM = 0.35;
const PULSE_SCALE = 1.12;

/** A number that shrinks so that every digit is visible, and rolls when it changes. */
export function RollingNumber({
  value,
  text,
  maxFontSize,
  maxWidth,
  color = GRADIENT_COLOURS.text,
  pulseKey,
  testID,
}: Props) {
  const [size, handleLayout] = useLayoutSize();
  const fontSize = fitFontSize(
    estimateTextWidth(text),
    maxWidth ?? size?.width ?? INITIAL_WIDTH,
    maxFontSize,
  );
  const rollOffset = useSharedValue(0);
  const scale = useSharedValue(1);
  const previous = useRef({value, pulseKey});

  useEffect(() => {
    if (value !== previous.current.value) {
      rollOffset.set(
        withSequence(
          withTiming(Math.sign(value - previous.current.value), {duration: 0}),
          withTiming(0, {
            duration: TRANSITION_MS,
            easing: Easing.out(Easing.cubic),
          }),
        ),
      );
    }
    if (pulseKey !== previous.current.pulseKey) {
      scale.set(
        withSequence(
          withTiming(PULSE_SCALE, {duration: TRANSITION_MS / 2}),
          withTiming(1, {duration: TRANSITION_MS}),
        ),
      );
    }
    previous.current = {value, pulseKey};
  }, [value, pulseKey, rollOffset, scale]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.7 * Math.abs(rollOffset.value),
    transform: [
      {translateY: rollOffset.value * fontSize * ROLL_DISTANCE_EM},
      {scale: scale.value},
    ],
  }));

  const fillsParent = maxWidth === undefined;
  return (
    <View
      onLayout={fillsParent ? handleLayout : undefined}
      style={[
        styles.box,
        fillsParent && styles.filling,
        {height: Math.ceil(maxFontSize * 1.15)},
      ]}>
      <Animated.View style={animatedStyle}>
        <Text
          testID={testID}
          allowFontScaling={false}
          style={[
            styles.number,
            {color, fontSize, letterSpacing: fontSize * -0.02},
          ]}>
          {text}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {alignItems: 'center', justifyContent: 'center'},
  filling: {alignSelf: 'stretch'},
  number: {
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
  },
});
