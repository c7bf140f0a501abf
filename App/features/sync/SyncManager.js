export function SyncManager() {
  return null;
}
