import {useLayoutEffect} from 'react';
import {Keyboard} from 'react-native';
import {Portal} from './Portal';
import {SheetPanel, type SheetPanelProps} from './SheetPanel';
import {useAndroidBack} from './useAndroidBack';

interface Props extends SheetPanelProps {
  isVisible: boolean;
}

/** A bottom sheet. Its content mounts when it opens and unmounts when it closes. */
export function Sheet({isVisible, ...panelProps}: Props) {
  useAndroidBack(isVisible, panelProps.onClose);
  // Runs before the portal's content mounts, so a field with `autoFocus` keeps its keyboard.
  useLayoutEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);
  return isVisible ? (
    <Portal>
      <SheetPanel {...panelProps} />
    </Portal>
  ) : null;
}
