import BlobUtil from 'react-native-blob-util';
import type {TileSource} from '../../../src/tiles/services';
import {FILE_STORE_ROOT} from '../fileStore';

export const phoneTileSource: TileSource = {
  async download(url, path, signal) {
    const request = BlobUtil.config({path: `${FILE_STORE_ROOT}/${path}`}).fetch(
      'GET',
      url,
    );
    signal.addEventListener('abort', () => request.cancel());
    // On iOS, `headers` is absent if the result overtakes the state event.
    const {status, headers = {}} = (await request).info();
    return {status, headers};
  },
};
