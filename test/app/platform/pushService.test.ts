import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createPushService} from '../../../lib/Platform/Native/pushService';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);
jest.mock('../../../lib/Platform/Native/storage', () => {
  const items = new Map<string, string>();
  return {
    permissionStorage: {
      getItem: async (key: string) => items.get(key) ?? null,
      setItem: async (key: string, value: string) => items.set(key, value),
    },
  };
});

const NOTIFICATION = {
  id: 'event_1',
  kind: 'milestones',
  counterId: 'counter-1',
  title: '<b>Mia</b> & Jon',
  body: 'Event passed',
} as const;
const PRESSED = {id: 'event_1', data: {counterId: 'counter-1'}};

const mockedNotifee = jest.mocked(notifee);

function createService(
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
) {
  mockedNotifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: {alarm},
  } as NotificationSettings);
  return createPushService({onMessage: jest.fn(), fetchMessages: jest.fn()});
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

test('reports a denial on Android only after the first request', async () => {
  const push = createService(AuthorizationStatus.DENIED);

  expect(await push.getPermission()).toBe('undetermined');
  expect(await push.requestPermission()).toBe('denied');
});

test('keeps a name as text where Android renders HTML', async () => {
  await createService().show(NOTIFICATION);

  expect(mockedNotifee.displayNotification.mock.calls[0]![0].title).toBe(
    '&lt;b>Mia&lt;/b> &amp; Jon',
  );
});

test.each([
  [
    AndroidNotificationSetting.ENABLED,
    AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
  ],
  [AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('with alarm setting %i, schedules alarm type %i', async (alarm, type) => {
  const push = createService(AuthorizationStatus.AUTHORIZED, alarm);

  await push.scheduleTrigger({...NOTIFICATION, at: Number.MAX_SAFE_INTEGER});

  expect(mockedNotifee.createTriggerNotification.mock.calls[0]![1]).toEqual(
    expect.objectContaining({alarmManager: {type}}),
  );
});

test('reports a launching press once, to a listener that subscribes later', async () => {
  const push = createService();
  const initial = Promise.resolve({
    notification: PRESSED,
    pressAction: {id: 'default'},
  });
  mockedNotifee.getInitialNotification.mockReturnValue(initial);
  const handleEvent = mockedNotifee.onBackgroundEvent.mock.calls[0]![0];
  await handleEvent({type: EventType.PRESS, detail: {notification: PRESSED}});
  const listener = jest.fn();

  push.onOpen(listener);
  await initial;

  expect(listener.mock.calls).toEqual([['counter-1']]);
});
