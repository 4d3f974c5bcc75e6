import {AppState} from 'react-native';
import type {AppLifecycle} from '../system';

export const lifecycle: AppLifecycle = {
  // A launch by the user can report `inactive`, `unknown` or null before `active`.
  isForeground: () => AppState.currentState !== 'background',

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => {
      // iOS is `inactive` under a system prompt, with the app still visible.
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};
