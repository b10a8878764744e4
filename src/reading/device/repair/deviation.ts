import type {ColumnFormat} from './columnFormat';
import {getShape} from './shape';

/** With fewer decimals left, a faded last digit would move a corner over 100 m. */
const MIN_TRIMMED_DECIMAL_COUNT = 3;

function listDigitGroups(text: string): string[] {
  return text.match(/\d+/g) ?? [];
}

function getSkeleton(shape: string): string {
  return shape.replace(/9+/g, '9').replace(/(?<![.,]) /g, '');
}

/** Northings on both sides of 1,000,000 m differ by a whole group of digits. */
function crossesOneMillion(text: string, {shape}: ColumnFormat): boolean {
  const ownShape = getShape(text);
  return (
    (/^1\D0/.test(text) && ownShape.slice(2) === shape) ||
    (text.startsWith('9') && ownShape === shape.slice(2))
  );
}

/** A spreadsheet prints 4.6650 as 4.665, so none of its decimals ends in 0. */
function isTrimmedDecimal(text: string, {texts}: ColumnFormat): boolean {
  const decimals = /^-?\d{1,3}[.,](\d+)$/.exec(text)?.[1] ?? '';
  return (
    decimals.length >= MIN_TRIMMED_DECIMAL_COUNT &&
    texts.some(other => /[.,]\d{5}/.test(other)) &&
    texts.every(other => !other.endsWith('0'))
  );
}

/**
 * True when a cell that does not fit its column's format may be printed so:
 * 9°59' above 10°01', unpadded minutes, or a decimal without its trailing zero.
 */
export function isPlausibleDeviation(
  text: string,
  format: ColumnFormat,
): boolean {
  if (getSkeleton(getShape(text)) !== getSkeleton(format.shape)) {
    return crossesOneMillion(text, format);
  }
  const groups = [...text.matchAll(/[.,]?\d+/g)]
    .map(([group]) => group)
    .reverse();
  const expectedGroups = listDigitGroups(format.shape).reverse();
  return groups.every((group, indexFromEnd) => {
    const excess =
      group.replace(/\D/, '').length - expectedGroups[indexFromEnd].length;
    if (excess === 0) {
      return true;
    }
    if (/^[.,]/.test(group)) {
      return excess < 0 && isTrimmedDecimal(text, format);
    }
    // A long number changes length only where it crosses a power of ten.
    if (Math.max(group.length, group.length - excess) > 2) {
      return (
        (excess === -1 && group.startsWith('9')) ||
        (excess === 1 && group.startsWith('10'))
      );
    }
    const isZeroPadded = format.texts.some(other =>
      /^0\d/.test(listDigitGroups(other).reverse()[indexFromEnd] ?? ''),
    );
    return Math.abs(excess) === 1 && !isZeroPadded;
  });
}
