import {useEffect} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {SECOND_MS} from '../../lib/Domain/durations';
import {dismissToast} from '../../lib/Services/overlayService';
import type {Toast} from '../../lib/Stores/overlayStore';
import {BUTTON_HEIGHT, SCREEN_MARGIN, SECTION_GAP} from '../../styles';
import {announceMessage} from '../Controls';
import {useAppContext} from '../Hooks/useAppContext';
import {ToastView} from './ToastView';

/** Clears the tab bar, and the two pinned buttons of a screen or a dialog. */
const BOTTOM_OFFSET = 2 * BUTTON_HEIGHT + SECTION_GAP;
const READING_MS_PER_CHARACTER = 50;

function getDisplayDurationMs({message, action}: Toast): number {
  return (
    (action ? 8 : 3) * SECOND_MS + message.length * READING_MS_PER_CHARACTER
  );
}

export function ToastHost() {
  const context = useAppContext();
  const toast = useStore(context.stores.overlays, state => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) {
      return;
    }
    announceMessage(toast.message);
    const timer = setTimeout(
      () => dismissToast(context),
      getDisplayDurationMs(toast),
    );
    return () => clearTimeout(timer);
  }, [context, toast]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layer}>
      <View
        style={[styles.slot, {marginBottom: insets.bottom + BOTTOM_OFFSET}]}>
        {toast && (
          <ToastView
            key={toast.message}
            toast={toast}
            onDismiss={() => dismissToast(context)}
          />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  slot: {
    alignItems: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
});
