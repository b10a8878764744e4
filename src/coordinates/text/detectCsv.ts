import {tokenizeCells} from '../value/tokenize';
import {splitFields} from './splitFields';

const MAX_HEADING_WORD_COUNT = 4;
const MAX_LINE_LENGTH = 2000;
const SAMPLE_LINE_COUNT = 200;

function isHeading(fields: readonly string[]): boolean {
  if (
    fields.some(
      field =>
        field.trim().split(' ').length > MAX_HEADING_WORD_COUNT ||
        /\d[°º]/.test(field) ||
        /^\W*[NSEW]?\W*\d|\d[.]\d/.test(field),
    )
  ) {
    return false;
  }
  const axisTokens = tokenizeCells(fields).filter(token => token.axisWord);
  return new Set(axisTokens.map(token => token.cellIndex)).size >= 2;
}

function areNumberedRows(
  fields: readonly string[],
  nextFields: readonly string[],
): boolean {
  return (
    fields.length >= 3 &&
    Number(nextFields[0]) === Number(fields[0]) + 1 &&
    // In "4,99 -55,20" and "4,99,-55,20" the commas are decimal marks.
    /[.°º]|\d{6}/.test(fields[1]) &&
    !/^\d+°?[\s;|]+-?\d+$/.test(fields[1]) &&
    !/^ ?-?\d{1,3}$/.test(fields[2])
  );
}

/** Returns the field count of the comma-separated table in `lines`, if there is one. */
export function detectCsvFieldCount(
  lines: readonly string[],
): number | undefined {
  if (lines.length < 2) {
    return undefined;
  }
  const records = lines
    .filter(line => line.length <= MAX_LINE_LENGTH && line.includes(','))
    .slice(0, SAMPLE_LINE_COUNT)
    .map(line => splitFields(line, ','));
  return records.find((fields, index) => {
    const nextFields = records[index + 1];
    return (
      nextFields?.length === fields.length &&
      (isHeading(fields) || areNumberedRows(fields, nextFields))
    );
  })?.length;
}
