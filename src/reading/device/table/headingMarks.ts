import {hasFullHeight} from '../ink/segments';
import {measureDigitHeight} from './cell';
import type {Line} from './cell';

const MARK_BY_MISREADING = new Map([
  ['0', '°'],
  ['O', '°'],
  ['o', '°'],
  ['1', "'"],
  ['11', '"'],
]);

/** A lone ° ' or " that heads a column reads as a digit, and would start a false row. */
export function restoreHeadingMarks(lines: Line[]): Line[] {
  const digitHeight = measureDigitHeight(lines);
  return lines.map(line =>
    line.map(cell => {
      const mark = MARK_BY_MISREADING.get(cell.reading.text);
      return mark && !hasFullHeight(cell, digitHeight)
        ? {...cell, reading: {...cell.reading, text: mark, confidence: 1}}
        : cell;
    }),
  );
}
