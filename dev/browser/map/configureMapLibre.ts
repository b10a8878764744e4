import {addProtocol, setWorkerUrl} from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import {browserFileStore} from '../fileStore';

const FILE_STORE_PROTOCOL = 'filestore';
export const FILE_STORE_URL = `${FILE_STORE_PROTOCOL}://root`;

setWorkerUrl(workerUrl);

addProtocol(FILE_STORE_PROTOCOL, async ({url}) => {
  try {
    const bytes = await browserFileStore.readBytes(
      url.slice(FILE_STORE_URL.length + 1),
    );
    return {data: bytes.buffer};
  } catch (cause) {
    // MapLibre falls back to the parent tile only for status 404.
    throw Object.assign(new Error(`No stored file for ${url}`, {cause}), {
      status: 404,
    });
  }
});
