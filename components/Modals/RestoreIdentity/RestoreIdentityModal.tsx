export function RestoreIdentityModal() {
  return null;
}
