import {useRef, useState} from 'react';

/** Tracks an async action, and ignores calls made while it is running. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) {
  const [status, setStatus] = useState<'idle' | 'running' | 'failed'>('idle');
  const isRunningRef = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setStatus('running');
    try {
      await action(...args);
      setStatus('idle');
    } catch {
      setStatus('failed');
    } finally {
      isRunningRef.current = false;
    }
  }

  return {
    run,
    isRunning: status === 'running',
    hasFailed: status === 'failed',
    clearFailure: () =>
      setStatus(current => (current === 'failed' ? 'idle' : current)),
  };
}
