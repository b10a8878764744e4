import type {Segment} from '../ink/segments';
import {getCenterY} from '../layout/textBox';

import {computeMedian} from '../../../util/statistics';
import type {Reading} from '../recognition/recognizer';

/** A segment with its first reading. */
export interface Cell extends Segment {
  reading: Reading;
}

/** At least one cell, from left to right. */
export type Line = Cell[];

export function getLineY(line: Line): number {
  return computeMedian(line.map(cell => getCenterY(cell.box)));
}

export function measureDigitHeight(lines: Line[]): number {
  return computeMedian(lines.flat().map(cell => cell.box.height));
}

export function countDigits({reading}: Cell): number {
  return reading.text.replace(/\D/g, '').length;
}

export function isNumeric(cell: Cell): boolean {
  const letterCount = cell.reading.text.replace(
    /[^A-Za-z\u3400-\u9fff]/g,
    '',
  ).length;
  return countDigits(cell) >= Math.max(1, letterCount);
}
