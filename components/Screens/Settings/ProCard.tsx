export function ProCard() {
  return null;
}
