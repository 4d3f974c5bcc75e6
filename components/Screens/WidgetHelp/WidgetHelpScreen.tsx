export function WidgetHelpScreen() {
  return null;
}
