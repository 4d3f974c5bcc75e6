export function RecoveryCodeCard() {
  return null;
}
