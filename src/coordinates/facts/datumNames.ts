/** Stands for every datum that is within a metre or two of WGS84. */
export const WGS84_NAME = 'WGS84';

/**
 * Each datum's spellings, without case or accents. A space stands for optional
 * punctuation. A datum with no entry in DATUM_SHIFTS raises a warning.
 */
export const DATUM_SPELLINGS: Record<string, string[]> = {
  [WGS84_NAME]: [
    'wgs 84',
    'wgs 1984',
    'world geodetic system',
    'sirgas',
    'cgcs 2000',
    '2000 国家大地',
    '国家 2000',
    'rgfg 95',
    'itrf',
    'etrs 89',
    'dgn 95',
    'srgi',
    'nad 83',
    'gda 94',
    'gda 2020',
    'regven',
    'posgar',
    'hartebeesthoek',
  ],
  PSAD56: [
    'psad',
    'provisional south american',
    'provisional sudamericano',
    'provisorio sudamericano',
    'provisional de america del sur',
    'la canoa 1956',
  ],
  SAD69: [
    'sad 69',
    'sad 1969',
    'south american 1969',
    'south american datum 1969',
    'south american datum of 1969',
    'sudamericano 1969',
  ],
  'Arc 1960': ['arc 1960', 'arc 60', '1960 arc'],
  'Arc 1950': ['arc 1950', 'arc 50', '1950 arc'],
  Adindan: ['adindan'],
  Leigon: ['leigon'],
  PRS92: ['prs 92', 'prs 1992', 'philippine reference system'],
  CSG67: ['csg 67', 'csg 1967'],
  'Beijing 1954': [
    'beijing 1954',
    'beijing 54',
    'bj 54',
    '北京 54',
    '54 北京',
    '54 年北京',
    '北京 1954',
    '北京坐标',
  ],
  "Xi'an 1980": [
    'xi an 1980',
    'xi an 80',
    '西安 80',
    '80 西安',
    '80 年西安',
    '西安 1980',
    '西安坐标',
  ],
  'GCJ-02': ['gcj 02'],
  Camacupa: ['camacupa'],
  'Pulkovo 1942': ['pulkovo', 'pulkova', 'sk 42'],
  ED50: [
    'ed 50',
    'ed 1950',
    'european datum',
    'europese datum',
    'europees datum',
  ],
  NAD27: [
    'nad 27',
    'nad 1927',
    'north american datum 1927',
    'north american datum of 1927',
  ],
  'Indian 1975': ['indian 1975'],
  'Indian 1960': ['indian 1960'],
  'Luzon 1911': ['luzon 1911'],
  WGS72: ['wgs 72'],
  AGD66: ['agd 66'],
  AGD84: ['agd 84'],
  OSGB36: ['osgb'],
  'Abidjan 1987': ['abidjan 1987'],
  'Dabola 1981': ['dabola 1981'],
  'Conakry 1905': ['conakry 1905'],
};

/** Datums that share their name with a place, and so need a word such as "datum". */
export const PLACE_DATUM_SPELLINGS: Record<string, string[]> = {
  Zanderij: ['zanderij', 'zandery'],
  Accra: ['accra'],
  Minna: ['minna'],
  PSAD56: ['la canoa'],
  'Luzon 1911': ['luzon'],
  'Córrego Alegre': ['corrego alegre'],
  'Bogotá 1975': ['bogota'],
  'Campo Inchauspe': ['campo inchauspe'],
  Aratu: ['aratu'],
  Batavia: ['batavia'],
  Cape: ['cape'],
  Tete: ['tete'],
  Yoff: ['yoff'],
};

/** An old ellipsoid shows that a paper is not on WGS84, even with no datum named. */
export const ELLIPSOID_SPELLINGS: Record<string, string[]> = {
  'Clarke 1880': ['clarke 1880', 'clark 1880'],
  'Clarke 1866': ['clarke 1866'],
  'International 1924': [
    'hayford',
    'international 1924',
    'internacional 1924',
    'internacional de 1924',
  ],
  'Bessel 1841': ['bessel'],
  Krasovsky: ['krasovsky', 'krassovsky', 'krassowsky'],
};

/** Ranges of EPSG codes. A UTM range gives the zone of its first code. */
export const EPSG_RANGES: [
  first: number,
  last: number,
  datumName: string,
  firstZoneId?: string,
][] = [
  [4326, 4326, WGS84_NAME],
  [4674, 4674, WGS84_NAME],
  [4490, 4490, WGS84_NAME],
  [32601, 32660, WGS84_NAME, '1N'],
  [32701, 32760, WGS84_NAME, '1S'],
  [31971, 31976, WGS84_NAME, '17N'],
  [31977, 31985, WGS84_NAME, '17S'],
  [2972, 2972, WGS84_NAME, '22N'],
  [4311, 4311, 'Zanderij'],
  [31121, 31121, 'Zanderij', '21N'],
  [31171, 31171, 'Zanderij'],
  [4248, 4248, 'PSAD56'],
  [24817, 24821, 'PSAD56', '17N'],
  [24877, 24882, 'PSAD56', '17S'],
  [21035, 21037, 'Arc 1960', '35S'],
  [21095, 21097, 'Arc 1960', '35N'],
  [20934, 20936, 'Arc 1950', '34S'],
];
