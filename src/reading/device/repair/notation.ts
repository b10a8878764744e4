import {convertToDigit, DIGIT_LOOKALIKES} from './lookalikes';

/** The recognizer confuses these with each other, and sometimes doubles them. */
const RAISED = `[°'"*^!]{1,2}`;
const NUMBER_START = '(?<!\\d)';
const FRACTION = '(?:[.,]\\d+)';

/** Each restores marks that the digit groups imply. None adds or changes a digit. */
const MARK_REPAIRS: [pattern: RegExp, replacement: string][] = (
  [
    // A speck in a space: 55° ·33'
    ['(?<= )· ?|·(?= )', ''],
    // A lost thousands space: 1442 090
    ['^(\\d)(?= |\\d{3} ) ?(\\d{3}) ?(\\d{3})(?=$|[.,]\\d)', '$1 $2 $3'],
    // A doubled decimal mark: 36,.0
    ['(?<=\\d)([.,])[.,](?=\\d)', '$1'],
    // A typewriter's decimal mark leaves a gap: 17, 1"
    [`(?<=${RAISED} ?\\d{1,2}) ?([.,]) ?(?=\\d+ ?['"])`, '$1'],
    ['(?<=\\d) (?=[°\'"](?![A-Za-z]{3}))', ''],
    // Three marked groups: 04"33'09*
    [
      `${NUMBER_START}(\\d{1,3})${RAISED}( ?\\d{1,2})(?:${RAISED}|[:·])( ?\\d{1,2}${FRACTION}?)${RAISED}`,
      `$1°$2'$3"`,
    ],
    // Decimal minutes: 059* 02.712°
    [`${NUMBER_START}(\\d{1,3})[°*]( ?\\d{1,2}${FRACTION})[°*]`, "$1°$2'"],
    // A lost minute mark: 55°1541"
    [`(?<=\\d)[°*]( ?\\d\\d)( ?\\d\\d${FRACTION}?)"['"]?`, `°$1'$2"`],
    // Lost minute and second marks: 2°1003.0W
    [`(?<=\\d)[°*]( ?\\d\\d)(\\d\\d${FRACTION})(?:${RAISED})?`, `°$1'$2"`],
    // The hemisphere O after whole seconds, as the pair's first half shows: 56"N 7°33'58"0
    [`(?<=\\d" ?[NS]\\b.{5,30}'\\s?\\d\\d")0(?![\\d°])`, 'O'],
    // The hemisphere letters O and S after complete seconds: 16'32" 0
    [`(?<='(?: ?\\d{1,2}" | ?\\d{1,2}${FRACTION}" ?))0$`, 'O'],
    [`(?<='(?: ?\\d{1,2}" | ?\\d{1,2}${FRACTION}" ?))5$`, 'S'],
  ] as const
).map(([source, replacement]) => [new RegExp(source, 'g'), replacement]);

const ENCLOSED_LOOKALIKE_PATTERN = new RegExp(
  `(?<=\\d[.,°']?)[${DIGIT_LOOKALIKES}]+(?=\\d|[°'"])|(?<=\\d)l\\b`,
  'g',
);

const SECONDS = `\\d{1,2}(?:${FRACTION}"?|"(?:[.,]?\\d+)?)?`;
const MINUTES = `\\d{1,2}(?:${FRACTION}'?|'(?:${FRACTION}| ?${SECONDS})?)`;
const ANGLE_PATTERN = new RegExp(
  `(?<!\\d[.,]?)\\d{1,3}(?:${FRACTION}°|°(?: ?${MINUTES})?)(?![.,:]?\\d|[°'"])`,
  'g',
);
/** A raised mark on a number, other than the millions mark of 9'270,872. */
const STRAY_MARK_PATTERN = /\d(?:[°"*]|'(?!\d{3}[.,' ]?\d{3}))/;
/** Minutes or seconds in a column of their own. */
const ANGLE_PART_PATTERN = /^(\d{1,2}' ?)?\d{1,2}([.,]\d+)?['"][ A-Za-z.]*$/;
const NUMBER_PATTERN = /^(\d+|\d{1,3}([.,]\d{3})+)([.,]\d+)?$/;

/** Repairs what is evident from a cell's own text, without its column. */
export function repairNotation(text: string): string {
  return MARK_REPAIRS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text
      .replace(/(?<=(?<![\d°'.,])\d{1,3})o(?= ?\d\d['.,])/g, '°')
      .replace(ENCLOSED_LOOKALIKE_PATTERN, run =>
        [...run].map(convertToDigit).join(''),
      ),
  );
}

/** True when `text` has degree, minute or second marks that form no whole angle. */
export function hasMalformedAngle(text: string): boolean {
  return (
    !ANGLE_PART_PATTERN.test(text) &&
    STRAY_MARK_PATTERN.test(text.replace(ANGLE_PATTERN, ' '))
  );
}

/** True when every number in `text` is an angle, a decimal or grouped thousands. */
export function isWellFormed(text: string): boolean {
  const numbers = text.match(/\d[\d.,:;·]*\d/g) ?? [];
  return (
    !hasMalformedAngle(text) &&
    numbers.every(number => NUMBER_PATTERN.test(number))
  );
}
