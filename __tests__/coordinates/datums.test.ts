import {DATUM_SHIFTS} from '../../src/coordinates/fixes/datumShifts';
import {shiftToWgs84} from '../../src/coordinates/grid/projection';
import {measureDistanceM} from '../../src/geo/geodesic';
import {
  deriveText,
  expectCleanSquare,
  pastePages,
  SQUARE_TABLE,
} from './support';
import type {Position} from './support';

/** The WGS84 positions were computed with PROJ 9.1. */
const TEST_POINTS: [
  name: string,
  epsgCode: number,
  countryCode: string | undefined,
  local: Position,
  wgs84: Position,
][] = [
  ['Zanderij', 1235, 'SR', [5.1, -55.22], [5.096830327, -55.221345633]],
  ['PSAD56', 1207, 'GY', [6, -59.5], [5.996782719, -59.501590299]],
  ['PSAD56', 1208, 'PE', [-12.8, -70], [-12.803505327, -70.001863491]],
  ['PSAD56', 1206, 'EC', [-3.8, -78.6], [-3.803336042, -78.602149106]],
  ['PSAD56', 1202, 'BO', [-15.5, -68], [-15.503620049, -68.001676796]],
  ['PSAD56', 1201, undefined, [-12.8, -70], [-12.80348505, -70.001941388]],
  ['SAD69', 1877, 'BR', [-6, -56.3], [-6.000383808, -56.300480593]],
  ['Arc 1960', 1285, 'TZ', [-2.87, 32.2], [-2.872494217, 32.200663707]],
  ['Arc 1960', 1284, 'KE', [0.28, 34.75], [0.277270915, 34.750789147]],
  ['Arc 1960', 1122, undefined, [-2.87, 32.2], [-2.872475327, 32.200721198]],
  ['Arc 1950', 1120, 'ZM', [-12.8, 28.2], [-12.801463145, 28.200039131]],
  ['Arc 1950', 1121, 'ZW', [-18.9, 29.8], [-18.901074493, 29.79987912]],
  ['Adindan', 1104, 'ML', [12.9, -11.2], [12.900802925, -11.200400909]],
  ['Adindan', 1101, 'BF', [12.5, -1.5], [12.50082253, -1.50015717]],
  ['Adindan', 1100, 'SD', [19, 33.5], [19.000234818, 33.500751371]],
  ['Minna', 1168, 'NG', [9.6, 6.5], [9.600205141, 6.499253105]],
  ['Accra', 6896, 'GH', [6.2, -1.67], [6.202780856, -1.669746715]],
  ['Leigon', 1159, 'GH', [6.2, -1.67], [6.202723405, -1.669772309]],
  ['PRS92', 15708, 'PH', [9.5, 125.6], [9.498953772, 125.601473312]],
  ['CSG67', 1906, 'GF', [4.8, -53], [4.801077616, -53.000091307]],
];

test.each(TEST_POINTS.filter(([, , countryCode]) => countryCode))(
  'a paper on %s gets the shift EPSG:%i in %s',
  (name, _epsgCode, _countryCode, local, [lat, lng]) => {
    const {points} = deriveText(
      `Datum: ${name}\nLat ${local[0].toFixed(4)} Long ${local[1].toFixed(4)}`,
    );
    expect(measureDistanceM(points[0], {lat, lng})).toBeLessThan(1);
  },
);

test.each(TEST_POINTS.filter(([, , countryCode]) => !countryCode))(
  'the mean shift of %s matches EPSG:%i',
  (name, _epsgCode, _countryCode, local, [lat, lng]) => {
    const [shift] = DATUM_SHIFTS.filter(
      ({datumName, countryCodes}) =>
        datumName === name && countryCodes.length === 0,
    );
    expect(
      measureDistanceM(shiftToWgs84({lat: local[0], lng: local[1]}, shift), {
        lat,
        lng,
      }),
    ).toBeLessThan(1);
  },
);

test('a country with no shift of its own gets the mean shift', () => {
  expect(deriveText('PSAD56\n-23.5000, -69.5000').fixes).toMatchObject([
    {kind: 'datum', datumName: 'PSAD56'},
  ]);
});

test('the fix reports the size of the shift', () => {
  expect(deriveText(`datum Zanderij\n${SQUARE_TABLE}`).fixes).toMatchObject([
    {shiftM: expect.closeTo(381, -1)},
  ]);
});

test.each([
  'SIRGAS 2000',
  'RGFG95',
  'WG5 84',
  'Datum: 12 maart 1993',
  'Vertical datum: MSL',
  'De weg naar Zanderij',
])('"%s" needs no shift', text => {
  expectCleanSquare(deriveText(`${text}\n${SQUARE_TABLE}`));
});

test.each([
  '1980西安坐标系',
  'NAD27',
  'Datum: Kertau',
  'on the Timbalai datum',
  'Clarke 1880',
  'EPSG:4209',
  'Arc 1950',
])('"%s" cannot be shifted in Suriname, and warns', text => {
  expect(deriveText(`${text}\n${SQUARE_TABLE}`)).toMatchObject({
    fixes: [],
    warnings: [{kind: 'datum', isAmbiguous: false}],
  });
});

test('a paper that names two datums warns', () => {
  expect(
    deriveText(`Datum Zanderij, WGS84\n${SQUARE_TABLE}`).warnings,
  ).toMatchObject([{kind: 'datum', isAmbiguous: true}]);
});

test.each([
  ['P.S.A.D. 56', ['PSAD56']],
  ['UTMzone21N,datumZanderlj', ['Zanderij']],
  ['1960 Arc datum', ['Arc 1960']],
  ['P.O. Box 12, Accra', []],
])('reads the datums of "%s"', (text, expected) => {
  expect(pastePages(text).facts.datumNames).toEqual(expected);
});
