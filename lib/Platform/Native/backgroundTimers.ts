/**
 * On Android, React Native pauses timers in the background unless a headless
 * task is running. `fetch` and Firestore's streams both wait on timers.
 */
import {AppRegistry, AppState} from 'react-native';
import {SECOND_MS} from '../../Domain/durations';
import NativeBackgroundTimersAndroid from './specs/NativeBackgroundTimersAndroid';

const TASK_KEY = 'BackgroundTimers';
/** Covers a callable's timeout and its retry, and the timeouts of a background refresh. */
const TASK_DURATION_MS = 30 * SECOND_MS;

/** Keeps timers running for the next `TASK_DURATION_MS`. */
export function resumeBackgroundTimers(): void {
  NativeBackgroundTimersAndroid?.startTask(TASK_KEY, TASK_DURATION_MS);
}

/** Lets queued operations reach the server after the app leaves the screen. */
export function registerBackgroundTimers(): void {
  // The promise never settles: the native timeout ends the task.
  AppRegistry.registerHeadlessTask(TASK_KEY, () => () => new Promise(() => {}));
  AppState.addEventListener('change', state => {
    if (state === 'background') {
      resumeBackgroundTimers();
    }
  });
}
