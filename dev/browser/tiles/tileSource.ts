import type {TileSource} from '../../../src/tiles/services';
import {isBrowserOnline} from '../deviceServices';
import {writeBrowserFile} from '../fileStore';
import {getSimulation} from '../simulation';

/** While `isTileServerFailing` is set, one request in this many gets status 500. */
const FAILURE_INTERVAL = 25;

let requestCountWhileFailing = 0;

function shouldFailRequest(): boolean {
  if (!getSimulation().isTileServerFailing) {
    requestCountWhileFailing = 0;
    return false;
  }
  return requestCountWhileFailing++ % FAILURE_INTERVAL === 0;
}

export const browserTileSource: TileSource = {
  async download(url, path, signal) {
    if (!isBrowserOnline()) {
      throw new Error(`Network request failed for url "${url}"`);
    }
    const response = shouldFailRequest()
      ? new Response('Simulated tile failure', {status: 500})
      : await fetch(url, {signal});
    await writeBrowserFile(path, await response.arrayBuffer());
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
    };
  },
};
