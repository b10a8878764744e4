import fc from 'fast-check';
import {getCountryName} from '../../src/coordinates';
import type {FixKind} from '../../src/coordinates';
import {
  deriveText,
  expectCleanSquare,
  formatRows,
  getPositions,
  getWarningKinds,
  HEADING,
  pastePages,
  PROPERTY_OPTIONS,
  SQUARE_DMS,
} from './support';

const DUTCH_HEADING = 'Punt\tNoorderbreedte\tWesterlengte';

describe('Suriname', () => {
  test.each([
    `${DUTCH_HEADING}\n${formatRows('{n}\t{lng}\t{lat}', SQUARE_DMS)}`,
    formatRows('{lng} N.B., {lat} W.L.', SQUARE_DMS),
    `Punt\tBreedte\tLengte\n${formatRows('{n}\t{lng}\t{lat}')}`,
  ])('swaps the numbers and leaves the hemispheres in %j', text => {
    const derivation = deriveText(text);
    expectCleanSquare(derivation);
    expect(derivation).toMatchObject({
      origin: 'suriname_dutch',
      fixes: [{kind: 'swap', trigger: 'suriname'}],
    });
  });

  test.each([
    ['on land', '5.2000\t55.2000', 'suriname_dutch'],
    ['offshore', '7.5000\t56.0000', 'suriname_dutch'],
    ['on Aruba', '12.5000\t70.0000', 'generic'],
  ])('leaves a Dutch paper %s as printed', (_name, row, origin) => {
    expect(deriveText(`${DUTCH_HEADING}\n1\t${row}`)).toMatchObject({
      origin,
      fixes: [],
      warnings: [],
    });
  });
});

describe('swap', () => {
  test.each([
    ['range', `${HEADING}\n1\t125.5000\t8.1000`, [8.1, 125.5]],
    ['region', `Tanzania\n${HEADING}\n1\t33.1000\t-4.2000`, [-4.2, 33.1]],
  ])('is triggered by %s', (trigger, text, expected) => {
    const derivation = deriveText(text);
    expect(derivation.fixes).toMatchObject([{kind: 'swap', trigger}]);
    expect(getPositions(derivation)).toEqual([expected]);
  });

  test('is not applied if it does not land in the named country either', () => {
    expect(deriveText(`Peru\n${HEADING}\n1\t33.1000\t-4.2000`)).toMatchObject({
      fixes: [],
      warnings: [{kind: 'region', countryCode: 'PE'}],
    });
  });

  test('can be made by hand', () => {
    expect(
      getPositions(deriveText('7.1000, 9.2000', {isManuallySwapped: true})),
    ).toEqual([[9.2, 7.1]]);
  });
});

describe('an unprinted hemisphere', () => {
  test('is supplied where the country leaves no doubt', () => {
    const derivation = deriveText(`Perú\n${HEADING}\n1\t12.8000\t70.1000`);
    expect(derivation.fixes).toMatchObject([
      {kind: 'hemisphere', hemispheres: ['south', 'west'], countryCode: 'PE'},
    ]);
    expect(getPositions(derivation)).toEqual([[-12.8, -70.1]]);
  });

  test('is not supplied on a paper that prints its signs', () => {
    expect(deriveText('Brasil\n5.2000, -55.2000')).toMatchObject({
      fixes: [],
      warnings: [{kind: 'region'}],
    });
  });

  test('never overrides a printed one', () => {
    expect(deriveText('Zambia\n13.5000 N 26.0000 E')).toMatchObject({
      fixes: [],
      warnings: [{kind: 'region'}],
    });
  });

  test.each([
    [
      'the country spans the equator',
      `Kenya\n${HEADING}\n1\t0°30'00"\t36°00'00"`,
    ],
    [
      'each sign fits a named country',
      `Mali. Holder from Nigeria.\n${HEADING}\n1\t12.0000\t7.0000`,
    ],
    ['no country is named', `${HEADING}\n1\t13°30'00"\t26°00'00"`],
  ])('warns where %s', (_name, text) => {
    expect(getWarningKinds(deriveText(text))).toEqual(['hemisphere']);
  });
});

describe('Revert', () => {
  const createDegrees = (min: number, max: number) =>
    fc.integer({min: min * 1e4, max: max * 1e4}).map(value => value / 1e4);
  const CASES: [FixKind, string, (lat: number, lng: number) => number[]][] = [
    ['swap', 'Republiek Suriname', (lat, lng) => [lng, lat]],
    ['hemisphere', 'Suriname', (lat, lng) => [lat, -lng]],
    ['datum', 'Datum Zanderij', (lat, lng) => [lat, lng]],
  ];

  test.each(CASES)(
    'of the %s fix gives the printed values',
    (kind, title, getPrinted) => {
      fc.assert(
        fc.property(
          createDegrees(3, 5.5),
          createDegrees(-56.5, -54.75),
          (lat, lng) => {
            const printed = getPrinted(lat, lng);
            const text = `${title}\n${HEADING}\n1\t${printed.map(value => value.toFixed(4)).join('\t')}`;
            const reverted = deriveText(text, {revertedFixes: [kind]});
            expect(getPositions(deriveText(text))).not.toEqual([printed]);
            expect(getPositions(reverted)).toEqual([printed]);
            expect(reverted.fixes).toMatchObject([{kind, isReverted: true}]);
          },
        ),
        PROPERTY_OPTIONS,
      );
    },
  );
});

describe('country names', () => {
  test.each([
    ['REPUBLIQUEDEMOCRATIQUEDUCONGO', ['CD']],
    ['REPUBLICOFGHANA', ['GH']],
    ['Papua New Guinea', ['PG']],
    ['Guyane française', ['GF']],
    ['district Brokopcndo', ['SR']],
    ['赞比亚共和国', ['ZM']],
    ['Surname of the holder, and any anomalies', []],
  ])('are found in "%s"', (text, expected) => {
    expect(pastePages(text).facts.countryCodes).toEqual(expected);
  });

  test.each([
    ['en', 'Tanzania'],
    ['zh-Hans', '坦桑尼亚'],
  ] as const)('are given in %s', (language, expected) => {
    expect(getCountryName('TZ', language)).toBe(expected);
  });
});
