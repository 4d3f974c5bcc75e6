export function LinkPhoneScreen() {
  return null;
}
