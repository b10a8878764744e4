import {getZoneNumber} from '../grid/zones';
import type {PrintedZone} from '../tableSchema';
import {findAxisWord} from '../value/axisWords';
import {findEpsgRange} from './readDatums';

const NORTH_SOUTH =
  'north|noord|norte|nord|utara|south|zuid|selatan|sud|sur|sul';
const ZONE_PATTERN = new RegExp(
  "(z[o0]n[ae]s?|fusos?|husos?|fuseau|(?:utm|84)[ _]?z(?=\\d)|utm|wgs.?84(?=[ ,_-]+\\d\\d(?: [ns]|[c-x])\\b(?! ?\\d)))(?:\\s*\\(?utm\\)?)?[\\s:=.,'_(-]{0,6}(?:n[°o]\\.? ?)?" +
    `(\\d\\d?)(?![\\d°'?#%]|[.,]\\d| \\d{3}\\b)(?: ?(?:/|-|&|y|e|et|and|en|dan) ?(\\d\\d)\\b)?(?:,(?= [a-z]{3}))?[ (-]{0,2}(${NORTH_SOUTH}|l[su]\\b|[a-z](?![a-z°])|[ns](?=wgs|datum))?`,
  'gi',
);
const GRID_CONTEXT_PATTERN = /utm|wgs|datum|mercator|fus|huso|nad ?\d/i;
/** In an address, a zone is a district of a town. */
const ADDRESS_PATTERN =
  /\b(?:plot|street|avenue|box|barangay|calle|avenida|rua|bairro|rue|jalan)\b/i;
const CENTRAL_MERIDIAN_PATTERN =
  /(?:\bm\.? ?c\.?|meridiano ?central|central ?meridian|meridien ?central)[\s:=]{0,4}(?:de |n[°o]\.? ?)?(-)? ?(\d{1,3})(?!\d) ?°?(?: ?00')? ?(w|o|e(?=gr|ast|st|\.|$))?/gi;
const HEMISPHERE_PATTERN = new RegExp(
  `(?:hemisferio|hemisphere|belahan(?: bumi)?)\\W{0,4}(${NORTH_SOUTH}|[ns]\\b)|(${NORTH_SOUTH})(?:ern|elijk)? ?(?:hemisphere|halfrond)`,
  'i',
);
/** What follows a letter or word that belongs to a value or a heading instead. */
const AXIS_CONTEXT_PATTERN =
  /^\s*[=:]\s*\d|^\s*(?:\(m\)|\(?[xy]\b)|^\s+(?:east|este|leste|est|oost|timur|e\s*$)\b/i;

function readHemisphere(word: string): 'N' | 'S' {
  return findAxisWord(word)?.direction === 'S' ? 'S' : 'N';
}

function readSuffix(
  suffix: string | undefined,
  isJoined: boolean,
  textAfter: string,
): Partial<PrintedZone> {
  const isValuePrefix =
    /^[NE]$/.test(suffix ?? '') &&
    /^\s*\d[\d.,' ]{5,}\D{0,4}[NE]/.test(textAfter);
  if (
    !suffix ||
    (!isJoined && (isValuePrefix || AXIS_CONTEXT_PATTERN.test(textAfter)))
  ) {
    return {};
  }
  if (suffix.length > 1) {
    // The French "sur" is a preposition.
    return suffix === 'sur' && /^ l[ae']/.test(textAfter)
      ? {}
      : {hemisphere: readHemisphere(suffix)};
  }
  const letter = isJoined ? suffix.toUpperCase() : suffix;
  return /[C-HJ-NP-X]/.test(letter) ? {letter} : {};
}

function readNamedZones(text: string): PrintedZone[] {
  const hasGridContext = GRID_CONTEXT_PATTERN.test(text);
  if (!hasGridContext && ADDRESS_PATTERN.test(text)) {
    return [];
  }
  // Zones 1 to 9 hold little land, and "Zone 2" more often names a parcel.
  const minNumber = hasGridContext ? 1 : 10;
  return [...text.matchAll(ZONE_PATTERN)].flatMap(match => {
    const [matchedText, , number, secondNumber, suffix] = match;
    const end = match.index + matchedText.length;
    const qualifiers = readSuffix(
      suffix,
      /\d[a-z]+$/i.test(matchedText),
      text.slice(end, end + 30),
    );
    return [Number(number), Number(secondNumber)]
      .filter(each => each >= minNumber && each <= 60)
      .map(each => ({number: each, ...qualifiers}));
  });
}

function readCentralMeridianZones(text: string): PrintedZone[] {
  return [...text.matchAll(CENTRAL_MERIDIAN_PATTERN)].flatMap(
    ([, minus, digits, letter = '']) => {
      const degrees = Number(digits);
      const isEast = letter.toUpperCase() === 'E';
      const isWest = !isEast && Boolean(letter || minus);
      const meridians = [
        ...(isEast ? [] : [-degrees]),
        ...(isWest ? [] : [degrees]),
      ];
      return degrees % 6 === 3 && degrees < 180
        ? meridians.map(lng => ({number: getZoneNumber(lng)}))
        : [];
    },
  );
}

function readEpsgZones(text: string): PrintedZone[] {
  const range = findEpsgRange(text);
  return range?.firstZoneId
    ? [
        {
          number: Number(range.firstZoneId.slice(0, -1)) + range.offset,
          hemisphere: readHemisphere(range.firstZoneId.slice(-1)),
        },
      ]
    : [];
}

/** Rewrites `21N UTM` as `UTM 21N`, and restores the digit in `UTM 2IN` and `UTM 2ON`. */
function normalizeZonePhrases(text: string): string {
  return text
    .replace(/\b(\d\d[C-X]) UTM\b/g, 'UTM $1')
    .replace(/(?<=(?:utm|zon[ae]) ?[1-5])[il](?= ?[ns]\b)/gi, '1')
    .replace(/(?<=(?:utm|zon[ae]) ?[1-6])o(?= ?[ns]\b)/gi, '0');
}

/** Reads the UTM zones that a line names. `text` keeps its case and has no accents. */
export function readZones(text: string): PrintedZone[] {
  return [
    ...readNamedZones(normalizeZonePhrases(text)),
    ...readCentralMeridianZones(text),
    ...readEpsgZones(text),
  ];
}

/** Reads a phrase such as "Hemisferio Sur". */
export function readStatedHemisphere(text: string): 'N' | 'S' | undefined {
  const match = HEMISPHERE_PATTERN.exec(text);
  return match ? readHemisphere(match[1] ?? match[2]) : undefined;
}
