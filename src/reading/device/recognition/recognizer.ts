import type {Segment} from '../ink/segments';
import type {Span} from '../layout/textBox';
import {computeMean} from '../../../util/statistics';
import {repairNotation} from '../repair/notation';
import type {RunModel} from '../runtime';
import {computeConfidence} from './confidence';
import {extractFrames} from './frames';
import type {Alphabet, Frame} from './frames';
import {decodeGreedily, joinGlyphs} from './greedyDecoder';
import {applyInkEvidence} from './inkEvidence';
import {createRecognizerInput} from './recognizerInput';
import {allocateSlots, convertToInkX, FRAME_WIDTH_PX} from './views';
import type {Slot, View} from './views';

/** The result of reading one segment in one view. */
export interface Reading {
  text: string;
  /** From 0 to 1, for the least certain character that can move a corner. */
  confidence: number;
  /** The mean probability of all characters: low for ink that is not text. */
  legibility: number;
  /** True when a digit-sized blob gave no character. */
  hasUnreadInk: boolean;
  /** From the first digit to the last, in ink pixels. */
  digitSpan?: Span;
}

/** Returns one reading for each of `segments`, of which there must be at least one. */
export type Recognize = (segments: Segment[], view: View) => Promise<Reading[]>;

function decodeSlot(slot: Slot, inputFrames: Frame[]): Reading {
  const frames = inputFrames.slice(
    slot.left / FRAME_WIDTH_PX,
    slot.right / FRAME_WIDTH_PX,
  );
  const {glyphs, hasUnreadInk, digitSpan} = applyInkEvidence(
    slot.segment,
    decodeGreedily(frames),
    ({frameIndex}) =>
      convertToInkX(slot, slot.left + (frameIndex + 0.5) * FRAME_WIDTH_PX),
  );
  const printed = glyphs.filter(glyph => glyph.char !== ' ');
  if (printed.length === 0) {
    return {text: '', confidence: 0, legibility: 0, hasUnreadInk};
  }
  return {
    text: repairNotation(joinGlyphs(glyphs)),
    confidence: computeConfidence(frames, glyphs),
    legibility: computeMean(printed.map(glyph => glyph.probability)),
    hasUnreadInk,
    digitSpan,
  };
}

export function createRecognizer(
  runRecognizer: RunModel,
  alphabet: Alphabet,
): Recognize {
  return async (segments, view) => {
    const slots = allocateSlots(segments, view);
    const output = await runRecognizer(createRecognizerInput(slots));
    const frames = extractFrames(output, alphabet);
    return slots.map(slot => decodeSlot(slot, frames));
  };
}
