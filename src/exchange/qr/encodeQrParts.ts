import {encodeEnvelope} from '../envelope';
import type {QrClaim} from '../types';
import {computeQrChecksum, QR_FORMAT, roundPosition} from './qrFormat';
import type {QrPosition} from './qrFormat';

/** Phone cameras struggle with codes of more than about 1,000 bytes. */
export const MAX_QR_BYTES = 650;

/** A code point of the name, or a position. */
type PayloadItem = string | QrPosition;

/** Scanners guess a code's character encoding, and agree only on ASCII. */
function escapeNonAscii(json: string): string {
  return json.replace(
    /[\u007f-\uffff]/g,
    codeUnit => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function countItemBytes(item: PayloadItem): number {
  const {length} = escapeNonAscii(JSON.stringify(item));
  return typeof item === 'string' ? length - '""'.length : length + ','.length;
}

function splitByBytes(
  items: PayloadItem[],
  maxChunkBytes: number,
): PayloadItem[][] {
  const chunks: PayloadItem[][] = [];
  let freeBytes = 0;
  for (const item of items) {
    const sizeBytes = countItemBytes(item);
    if (sizeBytes > freeBytes) {
      chunks.push([]);
      freeBytes = maxChunkBytes;
    }
    chunks[chunks.length - 1].push(item);
    freeBytes -= sizeBytes;
  }
  return chunks;
}

/** Returns the text of each QR code, in order. */
export function encodeQrParts({name, kind, points}: QrClaim): string[] {
  const positions = points.map(roundPosition);
  const checksum = computeQrChecksum({name, kind, points: positions});
  const encodePart = (part: number, partCount: number, chunk: PayloadItem[]) =>
    escapeNonAscii(
      encodeEnvelope(QR_FORMAT, {
        checksum,
        part,
        partCount,
        name: chunk.filter(item => typeof item === 'string').join(''),
        kind,
        points: chunk.filter(item => typeof item !== 'string'),
      }),
    );

  const items = [...name, ...positions];
  // The item count is an upper bound on both part numbers.
  const headerBytes = encodePart(items.length, items.length, []).length;
  const chunks = splitByBytes(items, MAX_QR_BYTES - headerBytes);
  return chunks.map((chunk, index) =>
    encodePart(index + 1, chunks.length, chunk),
  );
}
