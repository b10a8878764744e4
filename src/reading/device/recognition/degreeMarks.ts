import {getHeight} from '../ink/inkMap';
import {joinGlyphs} from './greedyDecoder';
import type {Glyph} from './greedyDecoder';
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

function followsDegrees(blobs: LabeledBlob[], index: number): boolean {
  return DEGREES_PATTERN.test(
    joinBlobs(blobs.slice(Math.max(0, index - CONTEXT_BLOB_COUNT), index)),
  );
}

function precedesMinutes(blobs: LabeledBlob[], index: number): boolean {
  return MINUTES_PATTERN.test(
    joinBlobs(blobs.slice(index + 1, index + CONTEXT_BLOB_COUNT)),
  );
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
  const maxHeight = precedesMinutes(blobs, index)
    ? MAX_RING_HEIGHT_BEFORE_MINUTES
    : MAX_RING_HEIGHT;
  return (
    followsDegrees(blobs, index) &&
    getHeight(ring) <= maxHeight * getHeight(digit)
  );
}

/** Returns the degree mark for a raised blob, between degrees and minutes, that gave no character. */
function findSkippedMark(
  blobs: LabeledBlob[],
  index: number,
): Glyph | undefined {
  const previous = blobs[index - 1]?.glyphs.at(-1);
  const next = blobs[index + 1]?.glyphs[0];
  if (
    blobs[index].kind !== 'raised' ||
    blobs[index].glyphs.length > 0 ||
    !previous ||
    !next
  ) {
    return undefined;
  }
  const frameIndex = Math.round((previous.frameIndex + next.frameIndex) / 2);
  return followsDegrees(blobs, index) && precedesMinutes(blobs, index)
    ? {...previous, char: '°', frameIndex}
    : undefined;
}

/** Restores each degree mark that the recognizer read as a digit, or skipped. */
export function restoreDegreeMarks(blobs: LabeledBlob[]): void {
  blobs.forEach((blob, index) => {
    const skippedMark = findSkippedMark(blobs, index);
    if (skippedMark) {
      blob.glyphs.push(skippedMark);
    } else if (isDegreeMark(blobs, index)) {
      blob.glyphs[0] = {...blob.glyphs[0], char: '°'};
    }
  });
}
