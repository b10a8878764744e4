import type {Transcript} from '../../reading/transcript';
import {InputLimitError, MAX_TEXT_BYTES} from '../limits';

export function transcribeText(text: string): Transcript {
  if (text.length > MAX_TEXT_BYTES) {
    throw new InputLimitError(
      'textTooLarge',
      `text exceeds ${MAX_TEXT_BYTES} bytes`,
    );
  }
  return {
    lines: text.split(/\r\n?|\n/).map(line => ({
      cells: line
        .split(/[\t;|]| {2,}/)
        .map(cell => ({text: cell.trim()}))
        .filter(cell => cell.text !== ''),
    })),
  };
}
