export function ShareQrScreen() {
  return null;
}
