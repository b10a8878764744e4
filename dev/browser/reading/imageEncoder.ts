import type {ImageEncoder} from '../../../src/capture/services';
import {drawImage, saveJpeg} from './canvas';

export const imageEncoder: ImageEncoder = {
  async encodeJpeg(sourceUri, {maxSidePx, quality}) {
    const {canvas} = await drawImage(sourceUri, ({width, height}) => {
      const scale = Math.min(1, maxSidePx / Math.max(width, height));
      return {
        width: Math.max(1, Math.round(width * scale)),
        height: Math.max(1, Math.round(height * scale)),
      };
    });
    const uri = await saveJpeg(canvas, quality);
    return {uri, width: canvas.width, height: canvas.height};
  },
};
