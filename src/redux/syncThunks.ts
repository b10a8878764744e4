import type {AppThunk} from './store';

export function startSync(): AppThunk {
  return async () => {};
}
