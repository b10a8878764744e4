import type {InkBlob} from '../../../src/reading/device/ink/blobs';
import type {Segment} from '../../../src/reading/device/ink/segments';
import {computeConfidence} from '../../../src/reading/device/recognition/confidence';
import {
  createAlphabet,
  extractFrames,
} from '../../../src/reading/device/recognition/frames';
import type {Frame} from '../../../src/reading/device/recognition/frames';
import {
  decodeGreedily,
  joinGlyphs,
} from '../../../src/reading/device/recognition/greedyDecoder';
import {applyInkEvidence} from '../../../src/reading/device/recognition/inkEvidence';

/** A string is a certain character; a list pairs characters with probabilities. */
function createFrames(...slices: (string | [string, number][])[]): Frame[] {
  return slices.map(slice =>
    typeof slice === 'string'
      ? [{char: slice, probability: 1}]
      : slice.map(([char, probability]) => ({char, probability})),
  );
}

describe('extractFrames', () => {
  const alphabet = createAlphabet('1\n１\n北');

  test('adds up the variants of a character', () => {
    const output = {data: Float32Array.of(0, 0.5, 0.5, 0, 0), dims: [1, 1, 5]};
    expect(extractFrames(output, alphabet)).toEqual(createFrames('1'));
  });

  test('finds a Chinese character', () => {
    const output = {data: Float32Array.of(0, 0, 0, 1, 0), dims: [1, 1, 5]};
    expect(extractFrames(output, alphabet)).toEqual(createFrames('北'));
  });

  test('rejects a dictionary that belongs to another model', () => {
    const output = {data: new Float32Array(6), dims: [1, 1, 6]};
    expect(() => extractFrames(output, alphabet)).toThrow('has 6 classes');
  });
});

describe('decodeGreedily', () => {
  test('keeps a repeated digit only across a blank', () => {
    expect(joinGlyphs(decodeGreedily(createFrames('5', '5', '', '5')))).toBe(
      '55',
    );
  });

  test('takes the offered letter for a digit inside a word', () => {
    const frames = createFrames(
      's',
      'i',
      [
        ['6', 0.7],
        ['ó', 0.3],
      ],
      'n',
    );
    expect(joinGlyphs(decodeGreedily(frames))).toBe('sión');
  });
});

describe('computeConfidence', () => {
  test.each<[string, [string, number][], number]>([
    [
      'a rival digit',
      [
        ['3', 0.6],
        ['8', 0.4],
      ],
      0.6,
    ],
    [
      'a digit that lost to the blank',
      [
        ['', 0.7],
        ['1', 0.3],
      ],
      0.7,
    ],
    [
      'a rival hemisphere',
      [
        ['N', 0.8],
        ['W', 0.2],
      ],
      0.8,
    ],
    [
      'a 0 that may be an o',
      [
        ['0', 0.6],
        ['o', 0.4],
      ],
      1,
    ],
    [
      'a degree mark that may be a 0',
      [
        ['°', 0.6],
        ['0', 0.4],
      ],
      1,
    ],
  ])('rates %s', (_name, slice, expected) => {
    const frames = createFrames('4', '', slice, '', '7');
    expect(computeConfidence(frames, decodeGreedily(frames))).toBeCloseTo(
      expected,
    );
  });
});

describe('applyInkEvidence', () => {
  const DIGIT = {kind: 'tall', top: 0, bottom: 20} as const;
  const RING = {kind: 'raised', top: 0, bottom: 12} as const;
  const DASH = {kind: 'dash', top: 11, bottom: 13} as const;
  const PITCH_PX = 16;

  /** `chars` holds what the recognizer read at each of `shapes`. */
  function applyShapes(
    shapes: Omit<InkBlob, 'left' | 'right'>[],
    chars: string[],
  ) {
    const blobs = shapes.map((shape, index) => ({
      ...shape,
      left: index * PITCH_PX,
      right: index * PITCH_PX + 12,
    }));
    return applyInkEvidence(
      {blobs, band: {top: 0, bottom: 20}} as Segment,
      decodeGreedily(createFrames(...chars)),
      glyph => glyph.frameIndex * PITCH_PX + 6,
    );
  }

  test('turns a 0 on a small raised ring into a degree mark', () => {
    expect(joinGlyphs(applyShapes([DIGIT, RING], ['5', '0']).glyphs)).toBe(
      '5°',
    );
  });

  test('restores a degree mark that the recognizer skipped', () => {
    const {glyphs} = applyShapes(
      [DIGIT, RING, DIGIT, DIGIT, RING],
      ['5', '', '2', '7', "'"],
    );
    expect(joinGlyphs(glyphs)).toBe("5°27'");
  });

  test('keeps a 0 of full height', () => {
    expect(joinGlyphs(applyShapes([DIGIT, DIGIT], ['5', '0']).glyphs)).toBe(
      '50',
    );
  });

  test('restores a minus that the recognizer skipped', () => {
    expect(joinGlyphs(applyShapes([DASH, DIGIT], ['', '4']).glyphs)).toBe('-4');
  });

  test.each([
    [[0, 24, 40, 64, 80], '3 47 35'],
    [[0, 20, 40, 60, 80], '34735'],
  ])('reads digits at the offsets %j as "%s"', (offsets, expectedText) => {
    const blobs = offsets.map(left => ({...DIGIT, left, right: left + 12}));
    const {glyphs} = applyInkEvidence(
      {blobs, band: {top: 0, bottom: 20}} as Segment,
      decodeGreedily(createFrames(...'34735')),
      glyph => offsets[glyph.frameIndex] + 6,
    );
    expect(joinGlyphs(glyphs)).toBe(expectedText);
  });

  test('reports a digit-sized blob that gave no character', () => {
    expect(applyShapes([DIGIT, DIGIT], ['1', '']).hasUnreadInk).toBe(true);
  });
});
