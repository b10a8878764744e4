const JPEG_START = [0xff, 0xd8];
const JPEG_END = [0xff, 0xd9];
const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;
/** NUL, LF, CR and space, which some servers append to an image. */
const PADDING_BYTES = [0x00, 0x0a, 0x0d, 0x20];

const PNG_START = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** The type and CRC of the IEND chunk. */
const PNG_END = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

const RIFF_START = [0x52, 0x49, 0x46, 0x46];
const RIFF_HEADER_LENGTH = 8;
const WEBP_FORM_TYPE = [0x57, 0x45, 0x42, 0x50];

function hasBytesAt(bytes: Uint8Array, offset: number, expected: number[]) {
  return expected.every((value, index) => bytes[offset + index] === value);
}

function hasTrailer(bytes: Uint8Array, trailer: number[]): boolean {
  let length = bytes.length;
  while (PADDING_BYTES.includes(bytes[length - 1])) {
    length--;
  }
  return hasBytesAt(bytes, length - trailer.length, trailer);
}

/** Skips the header segments, where an EXIF thumbnail has an end marker of its own. */
function hasJpegScan(bytes: Uint8Array): boolean {
  let offset = JPEG_START.length;
  while (offset + 4 <= bytes.length && bytes[offset] === JPEG_MARKER_PREFIX) {
    const marker = bytes[offset + 1];
    if (marker === JPEG_START_OF_SCAN) {
      return true;
    }
    const isFillByte = marker === JPEG_MARKER_PREFIX;
    const segmentLength = bytes[offset + 2] * 256 + bytes[offset + 3];
    offset += isFillByte ? 1 : 2 + segmentLength;
  }
  return false;
}

function isWholeWebp(bytes: Uint8Array): boolean {
  if (!hasBytesAt(bytes, RIFF_HEADER_LENGTH, WEBP_FORM_TYPE)) {
    return false;
  }
  const header = new DataView(bytes.buffer, bytes.byteOffset);
  const payloadLength = header.getUint32(RIFF_START.length, true);
  return bytes.length >= RIFF_HEADER_LENGTH + payloadLength;
}

/** True for a JPEG, PNG or WebP file that is not truncated. Decodes no pixels. */
export function isWholeImage(bytes: Uint8Array): boolean {
  if (hasBytesAt(bytes, 0, JPEG_START)) {
    return hasJpegScan(bytes) && hasTrailer(bytes, JPEG_END);
  }
  if (hasBytesAt(bytes, 0, PNG_START)) {
    return hasTrailer(bytes, PNG_END);
  }
  return hasBytesAt(bytes, 0, RIFF_START) && isWholeWebp(bytes);
}
