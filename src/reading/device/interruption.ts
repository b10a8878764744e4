import type {OcrModels, RunModel} from './runtime';

/** The longest time that a read runs without returning to the event loop. */
const YIELD_INTERVAL_MS = 100;

export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    const error = new Error('The read was aborted by its signal');
    error.name = 'AbortError';
    throw error;
  }
}

/**
 * Makes every inference a cancellation point. A runtime that resolves in a
 * microtask would starve timers and touches, so it also yields periodically.
 */
export function makeInterruptible(
  models: OcrModels,
  signal: AbortSignal | undefined,
): OcrModels {
  let lastYieldMs = Date.now();

  function wrapModel(runModel: RunModel): RunModel {
    return async input => {
      if (Date.now() - lastYieldMs > YIELD_INTERVAL_MS) {
        await new Promise<void>(resolve => setTimeout(resolve, 0));
        lastYieldMs = Date.now();
      }
      assertNotAborted(signal);
      return runModel(input);
    };
  }

  return {
    ...models,
    runDetector: wrapModel(models.runDetector),
    runRecognizer: wrapModel(models.runRecognizer),
  };
}
