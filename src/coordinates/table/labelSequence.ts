/** A label as a position in a series: `P-07` is number 7 of the series `P-`. */
export interface SequenceLabel {
  /** Equal for the labels of one series. */
  series: string;
  ordinal: number;
  formatOrdinal: (ordinal: number) => string;
}

const NUMBERED_PATTERN = /^(.{0,40}?)(\d{1,6})([A-Za-z']?)$/;
const LETTERED_PATTERN = /^(.{0,40}[ .-])?([A-Za-z])('?)$/;
const ROMAN_UNITS = [
  '',
  'I',
  'II',
  'III',
  'IV',
  'V',
  'VI',
  'VII',
  'VIII',
  'IX',
];
const ROMAN_NUMERALS = Array.from(
  {length: 40},
  (_, value) => 'X'.repeat(Math.floor(value / 10)) + ROMAN_UNITS[value % 10],
);

function getSeriesKey(prefix: string): string {
  return prefix.replace(/[ .-]/g, '').toUpperCase();
}

export function parseLabel(label: string): SequenceLabel | null {
  const numbered = NUMBERED_PATTERN.exec(label);
  if (numbered) {
    const [, prefix, digits, suffix] = numbered;
    const width = digits.startsWith('0') ? digits.length : 1;
    return {
      series: `${getSeriesKey(prefix)}#${suffix}`,
      ordinal: Number(digits),
      formatOrdinal: ordinal =>
        prefix + String(ordinal).padStart(width, '0') + suffix,
    };
  }
  const lettered = LETTERED_PATTERN.exec(label);
  if (!lettered) {
    return null;
  }
  const [, prefix = '', letter, prime] = lettered;
  const baseCode =
    (letter === letter.toUpperCase() ? 'A' : 'a').charCodeAt(0) - 1;
  return {
    series: `${getSeriesKey(prefix)}@${prime}`,
    ordinal: letter.charCodeAt(0) - baseCode,
    formatOrdinal: ordinal =>
      prefix +
      (ordinal <= 26 ? String.fromCharCode(baseCode + ordinal) : ordinal) +
      prime,
  };
}

/** Parses a column of labels. `I`, `V` and `X` are numerals only among numerals. */
export function parseLabels(
  labels: readonly string[],
): (SequenceLabel | null)[] {
  const isRoman = labels.every(label => ROMAN_NUMERALS.includes(label));
  return labels.map(label =>
    isRoman && label !== ''
      ? {
          series: 'roman',
          ordinal: ROMAN_NUMERALS.indexOf(label),
          formatOrdinal: ordinal => ROMAN_NUMERALS[ordinal] ?? String(ordinal),
        }
      : parseLabel(label),
  );
}

/** Returns how far `nextLabel` is beyond `label`, or NaN if they share no series. */
export function measureLabelStep(label: string, nextLabel: string): number {
  const [current, next] = parseLabels([label, nextLabel]);
  return current && current.series === next?.series
    ? next.ordinal - current.ordinal
    : NaN;
}

export function isNextLabel(label: string, nextLabel: string): boolean {
  return measureLabelStep(label, nextLabel) === 1;
}
