import {getHeight} from '../ink/inkMap';
import {joinGlyphs} from './greedyDecoder';
import type {LabeledBlob} from './inkEvidence';

/** What the recognizer reads a degree mark as, when it ignores its size. */
const RING_PATTERN = /^[0689oO]$/;
/** A number that has no degree mark yet. */
const DEGREES_PATTERN = /(?<![\d°'.,]|[°'] )\d{1,3}([.,]\d+)?$/;
const MINUTES_PATTERN = /^\W*\d{1,2}([.,]\d+)? ?['"]/;

// A ring's greatest height, as a share of the digit before it. The lower one
// excludes the short zero of old-style figures.
const MAX_RING_HEIGHT = 0.7;
const MAX_RING_HEIGHT_BEFORE_MINUTES = 0.85;
/** The context that the patterns need on each side. */
const CONTEXT_BLOB_COUNT = 12;

function joinBlobs(blobs: LabeledBlob[]): string {
  return joinGlyphs(blobs.flatMap(blob => blob.glyphs));
}

function isDegreeMark(blobs: LabeledBlob[], index: number): boolean {
  const [digit, ring, next] = [
    blobs[index - 1],
    blobs[index],
    blobs[index + 1],
  ];
  if (
    !digit ||
    ring.bottom >= digit.bottom ||
    !RING_PATTERN.test(joinGlyphs(ring.glyphs))
  ) {
    return false;
  }
  // Beside an unread digit, the glyph is more likely that digit.
  if (
    [digit, next].some(
      blob => blob?.kind === 'tall' && blob.glyphs.length === 0,
    )
  ) {
    return false;
  }
  const before = joinBlobs(blobs.slice(0, index).slice(-CONTEXT_BLOB_COUNT));
  const after = joinBlobs(blobs.slice(index + 1, index + CONTEXT_BLOB_COUNT));
  const maxHeight = MINUTES_PATTERN.test(after)
    ? MAX_RING_HEIGHT_BEFORE_MINUTES
    : MAX_RING_HEIGHT;
  return (
    DEGREES_PATTERN.test(before) &&
    getHeight(ring) <= maxHeight * getHeight(digit)
  );
}

/** Turns each small, raised ring that was read as a digit back into a degree mark. */
export function restoreDegreeMarks(blobs: LabeledBlob[]): void {
  blobs.forEach((blob, index) => {
    if (isDegreeMark(blobs, index)) {
      blob.glyphs[0] = {...blob.glyphs[0], char: '°'};
    }
  });
}
