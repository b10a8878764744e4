export function TileStorageSection() {
  return null;
}
