export function NotificationPromptScreen() {
  return null;
}
