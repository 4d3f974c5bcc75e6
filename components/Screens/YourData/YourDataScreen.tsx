export function YourDataScreen() {
  return null;
}
