import type {Statements} from '../tableSchema';

const AREA_UNITS: [spellings: string, areaM2: number][] = [
  [
    'km ?\\^?2|sq\\.? ?k(?:ms?|ilomet)|square ?k(?:m|ilomet)|vierkante ?k(?:m|ilomet)|(?:km|kilomet\\w+) ?(?:carre|cuadrad|quadrad|persegi)|平方公里|平方千米',
    1e6,
  ],
  ['hectar|hektar|has?(?![a-z])|公顷', 1e4],
  ['acres?(?![a-z])', 4046.8564224],
  ['sq\\.? ?mi|square ?miles?', 2_589_988.11],
  [
    'm ?\\^?2(?![\\d.,]\\d|\\d)|sq\\.? ?m\\b|square ?met|vierkante ?meter|met\\w+ ?(?:carre|cuadrad|quadrad|persegi)|平方米',
    1,
  ],
  ['亩', 10_000 / 15],
];
const UNIT = AREA_UNITS.map(([spellings]) => spellings).join('|');
const UNIT_PATTERNS = AREA_UNITS.map(
  ([spellings]) => new RegExp(`^(?:${spellings})`),
);
const NUMBER =
  "\\d{1,3}(?:[ ']\\d{3}){1,3}(?:[.,]\\d{1,8})?|\\d{1,12}(?:[.,]\\d{1,8}){0,4}";
const NUMBER_FIRST_PATTERN = new RegExp(
  `(${NUMBER})\\)?\\s{0,2}(?:\\([a-z -]{3,120}\\) ?)?(${UNIT})`,
  'g',
);
const UNIT_FIRST_PATTERN = new RegExp(
  `(?:\\(|\\b(?:in|en|em) |^)(${UNIT})[a-z]{0,4}\\.?(?:\\)[\\s:=]{0,5}|\\s{0,2}[:=]\\s{0,2})(${NUMBER})`,
  'g',
);
/** A legal limit or a rate, and not the area of this claim. */
const LIMIT_PATTERN =
  /(?:exceed\w*|maxim\w+|minim\w+|up to|more than|less than|ten hoogste|per|por|par)(?: \w+){0,2} $/;
/** "Licence 12 has been", "el artículo 5 ha sido". */
const VERB_PATTERN = /^has? (?:been|the|not|an?|sido|\w+(?:ed|ado|ido))\b/;

/** Returns both readings of a number such as `1.250`, as [value, decimalCount]. */
function listReadings(text: string): [number, number][] {
  const groups = text.replace(/[ ']/g, '').split(/[.,]/);
  const lastGroup = groups[groups.length - 1];
  const asInteger: [number, number] = [Number(groups.join('')), 0];
  if (groups.length === 1) {
    return [asInteger];
  }
  const asDecimal: [number, number] = [
    asInteger[0] / 10 ** lastGroup.length,
    lastGroup.length,
  ];
  const mayBeGrouped =
    lastGroup.length === 3 && groups[0].length <= 3 && groups[0] !== '0';
  return mayBeGrouped ? [asInteger, asDecimal] : [asDecimal];
}

function createAreas(
  numberText: string,
  unitText: string,
): Statements['areas'] {
  const [, unitM2] =
    AREA_UNITS[UNIT_PATTERNS.findIndex(pattern => pattern.test(unitText))];
  return listReadings(numberText)
    .filter(([value]) => value > 0)
    .map(([value, decimalCount]) => ({
      areaM2: value * unitM2,
      roundingM2: unitM2 / 10 ** decimalCount / 2,
    }));
}

export function readAreas(foldedText: string): Statements['areas'] {
  const numberFirstAreas = [
    ...foldedText.matchAll(NUMBER_FIRST_PATTERN),
  ].flatMap(({index, 0: matchedText, 1: number, 2: unit}) => {
    const unitIndex = index + matchedText.length - unit.length;
    const isOtherUse =
      LIMIT_PATTERN.test(foldedText.slice(Math.max(0, index - 40), index)) ||
      VERB_PATTERN.test(foldedText.slice(unitIndex, unitIndex + 30));
    return isOtherUse ? [] : createAreas(number, unit);
  });
  const unitFirstAreas = [...foldedText.matchAll(UNIT_FIRST_PATTERN)].flatMap(
    ([, unit, number]) => createAreas(number, unit),
  );
  return [...numberFirstAreas, ...unitFirstAreas];
}
