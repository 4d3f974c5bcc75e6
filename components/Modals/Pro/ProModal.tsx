export function ProModal() {
  return null;
}
