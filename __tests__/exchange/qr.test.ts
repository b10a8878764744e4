import fc from 'fast-check';
import {buildRingPoints, buildTestClaim} from '../../dev/stubs/claimFactory';
import {encodeQrParts, MAX_QR_BYTES} from '../../src/exchange/qr/encodeQrParts';
import {
  addScannedText,
  EMPTY_SCAN_SESSION,
  findMissingPartNumber,
} from '../../src/exchange/qr/scanSession';
import {listPositions} from './parseExport';

const [BASE_POINT] = buildRingPoints();
const [SINGLE_CODE] = encodeQrParts(buildTestClaim());
const LARGE_CLAIM = buildTestClaim({
  points: buildRingPoints({cornerCount: 100}),
});
const LARGE_CODES = encodeQrParts(LARGE_CLAIM);

function scanTexts(texts: string[]) {
  return texts.reduce(addScannedText, EMPTY_SCAN_SESSION);
}

function modifyCode(text: string, changes: object) {
  return JSON.stringify({...JSON.parse(text), ...changes});
}

describe('encodeQrParts', () => {
  test('writes versioned JSON with points at six decimals', () => {
    const points = [{...BASE_POINT, lat: 5.12345678, lng: -55.98765432}];
    const codes = encodeQrParts({name: 'Camp', kind: 'markers', points});
    expect(codes.map(code => JSON.parse(code))).toMatchObject([
      {
        version: 1,
        name: 'Camp',
        kind: 'markers',
        points: [[5.123457, -55.987654]],
      },
    ]);
  });

  test('writes ASCII only', () => {
    const [code] = encodeQrParts(buildTestClaim({name: 'Désirée 金矿 𠮷'}));
    expect(code).toMatch(/^[ -~]+$/);
  });

  test('splits 151 points even when they are as short as possible', () => {
    const points = Array(151).fill({...BASE_POINT, lat: 0, lng: 0});
    const codes = encodeQrParts({name: 'A', kind: 'markers', points});
    expect(codes.length).toBeGreaterThan(1);
  });

  test.each(['A', '矿', '𠮷', '"', '\u0001'])(
    'keeps each code within the byte limit when the name is 80 times %j',
    character => {
      const codes = encodeQrParts({
        name: character.repeat(80),
        kind: 'polygon',
        points: buildRingPoints({
          center: {lat: -33, lng: -170},
          cornerCount: 1000,
        }),
      });
      const sizesBytes = codes.map(code => Buffer.byteLength(code));
      expect(Math.max(...sizesBytes)).toBeLessThanOrEqual(MAX_QR_BYTES);
    },
  );
});

describe('addScannedText', () => {
  test('assembles the same points from parts in any order', () => {
    const minLength = LARGE_CODES.length;
    fc.assert(
      fc.property(fc.shuffledSubarray(LARGE_CODES, {minLength}), codes => {
        expect(listPositions(scanTexts(codes).claim.points)).toEqual(
          listPositions(LARGE_CLAIM.points),
        );
      }),
      {seed: 1},
    );
  });

  test('assembles a claim of 10,000 corners', () => {
    const points = buildRingPoints({cornerCount: 10_000});
    const {claim} = scanTexts(encodeQrParts(buildTestClaim({points})));
    expect(listPositions(claim.points)).toEqual(listPositions(points));
  });

  test('preserves the name and the kind', () => {
    const expected = {name: '金矿 "A" & \\ 𠮷', kind: 'markers'} as const;
    const codes = encodeQrParts(buildTestClaim(expected));
    expect(scanTexts(codes).claim).toMatchObject(expected);
  });

  test('joins a name that spans two codes', () => {
    const name = '𠮷'.repeat(80);
    const codes = encodeQrParts(buildTestClaim({name}));
    expect(scanTexts(codes.toReversed()).claim.name).toBe(name);
  });

  test('returns the same session for a repeated part', () => {
    const session = scanTexts(LARGE_CODES.slice(0, 2));
    expect(addScannedText(session, LARGE_CODES[0])).toBe(session);
  });

  test('rejects a part of a claim that differs in one corner', () => {
    const points = LARGE_CLAIM.points.with(99, BASE_POINT);
    const otherCodes = encodeQrParts({...LARGE_CLAIM, points});
    expect(scanTexts([LARGE_CODES[0], ...otherCodes.slice(1)])).toEqual({
      parts: [expect.objectContaining({part: 1})],
      failure: 'otherClaim',
    });
  });

  test('keeps its progress across a rejected code', () => {
    const [firstCode, ...remainingCodes] = LARGE_CODES;
    const session = scanTexts([
      firstCode,
      'hello',
      SINGLE_CODE,
      ...remainingCodes,
    ]);
    expect(session.claim.points).toHaveLength(100);
  });

  test('discards all parts when one has a changed digit', () => {
    const codes = LARGE_CODES.with(2, LARGE_CODES[2].replace('[5.', '[6.'));
    expect(scanTexts(codes)).toEqual({parts: [], failure: 'damaged'});
  });

  test('rejects a polygon with two corners', () => {
    const points = buildRingPoints({cornerCount: 2});
    const codes = encodeQrParts({name: 'Line', kind: 'polygon', points});
    expect(scanTexts(codes)).toEqual({parts: [], failure: 'damaged'});
  });

  test.each([
    ['plain text', 'foreign', 'WIFI:S:camp;;'],
    ['other JSON', 'foreign', '{"version":2,"points":[[1,2]]}'],
    ['binary content', 'foreign', ''],
    ['JSON null', 'foreign', 'null'],
    ['a truncated code', 'damaged', SINGLE_CODE.slice(0, -9)],
    ['a changed name', 'damaged', modifyCode(SINGLE_CODE, {name: 'Other'})],
    ['part 2 of 1', 'damaged', modifyCode(SINGLE_CODE, {part: 2})],
    ['latitude 91', 'damaged', modifyCode(LARGE_CODES[0], {points: [[91, 0]]})],
    ['version 2', 'newerFormat', '{"format":"cornerpost-qr","version":2}'],
  ])('reports %s as %s', (_description, failure, text) => {
    expect(scanTexts([text])).toEqual({parts: [], failure});
  });
});

test('findMissingPartNumber returns the lowest part still to scan', () => {
  const {parts} = scanTexts([LARGE_CODES[3], LARGE_CODES[0], LARGE_CODES[1]]);
  expect(findMissingPartNumber(parts)).toBe(3);
});
