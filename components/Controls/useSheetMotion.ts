import {useContext, useEffect} from 'react';
import {useWindowDimensions} from 'react-native';
import {usePanGesture} from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {TRANSITION_MS} from '../../styles';
import {PortalExitContext} from './portalContext';
import {useEntranceProgress} from './useEntranceProgress';

const ENTER_DURATION_MS = 320;
const DRAG_ACTIVATION_DISTANCE = 8;
const CLOSING_DRAG_DISTANCE = 90;
/** A released drag continues at its velocity for this long, so that a flick closes the sheet. */
const DRAG_PROJECTION_SECONDS = 0.1;

/** Slides a sheet in and out, and closes it when it is dragged down. */
export function useSheetMotion(onClose: () => void) {
  const windowHeight = useWindowDimensions().height;
  const isExiting = useContext(PortalExitContext);
  const progress = useEntranceProgress(ENTER_DURATION_MS);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    if (isExiting) {
      progress.set(
        withTiming(0, {
          duration: TRANSITION_MS,
          easing: Easing.in(Easing.quad),
        }),
      );
    }
  }, [isExiting, progress]);

  const dragGesture = usePanGesture({
    activeOffsetY: DRAG_ACTIVATION_DISTANCE,
    onUpdate: ({translationY}) => {
      'worklet';
      dragOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({translationY, velocityY}) => {
      'worklet';
      dragOffset.set(withTiming(0, {duration: ENTER_DURATION_MS}));
      if (
        translationY + velocityY * DRAG_PROJECTION_SECONDS >
        CLOSING_DRAG_DISTANCE
      ) {
        scheduleOnRN(onClose);
      }
    },
  });
  const backdropStyle = useAnimatedStyle(() => ({opacity: progress.value}));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [
      {translateY: (1 - progress.value) * windowHeight + dragOffset.value},
    ],
  }));
  return {backdropStyle, panelStyle, dragGesture};
}
