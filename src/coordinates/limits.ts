import {CodedError} from '../util/errors';

export const MAX_TEXT_BYTES = 2 * 1024 * 1024;

export class InputLimitError extends CodedError<
  'textTooLarge' | 'tooManyCorners'
> {}
