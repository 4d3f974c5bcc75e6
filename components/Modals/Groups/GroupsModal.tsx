export function GroupsModal() {
  return null;
}
