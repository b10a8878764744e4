import {fileURLToPath} from 'node:url';
import sharp from 'sharp';
import type {ImageEncoder} from '../../src/capture/services';
import {writeTemporaryJpeg} from './temporaryFile';

/** The caller creates and removes `outputDirectory`. */
export function createNodeImageEncoder(outputDirectory: string): ImageEncoder {
  return {
    async encodeJpeg(sourceUri, {maxSidePx, quality}) {
      const {data, info} = await sharp(fileURLToPath(sourceUri))
        .autoOrient()
        .resize(maxSidePx, maxSidePx, {fit: 'inside', withoutEnlargement: true})
        .flatten({background: 'white'})
        .jpeg({quality})
        .toBuffer({resolveWithObject: true});
      const uri = await writeTemporaryJpeg(outputDirectory, data);
      return {uri, width: info.width, height: info.height};
    },
  };
}
