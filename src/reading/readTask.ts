import {TimeoutError} from 'p-timeout';
import {runWithTimeout} from '../util/cancellation';
import {ReadError} from './readError';

export const READ_TIMEOUT_MS = 30_000;

export interface ReadTask<Result> {
  result: Promise<Result>;
  cancel(): void;
}

/**
 * Runs `read` with the timeout. On timeout or cancellation, `result` rejects at
 * once, without waiting for `read` to notice that its signal was aborted.
 */
export function startReadTask<Result>(
  read: (signal: AbortSignal) => Promise<Result>,
): ReadTask<Result> {
  const controller = new AbortController();
  const cancellation = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () =>
      reject(new ReadError('cancelled', 'The read was cancelled')),
    );
  });
  const reading = runWithTimeout(
    read,
    READ_TIMEOUT_MS,
    controller.signal,
  ).catch(error => {
    throw error instanceof TimeoutError
      ? new ReadError('timeout', `The read exceeded ${READ_TIMEOUT_MS} ms`)
      : error;
  });
  return {
    result: Promise.race([cancellation, reading]),
    cancel: () => controller.abort(),
  };
}
