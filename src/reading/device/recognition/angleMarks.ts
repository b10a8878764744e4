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
/** The same for a minute mark that was read as 1. */
const MAX_TICK_HEIGHT = 0.55;
/** The context that the patterns need on each side. */
const CONTEXT_BLOB_COUNT = 12;

function joinBlobs(blobs: LabeledBlob[]): string {
  return joinGlyphs(blobs.flatMap(blob => blob.glyphs));
}

function isUnread(blob: LabeledBlob | undefined): boolean {
  return blob?.kind === 'tall' && blob.glyphs.length === 0;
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

/** Returns the mark that a small raised blob is, if it was read as a digit. */
function findMisreadMark(
  blobs: LabeledBlob[],
  index: number,
): string | undefined {
  const [digit, blob, next] = [
    blobs[index - 1],
    blobs[index],
    blobs[index + 1],
  ];
  // Beside an unread digit, the glyph is more likely that digit.
  if (blob.bottom >= digit.bottom || [digit, next].some(isUnread)) {
    return undefined;
  }
  const height = getHeight(blob) / getHeight(digit);
  const text = joinGlyphs(blob.glyphs);
  if (text === '1' && blob.kind === 'raised' && height <= MAX_TICK_HEIGHT) {
    return "'";
  }
  const isRing =
    RING_PATTERN.test(text) &&
    height <= MAX_RING_HEIGHT_BEFORE_MINUTES &&
    followsDegrees(blobs, index) &&
    (height <= MAX_RING_HEIGHT || precedesMinutes(blobs, index));
  return isRing ? '°' : undefined;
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

/** Restores each degree or minute mark that the recognizer read as a digit, or skipped. */
export function restoreAngleMarks(blobs: LabeledBlob[]): void {
  // Right to left, since a degree mark is confirmed by the minute mark after it.
  for (let index = blobs.length - 1; index > 0; index--) {
    const {glyphs} = blobs[index];
    const skippedMark = findSkippedMark(blobs, index);
    const char = findMisreadMark(blobs, index);
    if (skippedMark) {
      glyphs.push(skippedMark);
    } else if (char) {
      glyphs[0] = {...glyphs[0], char};
    }
  }
}
