import {HapticFeedbackTypes, trigger} from 'react-native-haptic-feedback';
import type {HapticKind, Haptics} from '../system';

const FEEDBACK_TYPES: Record<HapticKind, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  increment: HapticFeedbackTypes.impactLight,
  decrement: HapticFeedbackTypes.impactHeavy,
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
};

export const haptics: Haptics = {
  playHaptic: kind => trigger(FEEDBACK_TYPES[kind]),
};
