import fc from 'fast-check';
import {convertRow, EMPTY_TABLE, formatDms} from '../../src/coordinates';
import {
  deriveTable,
  deriveText,
  getPositions,
  PROPERTY_OPTIONS,
} from './support';

function convertValues(first: string, second: string) {
  return convertRow(
    {id: '1', label: '', values: [first, second], rawText: ''},
    deriveTable(EMPTY_TABLE).interpretation,
  );
}

test.each([
  [`5°12'30.6"N`, 5.2085],
  ['5º 12’ 30,6” S', -5.2085],
  ['5 ̊ 12´30.6´´', 5.2085],
  [`5o12'30.6''`, 5.2085],
  ['5 deg. 12 min. 30.6 sec. South', -5.2085],
  [`5°12'30",6 N.B.`, 5.2085],
  [`-5°12'30''600`, -5.2085],
  ['05°12’.51 N', 5.2085],
  ['5°1230.6', 5.2085],
  ['5 12 30.6', 5.2085],
  ['5:12:30.6N', 5.2085],
  ['5d12m30.6S', -5.2085],
  ['5d 12m 30.6s', 5.2085],
  ['05-12.51N', 5.2085],
  ['5.12.30.6 LS', -5.2085],
  [`5* 12.51'`, 5.2085],
  ['0512.51N', 5.2085],
  ['051230.6S', -5.2085],
  ['南纬5度12分30.6秒', -5.2085],
  ['５．２０８５', 5.2085],
  ['5,2083', 5.2083],
  ['−5.2083', -5.2083],
  ['5.2083 Z', -5.2083],
  [`-0°30'`, -0.5],
])('reads the latitude %s', (text, expected) => {
  expect(convertValues(text, '10').lat).toBeCloseTo(expected, 9);
});

test.each([
  [`5°72'00"`, 'subdivision'],
  [`5°12'60"`, 'subdivision'],
  [`5.5°12'`, 'subdivision'],
  [`5°30"`, 'subdivision'],
  [`5°12'30.1.5"`, 'subdivision'],
  ['91', 'range'],
  ['-5.2 N', 'conflict'],
  ['5,20,83', 'notation'],
  ['5.2#0', 'notation'],
  ['5.2O1', 'notation'],
  ['.52', 'notation'],
  ['', 'missing'],
])('rejects the latitude "%s" with the error %s', (text, error) => {
  expect(convertValues(text, '10')).toMatchObject({lat: null, error});
});

test('rejects two values on the same axis', () => {
  expect(convertValues('5.2 N', '55.2 N').error).toBe('conflict');
});

test('reads a whole position pasted into the first field', () => {
  expect(convertValues('5.20831, -55.12345', '')).toMatchObject({
    lat: 5.20831,
    lng: -55.12345,
  });
});

test('does not take half-typed DMS for a whole position', () => {
  expect(convertValues('5 12', '')).toMatchObject({lat: 5.2, lng: null});
});

test.each([
  '5.2,-55.1',
  '5,2, -55,1',
  '5.2N55.1W',
  'W 55.1 N 5.2',
  `55°06' W, 5°12' N`,
  'N05 12,000 W55 06,000',
  '0512.00,N,05506.00,W',
  'Long/Lat: -55.1, 5.2',
  'https://maps.example/?q=5.20000,-55.10000&z=17',
])('reads the pasted pair %s', text => {
  expect(getPositions(deriveText(text))).toEqual([[5.2, -55.1]]);
});

test('formatDms carries rounded seconds into the degrees', () => {
  expect(formatDms(5.9999999, 'lat')).toBe(`6°00'00.0"N`);
});

describe('round trip', () => {
  type Axis = 'lat' | 'lng';
  const splitDms = (degrees: number, axis: Axis) =>
    formatDms(degrees, axis, 3).split(/[°'"]/);
  const rewriteDms =
    (join: (parts: string[]) => string) => (degrees: number, axis: Axis) =>
      join(splitDms(degrees, axis));
  const NOTATIONS: Record<string, (degrees: number, axis: Axis) => string> = {
    decimal: degrees => degrees.toFixed(6),
    'comma decimal': degrees => degrees.toFixed(6).replace('.', ','),
    DMS: (degrees, axis) => formatDms(degrees, axis, 3),
    'signed DMS': rewriteDms(
      ([d, m, s, letter]) =>
        `${'SW'.includes(letter) ? '-' : ''}${d}°${m}'${s.replace('.', "''")}`,
    ),
    'spaced DMS': rewriteDms(parts => parts.join(' ')),
    'colon DMS': rewriteDms(([d, m, s, letter]) => `${d}:${m}:${s}${letter}`),
    'decimal minutes': rewriteDms(
      ([d, m, s, letter]) =>
        `${letter}${d}° ${(Number(m) + Number(s) / 60).toFixed(5)}'`,
    ),
  };
  const createDegrees = (limit: number) =>
    fc.integer({min: -limit * 1e6, max: limit * 1e6}).map(value => value / 1e6);

  test.each(Object.entries(NOTATIONS))('%s', (_name, format) => {
    fc.assert(
      fc.property(createDegrees(90), createDegrees(180), (lat, lng) => {
        const {points} = deriveText(
          `${format(lat, 'lat')}\t${format(lng, 'lng')}`,
        );
        expect(points).toMatchObject([
          {lat: expect.closeTo(lat, 5), lng: expect.closeTo(lng, 5)},
        ]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
