import BackgroundFetch from 'react-native-background-fetch';
import type {CrashReporter} from '../crashReporter';
import type {BackgroundTasks} from '../pushService';
import {resumeBackgroundTimers} from './backgroundTimers';

type Task = () => Promise<void>;

const FETCH_CONFIG = {
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

function runTask(task: Task, taskId: string, crashReporter: CrashReporter) {
  resumeBackgroundTimers();
  return task()
    .catch(error => crashReporter.reportError(error))
    .finally(() => BackgroundFetch.finish(taskId));
}

export function createBackgroundTasks(
  crashReporter: CrashReporter,
): BackgroundTasks {
  return {
    registerPeriodicTask(task) {
      let isRegistered = true;
      BackgroundFetch.configure(
        FETCH_CONFIG,
        taskId =>
          isRegistered
            ? runTask(task, taskId, crashReporter)
            : BackgroundFetch.finish(taskId),
        taskId => BackgroundFetch.finish(taskId),
      ).catch(() => {
        // iOS rejects while the user has Background App Refresh turned off.
      });
      // Android unmounts the app when its activity closes, so the job must stay
      // scheduled for the headless task.
      return () => {
        isRegistered = false;
      };
    },
  };
}

/** Android runs `task` on the periodic schedule while the app has no activity. */
export function registerHeadlessTask(
  task: Task,
  crashReporter: CrashReporter,
): void {
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout
      ? BackgroundFetch.finish(taskId)
      : runTask(task, taskId, crashReporter),
  );
}
