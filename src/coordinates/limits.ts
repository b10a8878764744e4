import {MAX_POINT_COUNT} from '../claims/point';
import type {Transcript} from '../reading/transcript';
import {CodedError} from '../util/errors';
import {countUtf8Bytes} from '../util/utf8';

export const MAX_TEXT_BYTES = 2 * 1024 * 1024;
const MAX_BYTES_PER_CODE_UNIT = 3;
/** Latitude, longitude and height may each have a line. */
const MAX_LINES_PER_CORNER = 3;
const VALUE_PATTERN = /\d[.,°]\d|\d{6}/;

export class InputLimitError extends CodedError<
  'textTooLarge' | 'tooManyCorners'
> {}

export function assertTextSize(text: string): void {
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= MAX_TEXT_BYTES) {
    return;
  }
  if (text.length > MAX_TEXT_BYTES || countUtf8Bytes(text) > MAX_TEXT_BYTES) {
    throw new InputLimitError(
      'textTooLarge',
      `text of length ${text.length} exceeds ${MAX_TEXT_BYTES} bytes`,
    );
  }
}

export function assertCornerCount(cornerCount: number): void {
  if (cornerCount > MAX_POINT_COUNT) {
    throw new InputLimitError(
      'tooManyCorners',
      `cornerCount ${cornerCount} exceeds ${MAX_POINT_COUNT}`,
    );
  }
}

/** Refuses, before any parsing, a page that is far over the limit. */
export function assertPageSize({lines}: Transcript): void {
  if (lines.length > MAX_POINT_COUNT) {
    const valueLines = lines.filter(({cells}) =>
      cells.some(({text}) => VALUE_PATTERN.test(text)),
    );
    assertCornerCount(Math.floor(valueLines.length / MAX_LINES_PER_CORNER));
  }
}
