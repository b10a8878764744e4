/** The size in bytes of each tile of a column, by `y`. */
export type TileSizes = Map<number, number>;

/** Each column's directory has one. It holds (y, size) pairs of little-endian uint32. */
export const SIZE_FILE_NAME = 'sizes';

const FIELD_LENGTH = 4;
const ENTRY_LENGTH = 2 * FIELD_LENGTH;

export function encodeSizeFile(sizes: TileSizes): Uint8Array {
  const view = new DataView(new ArrayBuffer(sizes.size * ENTRY_LENGTH));
  [...sizes]
    .flat()
    .forEach((value, index) =>
      view.setUint32(index * FIELD_LENGTH, value, true),
    );
  return new Uint8Array(view.buffer);
}

/** Ignores a trailing partial entry, which an interrupted write leaves. */
export function decodeSizeFile(bytes: Uint8Array): TileSizes {
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  const entryCount = Math.floor(bytes.length / ENTRY_LENGTH);
  return new Map(
    Array.from({length: entryCount}, (_, index) => [
      view.getUint32(index * ENTRY_LENGTH, true),
      view.getUint32(index * ENTRY_LENGTH + FIELD_LENGTH, true),
    ]),
  );
}
