import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import type {Toast} from '../../lib/Stores/overlayStore';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  RADII,
  TRANSITION_MS,
  useTheme,
} from '../../styles';
import {AppText, Icon, ScalePressable, useEntranceProgress} from '../Controls';

interface Props {
  toast: Toast;
  onDismiss(): void;
}

const TONE_ICONS = {
  info: faCircleInfo,
  success: faCircleCheck,
  warning: faCircleExclamation,
};

export function ToastView({toast: {message, tone, action}, onDismiss}: Props) {
  const styles = useStyles();
  const {colours} = useTheme();
  const progress = useEntranceProgress(TRANSITION_MS);
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [
      {translateY: (1 - progress.value) * 24},
      {scale: 0.9 + 0.1 * progress.value},
    ],
  }));
  return (
    <Animated.View style={[styles.entrance, entranceStyle]}>
      <View role="status" style={[styles.toast, !action && styles.passive]}>
        <Icon icon={TONE_ICONS[tone]} size={16} color={colours.onInverse} />
        <AppText
          variant="label"
          color={colours.onInverse}
          style={styles.message}>
          {message}
        </AppText>
        {action && (
          <ScalePressable
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            style={styles.action}>
            <AppText variant="label" color={colours.inverseAction}>
              {action.label}
            </AppText>
          </ScalePressable>
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({colours}) =>
  StyleSheet.create({
    entrance: {maxWidth: '100%', pointerEvents: 'box-none'},
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: 20,
      borderRadius: RADII.gradientCard,
      backgroundColor: colours.inverse,
    },
    // Taps pass through, so a toast never blocks the + button below it.
    passive: {pointerEvents: 'none'},
    message: {flexShrink: 1, paddingVertical: 14},
    action: {
      minHeight: MIN_TOUCH_SIZE,
      justifyContent: 'center',
      paddingHorizontal: 16,
      marginRight: -16,
    },
  }),
);
