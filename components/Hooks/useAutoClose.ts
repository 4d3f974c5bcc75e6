import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/** Closes the calling screen when `shouldClose`. Waits for focus, because `goBack` removes the top screen. */
export function useAutoClose(shouldClose: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (shouldClose && isFocused) {
      navigation.goBack();
    }
  }, [navigation, shouldClose, isFocused]);
}
