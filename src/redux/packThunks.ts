import type {AppThunk} from './store';

export function startOfflineMaps(): AppThunk {
  return async () => {};
}
