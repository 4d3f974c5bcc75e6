import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Starts the headless task `taskKey`, and ends it after `durationMs`. */
  startTask(taskKey: string, durationMs: number): void;
}

/** Null on iOS, where timers run until the system suspends the app. */
export default TurboModuleRegistry.get<Spec>('BackgroundTimersAndroid');
