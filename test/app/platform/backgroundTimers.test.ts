import {AppRegistry, AppState, type AppStateStatus} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import {createBackgroundTasks} from '../../../lib/Platform/Native/backgroundTasks';
import {registerBackgroundTimers} from '../../../lib/Platform/Native/backgroundTimers';
import NativeBackgroundTimersAndroid from '../../../lib/Platform/Native/specs/NativeBackgroundTimersAndroid';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => {}),
  finish: jest.fn(),
}));
jest.mock(
  '../../../lib/Platform/Native/specs/NativeBackgroundTimersAndroid',
  () => ({startTask: jest.fn()}),
);

const startTask = jest.mocked(NativeBackgroundTimersAndroid!.startTask);

function changeAppState(state: AppStateStatus) {
  jest
    .mocked(AppState.addEventListener)
    .mock.calls.forEach(([, listener]) => listener(state));
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('starts the registered headless task when the app leaves the screen', () => {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  registerBackgroundTimers();

  changeAppState('active');
  changeAppState('background');

  expect(startTask.mock.calls).toEqual([
    [registerTask.mock.calls[0]![0], 30_000],
  ]);
});

test('starts a headless task for a periodic task of the running app', async () => {
  createBackgroundTasks({reportError: jest.fn()}).registerPeriodicTask(
    async () => {},
  );
  const handleFetch = jest.mocked(BackgroundFetch.configure).mock.calls[0]![1];

  await handleFetch('fetch');

  expect(startTask).toHaveBeenCalledTimes(1);
});
