import type {InkBlob} from '../ink/blobs';
import type {Segment} from '../ink/segments';
import {getWidth, measureOverlap} from '../layout/textBox';
import type {Span} from '../layout/textBox';
import {restoreAngleMarks} from './angleMarks';
import {joinGlyphs} from './greedyDecoder';
import type {Glyph} from './greedyDecoder';
import {restoreSpaces} from './spaces';

/** A blob, and the glyphs that the recognizer placed nearest to it. */
export interface LabeledBlob extends InkBlob {
  glyphs: Glyph[];
}

/** Narrower than a digit 1, in band heights. */
const MIN_DIGIT_WIDTH = 0.15;
/** The usual limit, in band heights, of the gap between two adjacent digits. */
const MAX_DIGIT_GAP = 0.4;

function labelBlobs(
  blobs: InkBlob[],
  glyphs: Glyph[],
  locateGlyph: (glyph: Glyph) => number,
): LabeledBlob[] {
  const labeled = blobs.map((blob): LabeledBlob => ({...blob, glyphs: []}));
  let index = 0;
  for (const glyph of glyphs) {
    const x = locateGlyph(glyph);
    while (
      glyph.char !== ' ' &&
      index + 1 < blobs.length &&
      x > (blobs[index].right + blobs[index + 1].left) / 2
    ) {
      index++;
    }
    labeled[index].glyphs.push(glyph);
  }
  return labeled;
}

/** A dash that opens a cell and precedes a digit is a minus, however it was read. */
function restoreMinus([first, second]: LabeledBlob[]): void {
  const digit = second?.glyphs[0];
  if (
    first.kind === 'dash' &&
    digit &&
    /\d/.test(digit.char) &&
    !first.glyphs.some(({char}) => /\d/.test(char))
  ) {
    first.glyphs = [{...digit, char: '-'}];
  }
}

/** True for a digit-sized blob that gave no character, in or beside a number. */
function isUnreadDigit(
  blobs: LabeledBlob[],
  index: number,
  bandHeight: number,
): boolean {
  const blob = blobs[index];
  return (
    blob.kind === 'tall' &&
    blob.glyphs.length === 0 &&
    getWidth(blob) >= MIN_DIGIT_WIDTH * bandHeight &&
    [blobs[index - 1], blobs[index + 1]].some(
      neighbor =>
        neighbor &&
        -measureOverlap(blob, neighbor) < MAX_DIGIT_GAP * bandHeight &&
        /\d/.test(joinGlyphs(neighbor.glyphs)),
    )
  );
}

/**
 * Corrects the recognizer where the ink's size and position are the better
 * evidence. `hasUnreadInk` reports a digit-sized blob that gave no character.
 */
export function applyInkEvidence(
  segment: Segment,
  glyphs: Glyph[],
  locateGlyph: (glyph: Glyph) => number,
): {glyphs: Glyph[]; hasUnreadInk: boolean; digitSpan?: Span} {
  const bandHeight = segment.band.bottom - segment.band.top;
  const blobs = labelBlobs(segment.blobs, glyphs, locateGlyph);
  restoreAngleMarks(blobs);
  restoreMinus(blobs);
  restoreSpaces(blobs, bandHeight);
  const digitBlobs = blobs.filter(blob =>
    blob.glyphs.some(({char}) => /\d/.test(char)),
  );
  return {
    digitSpan:
      digitBlobs.length > 0
        ? {
            left: digitBlobs[0].left,
            right: digitBlobs[digitBlobs.length - 1].right,
          }
        : undefined,
    glyphs: blobs.flatMap(blob => blob.glyphs),
    hasUnreadInk: blobs.some((_, index) =>
      isUnreadDigit(blobs, index, bandHeight),
    ),
  };
}
