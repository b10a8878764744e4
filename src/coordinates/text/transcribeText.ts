import type {Transcript, TranscriptCell} from '../../reading/transcript';
import {assertTextSize} from '../limits';
import {detectCsvFieldCount} from './detectCsv';
import {splitFields} from './splitFields';
import type {Delimiter} from './splitFields';

const LINE_BREAK_PATTERN = /\r\n|[\n\r\f\v\u0085\u2028\u2029]/;
const ALIGNED_CELL_PATTERN = /(\s{2,})/;
const QUOTED_CSV_PATTERN = /^"[^"]*",|,"[^"]*"$/;

/**
 * Removes Markdown bold, dot leaders, and the quotes or a form's underscores
 * around a number, and restores a spelt-out degree mark.
 */
function removeMarkup(text: string): string {
  return text
    .replace(/\*\*/g, '')
    .replace(/\.{4,}/g, '  ')
    .replace(/(=|": ?)["'](-?\d+\.\d+)["']/g, '$1$2')
    .replace(/(^|\s)_+([\d.,]+)_+/g, '$1$2')
    .replace(/\(degrees?\)|&deg;/g, '°');
}

function chooseDelimiter(
  line: string,
  csvFieldCount: number | undefined,
): Delimiter | undefined {
  if (line.includes('\t')) {
    return '\t';
  }
  if (line.includes('|')) {
    return '|';
  }
  if (/;\S/.test(line)) {
    return ';';
  }
  const isCsv =
    QUOTED_CSV_PATTERN.test(line) ||
    (csvFieldCount !== undefined &&
      splitFields(line, ',').length === csvFieldCount);
  return isCsv ? ',' : undefined;
}

/** Spans count fields on a delimited line, and characters on an aligned one. */
function splitCells(
  line: string,
  delimiter: Delimiter | undefined,
): TranscriptCell[] {
  const cells: TranscriptCell[] = [];
  let left = 0;
  for (const field of delimiter
    ? splitFields(line, delimiter)
    : line.split(ALIGNED_CELL_PATTERN)) {
    const right = left + (delimiter ? 1 : field.length);
    const text = field.trim();
    if (text !== '') {
      cells.push({text, span: {left, right}});
    }
    left = right;
  }
  return cells;
}

/**
 * Splits pasted text into lines and cells.
 * @throws InputLimitError with code `textTooLarge`.
 */
export function transcribeText(text: string): Transcript {
  assertTextSize(text);
  const lines = removeMarkup(text).split(LINE_BREAK_PATTERN);
  const csvFieldCount = detectCsvFieldCount(lines);
  return {
    lines: lines.map(line => ({
      cells: splitCells(line, chooseDelimiter(line, csvFieldCount)),
    })),
  };
}
