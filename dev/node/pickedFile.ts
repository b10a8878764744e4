import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import {buffer} from 'node:stream/consumers';
import {pathToFileURL} from 'node:url';
import type {PickedFile} from '../../src/capture/services';

export async function createPickedFile(filePath: string): Promise<PickedFile> {
  const {size} = await stat(filePath);
  return {
    uri: pathToFileURL(filePath).href,
    sizeBytes: size,
    readHeader: byteCount =>
      buffer(createReadStream(filePath, {end: byteCount - 1})),
  };
}
