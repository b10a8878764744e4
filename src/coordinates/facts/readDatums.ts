import {createLazy} from '../../util/collections';
import {
  DATUM_SPELLINGS,
  ELLIPSOID_SPELLINGS,
  EPSG_RANGES,
  PLACE_DATUM_SPELLINGS,
  WGS84_NAME,
} from './datumNames';

const LOOKALIKES: Record<string, string> = {
  s: '[s5]',
  g: '[g6]',
  o: '[o0]',
  i: '[il1]',
  l: '[il1]',
  0: '[0o]',
  1: '[1il]',
  5: '[5s]',
  8: '[8b]',
  ' ': '[\\W_]{0,3}',
};
const MIN_FUZZY_LENGTH = 8;
const MIN_UNBOUNDED_LENGTH = 6;
const CONTEXT_WORD =
  'datum|utm|stelsel|systeem|system|sistema|grid|ellips|\\btm\\b|coordina|coordena|referid|referenciad';
const CONTEXT_BEFORE_PATTERN = new RegExp(
  `(?:${CONTEXT_WORD})[^\\d.,]{0,24}$|(?:utm|zone) ?\\d\\d ?[a-z]?\\W*$`,
);
const CONTEXT_AFTER_PATTERN = new RegExp(
  `^[^\\w.,]{0,3}(?:suriname ?|geodetic ?)?(?:${CONTEXT_WORD}|tm)`,
);
const LOCATIVE_PATTERN =
  /(?:naar|nabij|bij|te|van|vanaf|weg|haven|veld|ressort|near|to|at|from|of)\W*$/;
const UNKNOWN_DATUM_PATTERNS = [
  /\bdatum(?: horizontal| geodesico)? ?[:=]\s{0,4}([a-z]{3,20}(?: \d{2,4}\b)?)/gi,
  /\b(?:[Dd]atum|DATUM)(?: is| of| de)?\s{1,4}([A-Z][A-Za-z]{2,20}(?: \d{2,4}\b)?)/g,
  /\b([A-Z][A-Za-z]{2,20}(?: \d{2,4})?) (?:[Dd]atum|DATUM)\b(?! ?[:=]| [Pp](?:ost|eg))/g,
];
const NOT_A_DATUM_PATTERN =
  /^(?:the|from|map|chart|post|peg|point|pillar|corner|beacon|line|level|mean|msl|gps|wgs|utm|zon[ae]|horizontal|vertical|geode.*|coord.*|lat.*|lon.*|north.*|east.*)$/i;
const EPSG_PATTERN = /(?:epsg|srid)\W{0,3}(\d{4,5})/i;

/** Matches lookalike characters, and any one wrong letter in a long word. */
function createSpellingSource(spelling: string): string {
  const isShort = spelling.length < MIN_UNBOUNDED_LENGTH;
  const parts = [...spelling].map(character =>
    isShort && character !== ' '
      ? character
      : (LOOKALIKES[character] ?? character),
  );
  if (spelling.length >= MIN_FUZZY_LENGTH && /^[a-z]+$/.test(spelling)) {
    return parts
      .map((_, wrongIndex) =>
        parts
          .map((part, index) => (index === wrongIndex ? '\\w' : part))
          .join(''),
      )
      .join('|');
  }
  const needsBoundary = /^(?:ed|sk|bj|arc [56])/.test(spelling);
  return `${needsBoundary ? '\\b' : ''}${parts.join('')}${needsBoundary ? '\\b' : ''}`;
}

function compileSpellings(spellingsByName: Record<string, string[]>) {
  return createLazy(() =>
    Object.entries(spellingsByName).map(([name, spellings]) => ({
      name,
      pattern: new RegExp(spellings.map(createSpellingSource).join('|'), 'g'),
    })),
  );
}

const getDatumPatterns = compileSpellings(DATUM_SPELLINGS);
const getPlaceDatumPatterns = compileSpellings(PLACE_DATUM_SPELLINGS);
const getEllipsoidPatterns = compileSpellings(ELLIPSOID_SPELLINGS);

const getAnyDatumPattern = createLazy(
  () =>
    new RegExp(
      [
        ...getDatumPatterns(),
        ...getPlaceDatumPatterns(),
        {pattern: EPSG_PATTERN},
      ]
        .map(({pattern}) => pattern.source)
        .join('|'),
    ),
);

function readPlaceDatum(
  name: string,
  foldedText: string,
  {index, 0: spelling}: RegExpExecArray,
): string[] {
  const before = foldedText.slice(Math.max(0, index - 40), index);
  const after = foldedText.slice(
    index + spelling.length,
    index + spelling.length + 40,
  );
  const isLocation =
    LOCATIVE_PATTERN.test(before) && !/datum \w+ $/.test(before);
  if (
    CONTEXT_AFTER_PATTERN.test(after) ||
    (CONTEXT_BEFORE_PATTERN.test(before) && !isLocation)
  ) {
    return [name];
  }
  // A bare "Zanderij" may be the village. Naming two datums raises a warning.
  return name === 'Zanderij' && !isLocation ? [name, WGS84_NAME] : [];
}

export function findEpsgRange(text: string) {
  const code = Number(EPSG_PATTERN.exec(text)?.[1]);
  const range = EPSG_RANGES.find(
    ([first, last]) => code >= first && code <= last,
  );
  return (
    range && {
      offset: code - range[0],
      datumName: range[2],
      firstZoneId: range[3],
    }
  );
}

export function readDatumNames(foldedText: string): string[] {
  if (!getAnyDatumPattern().test(foldedText)) {
    return [];
  }
  const epsgName = findEpsgRange(foldedText)?.datumName;
  return [
    ...getDatumPatterns()
      .filter(({pattern}) => foldedText.search(pattern) >= 0)
      .map(({name}) => name),
    ...getPlaceDatumPatterns().flatMap(({name, pattern}) =>
      [...foldedText.matchAll(pattern)].flatMap(match =>
        readPlaceDatum(name, foldedText, match),
      ),
    ),
    ...(epsgName ? [epsgName] : []),
  ];
}

/** Finds a sign of some other datum. In Dutch, "datum" is more often the date. */
export function readUnknownDatumName(
  text: string,
  isDutch: boolean,
): string | undefined {
  const foldedText = text.toLowerCase();
  const ellipsoid = getEllipsoidPatterns().find(
    ({pattern}) => foldedText.search(pattern) >= 0,
  );
  const names = isDutch
    ? []
    : UNKNOWN_DATUM_PATTERNS.flatMap(pattern =>
        Array.from(text.matchAll(pattern), match => match[1]),
      );
  return (
    ellipsoid?.name ??
    EPSG_PATTERN.exec(text)?.[0] ??
    names.find(name => !NOT_A_DATUM_PATTERN.test(name))
  );
}
