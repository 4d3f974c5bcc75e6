import type {AppContext} from './appContext';

export async function refreshNotificationPermission({
  services,
  stores,
}: AppContext): Promise<void> {
  const [notificationPermission, canScheduleExactly] = await Promise.all([
    services.push.getPermission(),
    services.push.canScheduleExactly(),
  ]);
  stores.system.setState({notificationPermission, canScheduleExactly});
}

/** Shows the system prompt, and resolves to whether notifications are allowed. */
export async function requestNotificationPermission({
  services,
  stores,
}: AppContext): Promise<boolean> {
  const notificationPermission = await services.push.requestPermission();
  stores.system.setState({notificationPermission});
  return notificationPermission === 'granted';
}
