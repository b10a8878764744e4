export function ImportPreviewScreen() {
  return null;
}
