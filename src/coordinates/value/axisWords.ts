import {distance} from 'fastest-levenshtein';
import type {Direction, GeoAxis} from '../tableSchema';
import {foldText} from './normalizeText';

/** What a word says about a value. Northings count as `lat`, eastings as `lng`. */
export interface AxisWord {
  axis: GeoAxis;
  direction?: Direction;
  kind: 'geographic' | 'grid' | 'compass' | 'variable';
}

const WORD_GROUPS: [AxisWord, string][] = [
  [
    {axis: 'lat', direction: 'N', kind: 'compass'},
    'n north noord noorder benoorden nord norte utara 北',
  ],
  [
    {axis: 'lat', direction: 'S', kind: 'compass'},
    's z south zuid zuider bezuiden sud sur sul selatan 南',
  ],
  [
    {axis: 'lng', direction: 'E', kind: 'compass'},
    'e east oost ooster beoosten est este leste timur 东',
  ],
  [
    {axis: 'lng', direction: 'W', kind: 'compass'},
    'w west wester bewesten ouest oeste barat wgr wg 西',
  ],
  [{axis: 'lng', direction: 'O', kind: 'compass'}, 'o'],
  [
    {axis: 'lat', direction: 'N', kind: 'geographic'},
    'noorderbreedte nb nbr nl ln lu 北纬 北緯',
  ],
  [
    {axis: 'lat', direction: 'S', kind: 'geographic'},
    'zuiderbreedte zb zbr sl ls 南纬 南緯',
  ],
  [
    {axis: 'lng', direction: 'E', kind: 'geographic'},
    'oosterlengte ol e.l bt 东经 東經',
  ],
  [
    {axis: 'lng', direction: 'W', kind: 'geographic'},
    'westerlengte wl lw bb 西经 西經',
  ],
  [
    {axis: 'lat', kind: 'geographic'},
    'lat latitude latitudes latitud breedte breedtegraad lintang parallel parallele paralelo 纬度 緯度 φ',
  ],
  [
    {axis: 'lng', kind: 'geographic'},
    'lon long lng longitude longitudes longitud lengte lengtegraad bujur meridian meridien meridiano 经度 經度 λ',
  ],
  [
    {axis: 'lat', kind: 'grid'},
    'northing northings mn mu utmn ordonnee ordonnees ordenada 纵坐标 北坐标',
  ],
  [
    {axis: 'lng', kind: 'grid'},
    'easting eastings me utme abscisse abscisses abscisa 横坐标 东坐标',
  ],
  [{axis: 'lat', kind: 'variable'}, 'y utmy ycoord'],
  [{axis: 'lng', kind: 'variable'}, 'x utmx xcoord'],
];

const AXIS_WORDS = new Map(
  WORD_GROUPS.flatMap(([meaning, spellings]) =>
    spellings.split(' ').map(spelling => [spelling, meaning] as const),
  ),
);

export const AXIS_WORD_SPELLINGS = [...AXIS_WORDS.keys()];

const MIN_FUZZY_LENGTH = 7;
const MIN_TWO_EDIT_LENGTH = 11;
const FUZZY_SPELLINGS = AXIS_WORD_SPELLINGS.filter(
  spelling => spelling.length >= MIN_FUZZY_LENGTH,
);
/** Ordinary words that are one edit away from an axis word. */
const FALSE_MATCHES = new Set(
  'nothing casting lasting fasting wasting pasting tasting bintang sintang lantang'.split(
    ' ',
  ),
);

/** The extra letter of `LatitudeS` is a hemisphere, and not a plural or a misreading. */
const JOINED_LETTER_PATTERN =
  /^[NSEW]L[aoAO]|tude?[NSEWO]$|TUDE[NEWO]$|TUD[NSWO]$/;

function findMisreadWord(foldedWord: string): AxisWord | undefined {
  const maxEditCount = foldedWord.length >= MIN_TWO_EDIT_LENGTH ? 2 : 1;
  const match = FUZZY_SPELLINGS.find(
    spelling =>
      Math.abs(spelling.length - foldedWord.length) <= maxEditCount &&
      distance(spelling, foldedWord) <= maxEditCount,
  );
  if (match === undefined || FALSE_MATCHES.has(foldedWord)) {
    return undefined;
  }
  // Oosterlengte and westerlengte are only two edits apart.
  const editCounts = FUZZY_SPELLINGS.map(spelling =>
    distance(spelling, foldedWord),
  );
  const [nearest, ...tied] = FUZZY_SPELLINGS.filter(
    (_, index) => editCounts[index] === Math.min(...editCounts),
  ).flatMap(spelling => AXIS_WORDS.get(spelling) ?? []);
  return tied.every(word => word === nearest)
    ? nearest
    : {...nearest, direction: undefined};
}

/** Looks `word` up, tolerating a misread letter in a long word. */
export function findAxisWord(
  word: string,
  foldedWord = foldText(word),
): AxisWord | undefined {
  if (word.length < MIN_FUZZY_LENGTH) {
    return (
      AXIS_WORDS.get(foldedWord) ??
      AXIS_WORDS.get(foldedWord.replace(/[. ]/g, ''))
    );
  }
  return JOINED_LETTER_PATTERN.test(word)
    ? undefined
    : (AXIS_WORDS.get(foldedWord) ?? findMisreadWord(foldedWord));
}

export function getDirectionAxis(direction: Direction): GeoAxis {
  return direction === 'N' || direction === 'S' ? 'lat' : 'lng';
}

export function getOtherAxis(axis: GeoAxis): GeoAxis {
  return axis === 'lat' ? 'lng' : 'lat';
}
