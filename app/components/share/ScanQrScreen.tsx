export function ScanQrScreen() {
  return null;
}
