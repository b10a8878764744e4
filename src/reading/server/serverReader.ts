import {fromByteArray} from 'base64-js';
import type {ImageEncoder, JpegOptions} from '../../capture/services';
import type {FileStore} from '../../storage/fileStore';
import type {PageImage, TableReader} from '../tableReader';
import {requestTranscript} from './requestTranscript';
import type {ReadingServer} from './requestTranscript';

const UPLOAD_JPEG_OPTIONS: JpegOptions = {maxSidePx: 2048, quality: 80};
/** One path suffices, because pages are read one at a time. */
const UPLOAD_PATH = 'upload.jpg';

interface ServerReaderServices {
  imageEncoder: ImageEncoder;
  fileStore: FileStore;
}

/** Encoding also strips all metadata, including the photo's location. */
async function encodeDataUrl(
  image: PageImage,
  {imageEncoder, fileStore}: ServerReaderServices,
): Promise<string> {
  const jpeg = await imageEncoder.encodeJpeg(image.uri, UPLOAD_JPEG_OPTIONS);
  await fileStore.importFile(jpeg.uri, UPLOAD_PATH);
  const bytes = await fileStore.readBytes(UPLOAD_PATH);
  await fileStore.deletePath(UPLOAD_PATH);
  return `data:image/jpeg;base64,${fromByteArray(bytes)}`;
}

/** Reads pages through the user's OpenAI-compatible vision endpoint. */
export function createServerReader(
  server: ReadingServer,
  services: ServerReaderServices,
): TableReader {
  return {
    read: async (image, options) =>
      requestTranscript(
        server,
        await encodeDataUrl(image, services),
        options?.signal,
      ),
  };
}
