import pTimeout from 'p-timeout';

/**
 * Runs `operation`, and aborts the signal passed to it after `timeoutMs` or when
 * `signal` aborts. Rejects on a timeout even if `operation` never settles.
 */
export async function runWithTimeout<Result>(
  operation: (signal: AbortSignal) => Promise<Result>,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<Result> {
  if (signal.aborted) {
    throw new Error('signal was aborted before the operation started');
  }
  const controller = new AbortController();
  const abortOperation = () => controller.abort();
  signal.addEventListener('abort', abortOperation);
  try {
    return await pTimeout(operation(controller.signal), {
      milliseconds: timeoutMs,
    });
  } catch (error) {
    abortOperation();
    throw error;
  } finally {
    signal.removeEventListener('abort', abortOperation);
  }
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(finishWaiting, signal.aborted ? 0 : delayMs);
    function finishWaiting() {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    }
    signal.addEventListener('abort', finishWaiting);
  });
}
