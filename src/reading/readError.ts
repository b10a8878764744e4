import {z} from 'zod';
import {CodedError} from '../util/errors';

export const readFailureSchema = z.enum([
  'cancelled',
  'timeout',
  'interrupted',
  'readerFailed',
  'tooManyCorners',
  'unreachable',
  'unauthorized',
  'rateLimited',
  'serverError',
  'badRequest',
  'refused',
  'truncated',
  'malformed',
]);
export type ReadFailure = z.infer<typeof readFailureSchema>;

export class ReadError extends CodedError<ReadFailure> {}

/** Maps any error that a read can throw to the failure that the user is shown. */
export function getReadFailure(error: unknown): ReadFailure {
  const code = error instanceof CodedError ? error.code : undefined;
  return readFailureSchema.catch('readerFailed').parse(code);
}
