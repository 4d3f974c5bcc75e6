import {useContext, type ReactNode} from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type {HapticKind} from '../../lib/Platform/system';
import {DISABLED_OPACITY} from '../../styles';
import {HapticsContext} from './hapticsContext';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_TRANSITION_MS = 90;

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  /** Null plays none. */
  haptic?: HapticKind | null;
  pressedScale?: number;
  /** Defaults to `disabled`. */
  isDimmed?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A button that shrinks and fades while pressed, and plays a haptic. */
export function ScalePressable({
  haptic = 'selection',
  pressedScale = 0.97,
  disabled,
  isDimmed = disabled ?? false,
  onPress,
  onPressIn,
  onPressOut,
  style,
  ...pressableProps
}: Props) {
  const haptics = useContext(HapticsContext);
  const pressProgress = useSharedValue(0);
  const restingOpacity = isDimmed ? DISABLED_OPACITY : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - 0.15 * pressProgress.value),
    transform: [{scale: 1 - (1 - pressedScale) * pressProgress.value}],
  }));

  function handlePress(event: GestureResponderEvent) {
    if (haptic) {
      haptics?.playHaptic(haptic);
    }
    onPress?.(event);
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={event => {
        pressProgress.set(withTiming(1, {duration: PRESS_TRANSITION_MS}));
        onPressIn?.(event);
      }}
      onPressOut={event => {
        pressProgress.set(withTiming(0, {duration: PRESS_TRANSITION_MS}));
        onPressOut?.(event);
      }}
      style={[style, animatedStyle]}
    />
  );
}
