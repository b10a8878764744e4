import fc from 'fast-check';
import {pointSchema} from '../../src/claims/point';
import {
  cornerTableSchema,
  DEFAULT_CHOICES,
  listZoneOptions,
  transcribeText,
} from '../../src/coordinates';
import {deriveTable, deriveText, pastePages, PROPERTY_OPTIONS} from './support';

function createCircleText(cornerCount: number): string {
  return Array.from({length: cornerCount}, (_, index) => {
    const angle = (2 * Math.PI * index) / cornerCount;
    return [
      index + 1,
      (4.5 + 0.2 * Math.cos(angle)).toFixed(7),
      (-56 + 0.2 * Math.sin(angle)).toFixed(7),
    ].join('\t');
  }).join('\n');
}

test('accepts 10,000 corners', () => {
  const {points, warnings} = deriveText(createCircleText(10_000));
  expect(points).toHaveLength(10_000);
  expect(warnings).toEqual([]);
});

test.each([10_001, 60_000])('refuses %i corners', cornerCount => {
  expect(() => pastePages(createCircleText(cornerCount))).toThrow(
    expect.objectContaining({code: 'tooManyCorners'}),
  );
});

test.each([
  ['a', 2_100_000],
  ['矿', 700_000],
])('refuses over 2 MB of "%s"', (character, count) => {
  expect(() => transcribeText(character.repeat(count))).toThrow(
    expect.objectContaining({code: 'textTooLarge'}),
  );
});

test.each(['1', '1.', '"', '",', 'a', 'A', ' ', '(', 'N ', '北'])(
  'finishes a long run of %j',
  unit => {
    expect(deriveText(unit.repeat(200_000)).points).toEqual([]);
  },
);

test('any text gives a valid table and valid points', () => {
  const fragment = fc.oneof(
    fc.constantFrom(' ', ' ', '\t', '\n', '\n', ...`°'"-.,;:|()?NSEWOXYAm`),
    fc.constantFrom(
      'Latitude',
      'Longitude',
      'Point 1',
      'Parcel II',
      'zone 21N',
      'Suriname',
      'W.L.',
      'PSAD56',
      'ha',
      '东经',
      'thence along the boundary to',
    ),
    fc.constantFrom(
      '5.2000',
      '-55.1900',
      `5°12'30"`,
      '700000',
      '8 700 000',
      '\n1\t5.2000\t-55.2000',
      '\n2\t5.2100\t-55.2000',
    ),
    fc.nat(200).map(String),
    fc.string({unit: 'binary', maxLength: 3}),
  );
  const page = fc
    .array(fragment, {maxLength: 50, size: 'max'})
    .map(fragments => fragments.join(''));
  fc.assert(
    fc.property(page, page, (firstPage, secondPage) => {
      const table = pastePages(firstPage, secondPage);
      const {points} = deriveTable(table, {parcelIndex: 0, zoneId: '21N'});
      expect(cornerTableSchema.safeParse(table).error).toBeUndefined();
      expect(pointSchema.array().safeParse(points).error).toBeUndefined();
      expect(listZoneOptions(table, DEFAULT_CHOICES)).toHaveLength(121);
    }),
    {...PROPERTY_OPTIONS, numRuns: 1500},
  );
});
