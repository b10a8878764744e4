import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import {CodedError, getErrorMessage} from '../util/errors';
import type {SyncStore} from './services';

const MAX_CONCURRENT_OPERATIONS = 4;
export const OPERATION_TIMEOUT_MS = 60_000;

export class SyncStoreError extends CodedError<'readFailed' | 'writeFailed'> {}

/**
 * Adds a concurrency limit and a timeout to `store`, and starts no operation
 * once `isActive` returns false. Every operation rejects with a SyncStoreError.
 */
export function createGuardedStore(
  store: SyncStore,
  isActive: () => boolean,
): SyncStore {
  const limitConcurrency = pLimit(MAX_CONCURRENT_OPERATIONS);

  function runOperation<Result>(
    errorCode: SyncStoreError['code'],
    operation: () => Promise<Result>,
  ): Promise<Result> {
    return limitConcurrency(() => {
      if (!isActive()) {
        throw new Error('The sync directory is no longer active');
      }
      return pTimeout(operation(), {milliseconds: OPERATION_TIMEOUT_MS});
    }).catch(error => {
      throw new SyncStoreError(errorCode, getErrorMessage(error));
    });
  }

  return {
    list: () => runOperation('readFailed', () => store.list()),
    get: name => runOperation('readFailed', () => store.get(name)),
    put: (name, text) =>
      runOperation('writeFailed', () => store.put(name, text)),
  };
}
