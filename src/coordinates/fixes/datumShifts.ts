/** A transformation to WGS84 from the EPSG Geodetic Parameter Dataset. */
export interface DatumShift {
  datumName: string;
  /** Empty for the datum's mean shift, which applies in any other country. */
  countryCodes: string[];
  /** The ellipsoid and the shift, as PROJ parameters. */
  definition: string;
}

const INTERNATIONAL_1924 = '+a=6378388 +rf=297';
const GRS_1967_MODIFIED = '+a=6378160 +rf=298.25';
const CLARKE_1880_RGS = '+a=6378249.145 +rf=293.465';
const CLARKE_1880_ARC = '+a=6378249.145 +rf=293.4663077';
const WAR_OFFICE = '+a=6378300 +rf=296';
const CLARKE_1866 = '+a=6378206.4 +rf=294.9786982139';

type ShiftRecord = [
  datumName: string,
  countryCodes: string[],
  ellipsoid: string,
  toWgs84: string,
];

const SHIFT_RECORDS: ShiftRecord[] = [
  ['Zanderij', ['SR'], INTERNATIONAL_1924, '-265,120,-358'], // EPSG:1235
  ['PSAD56', ['GY'], INTERNATIONAL_1924, '-298,159,-369'], // EPSG:1207
  ['PSAD56', ['PE'], INTERNATIONAL_1924, '-279,175,-379'], // EPSG:1208
  ['PSAD56', ['EC'], INTERNATIONAL_1924, '-278,171,-367'], // EPSG:1206
  ['PSAD56', ['BO'], INTERNATIONAL_1924, '-270,188,-388'], // EPSG:1202
  ['PSAD56', [], INTERNATIONAL_1924, '-288,175,-376'], // EPSG:1201
  ['SAD69', ['BR'], GRS_1967_MODIFIED, '-66.87,4.37,-38.52'], // EPSG:1877
  ['Arc 1960', ['TZ'], CLARKE_1880_RGS, '-175,-23,-303'], // EPSG:1285
  ['Arc 1960', ['KE'], CLARKE_1880_RGS, '-157,-2,-299'], // EPSG:1284
  ['Arc 1960', [], CLARKE_1880_RGS, '-160,-6,-302'], // EPSG:1122
  ['Arc 1950', ['ZM'], CLARKE_1880_ARC, '-147,-74,-283'], // EPSG:1120
  ['Arc 1950', ['ZW'], CLARKE_1880_ARC, '-142,-96,-293'], // EPSG:1121
  ['Adindan', ['ML'], CLARKE_1880_RGS, '-123,-20,220'], // EPSG:1104
  ['Adindan', ['BF'], CLARKE_1880_RGS, '-118,-14,218'], // EPSG:1101
  ['Adindan', ['SD', 'ET'], CLARKE_1880_RGS, '-166,-15,204'], // EPSG:1100
  ['Minna', ['NG'], CLARKE_1880_RGS, '-92,-93,122'], // EPSG:1168
  ['Accra', ['GH'], WAR_OFFICE, '-170,33,326'], // EPSG:6896
  ['Leigon', ['GH'], CLARKE_1880_RGS, '-130,29,364'], // EPSG:1159
  // EPSG gives coordinate-frame rotations; `towgs84` takes their signs reversed.
  [
    'PRS92',
    ['PH'],
    CLARKE_1866,
    '-127.62,-67.24,-47.04,-3.068,4.903,1.578,-1.06',
  ], // EPSG:15708
  ['CSG67', ['GF'], INTERNATIONAL_1924, '-186,230,110'], // EPSG:1906
];

export const DATUM_SHIFTS: DatumShift[] = SHIFT_RECORDS.map(
  ([datumName, countryCodes, ellipsoid, toWgs84]) => ({
    datumName,
    countryCodes,
    definition: `${ellipsoid} +towgs84=${toWgs84}`,
  }),
);
