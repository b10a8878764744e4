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
  let abortError = new ReadError('cancelled', 'The read was cancelled');

  const timer = setTimeout(() => {
    abortError = new ReadError(
      'timeout',
      `The read exceeded ${READ_TIMEOUT_MS} ms`,
    );
    controller.abort();
  }, READ_TIMEOUT_MS);
  const aborted = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () => reject(abortError));
  });

  return {
    result: Promise.race([aborted, read(controller.signal)]).finally(() =>
      clearTimeout(timer),
    ),
    cancel: () => controller.abort(),
  };
}
