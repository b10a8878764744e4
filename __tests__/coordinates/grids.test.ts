import fc from 'fast-check';
import {DEFAULT_CHOICES, listZoneOptions} from '../../src/coordinates';
import {convertToGrid} from '../../src/coordinates/grid/projection';
import {
  deriveText,
  getPositions,
  getWarningKinds,
  pastePages,
  PROPERTY_OPTIONS,
} from './support';

const PERU_TABLE = 'Punto\tEste\tNorte\n1\t500000\t8700000';
const PERU_POSITION = [-11.75986, -75];
const GUIANA_TABLE = 'Punt\tX\tY\n1\t551000\t564000';

test.each([
  '500000\t8700000',
  '8700000\t500000',
  '500 000 8 700 000',
  '500,000\t8,700,000',
  "500,000\t8'700,000",
  '500.000,000\t8.700.000,000',
  '500,000.000\t8 700,000.000',
  'N=8700000 E=500000',
  '0500000mE 8700000mN',
  '8700000 mU 500000 mT',
  '0500000 UTM 8700000',
])('reads the metres %j', values => {
  expect(getPositions(deriveText(`UTM 18S\n1 ${values}`))).toEqual([
    PERU_POSITION,
  ]);
});

test.each(['en-US', 'de-DE', 'fr-FR', 'de-CH'])(
  'metres formatted for %s survive a round trip',
  locale => {
    const {format} = new Intl.NumberFormat(locale, {minimumFractionDigits: 2});
    const createMetres = (min: number, max: number) =>
      fc.integer({min: min * 100, max: max * 100}).map(value => value / 100);
    fc.assert(
      fc.property(
        createMetres(200_000, 800_000),
        createMetres(10_000, 8_000_000),
        (eastingM, northingM) => {
          const {points} = deriveText(
            `UTM 21N\nPost\tEasting\tNorthing\n1\t${format(eastingM)}\t${format(northingM)}`,
          );
          expect(convertToGrid(points[0], '21N')).toEqual({
            eastingM: expect.closeTo(eastingM, 2),
            northingM: expect.closeTo(northingM, 2),
          });
        },
      ),
      PROPERTY_OPTIONS,
    );
  },
);

test.each([
  'fuso 18S',
  "UTM zone' 18 L",
  'Zone 18L',
  'Zona 18, Hemisferio Sur',
  'Perú, zona 18',
  'Perú MC-75º W',
  'EPSG:32718',
  'SRID=32718',
  'WGS84 18S',
  'WGS84_18L',
  'WGS_1984_UTM_Zone_18S',
])('reads the zone from "%s"', text => {
  expect(deriveText(`${text}\n${PERU_TABLE}`)).toMatchObject({
    zoneId: '18S',
    question: null,
    warnings: [],
  });
});

test.each([
  ['no zone', `Perú\n${PERU_TABLE}`],
  ['no hemisphere and no country', `Zona 18\n${PERU_TABLE}`],
  [
    'two zones',
    `Perú, zonas 18 y 19\n${PERU_TABLE.replace('500000', '400000')}`,
  ],
  ['a zone in an address', `Plot 4, Zone 18 South\n${PERU_TABLE}`],
  ['an S that may be a band', '11S 561200 4102300'],
])('asks for the zone on a paper with %s', (_name, text) => {
  expect(deriveText(text)).toMatchObject({question: 'zone', points: []});
});

test('reads the zone from a column that is not lined up', () => {
  const text = 'Perú\nPunto  Este (X)  Norte (Y)  Zona\n1  500000  8700000  18';
  expect(deriveText(text).zoneId).toBe('18S');
});

test('reads one corner a column under a heading V', () => {
  const text =
    'UTM 18S\nV\t1\t2\t3\nNorte\t8700000\t8700000\t8701000\nEste\t500000\t501000\t501000';
  expect(getPositions(deriveText(text))[0]).toEqual(PERU_POSITION);
});

test('takes the E of "Sommet E : x" as a label', () => {
  expect(pastePages('Sommet E : x = 253542 ; y = 506038').rows).toMatchObject([
    {label: 'E', values: ['253542', '506038']},
  ]);
});

test('pairs a five-digit northing that has a line of its own', () => {
  expect(pastePages('Easting: 415392\nNorthing: 70920').rows).toMatchObject([
    {values: ['415392', '70920']},
  ]);
});

test('a fee in a clause is not half of a corner', () => {
  const clause =
    'The holder shall spend not less than 505,000 in the first year.';
  expect(pastePages(`${PERU_TABLE}\n\n${clause}`).rows).toHaveLength(1);
});

test('a named country settles that S is a band', () => {
  expect(deriveText('United States\n11S 561200 4102300').zoneId).toBe('11N');
});

test("the chosen zone overrides the paper's", () => {
  expect(
    getPositions(deriveText('19L 500000 8700000', {zoneId: '18S'})),
  ).toEqual([PERU_POSITION]);
});

test('converts Suriname TM from the Zanderij datum', () => {
  expect(getPositions(deriveText(`Suriname TM\n${GUIANA_TABLE}`))).toEqual([
    [5.09763, -55.22471],
  ]);
});

test('lists the zones that land in the named country first', () => {
  const options = listZoneOptions(
    pastePages(`Suriname\n${GUIANA_TABLE}`),
    DEFAULT_CHOICES,
  );
  expect(options).toHaveLength(121);
  expect(options.slice(0, 3)).toMatchObject([
    {id: '21N', countryCode: 'SR', isLikely: true},
    {id: 'suriname-tm', countryCode: 'SR', isLikely: true},
    {isLikely: false},
  ]);
});

test.each([
  'Punto\tNorte\tEste\n1\t1.090.100\t1.160.200',
  '点号\tX\tY\n1\t2789000.12\t34512000.34',
  `Gauss-Krüger zone 21N\n${GUIANA_TABLE}`,
  `Colombia\n${GUIANA_TABLE}`,
])('does not pass %j off as UTM', text => {
  expect(getWarningKinds(deriveText(text))).toEqual(['grid']);
});

describe('a row in both UTM and DMS', () => {
  const formatRow = (eastingM: number) =>
    `1\t${eastingM}\t8700000\t11°45'35.5"S\t75°00'00.0"W`;

  test('is one corner', () => {
    expect(deriveText(formatRow(500_000))).toMatchObject({
      points: [{format: 'dms'}],
      warnings: [],
    });
  });

  test('warns if the two disagree', () => {
    expect(deriveText(formatRow(500_900)).warnings).toMatchObject([
      {kind: 'mismatch', distanceM: expect.closeTo(900, 0)},
    ]);
  });
});

test('a label is not taken for the missing value of its row', () => {
  const {rows} = pastePages(
    'Post;Easting;Northing\n1;699500;575000\n2;699000;?',
  );
  expect(rows[1]).toMatchObject({label: '2', values: ['699000', '?']});
});

test.each([
  ['61 739.874', '60 750.468'],
  ['9 739.874', '8 750.468'],
])('keeps the thousands of the northing %s', (first, second) => {
  const text = `Point\tNorthing\tEasting\n1\t${first}\t280 183.676\n2\t${second}\t283 105.946`;
  expect(pastePages(text).rows[0].values).toEqual([first, '280 183.676']);
});
