export function OfflineStatusTag(_props: {claimId: string}) {
  return null;
}
