export function RouteDownloadSheet(_props: {
  claimId: string | null;
  onClose: () => void;
}) {
  return null;
}
