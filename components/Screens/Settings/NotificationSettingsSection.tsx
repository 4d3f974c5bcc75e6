export function NotificationSettingsSection() {
  return null;
}
