import {NavigationContext} from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useLayoutEffect,
  useSyncExternalStore,
} from 'react';
import {Keyboard} from 'react-native';
import {Portal} from './Portal';
import {SheetPanel, type SheetPanelProps} from './SheetPanel';
import {useAndroidBack} from './useAndroidBack';

interface Props extends SheetPanelProps {
  isVisible: boolean;
}

/** Unlike `useIsFocused`, also works outside a screen, where it returns true. */
function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = [
        navigation?.addListener('focus', listener),
        navigation?.addListener('blur', listener),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** A bottom sheet. Its content is mounted only while it is visible and its screen is focused. */
export function Sheet({isVisible, ...panelProps}: Props) {
  const isOpen = useIsScreenFocused() && isVisible;
  useAndroidBack(isOpen, panelProps.onClose);
  // Runs before the portal's content mounts, so a field with `autoFocus` keeps its keyboard.
  useLayoutEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
    }
  }, [isOpen]);
  return isOpen ? (
    <Portal>
      <SheetPanel {...panelProps} />
    </Portal>
  ) : null;
}
