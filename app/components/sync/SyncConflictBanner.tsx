export function SyncConflictBanner() {
  return null;
}
