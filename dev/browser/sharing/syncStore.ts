import type {SyncStore} from '../../../src/sync/services';
import {isBrowserOnline} from '../deviceServices';
import {getSimulation} from '../simulation';

/** The client of dev/sync/syncDirectoryPlugin.ts. */
export function openSyncStore(directory: string): SyncStore {
  async function sendRequest<Result>(
    parameters: {name?: string},
    options?: RequestInit,
  ): Promise<Result> {
    if (!isBrowserOnline() || getSimulation().isSyncDirectoryUnreachable) {
      throw new Error(`directory "${directory}" is unreachable`);
    }
    const query = new URLSearchParams({directory, ...parameters});
    const response = await fetch(`/sync-store?${query}`, options);
    if (!response.ok) {
      throw new Error(await response.text());
    }
    return response.json();
  }

  return {
    list: () => sendRequest({}),
    get: name => sendRequest({name}),
    put: (name, text) => sendRequest({name}, {method: 'PUT', body: text}),
  };
}
