import {Images} from 'react-native-nitro-image';
import type {ImageCropper} from '../../src/capture/services';

const JPEG_QUALITY = 90;

export const phoneImageCropper: ImageCropper = {
  async cropImage(sourceUri, {left, top, width, height}) {
    const page = await Images.loadFromFileAsync(
      sourceUri.replace('file://', ''),
    );
    try {
      const crop = await page.cropAsync(left, top, left + width, top + height);
      return `file://${await crop.saveToTemporaryFileAsync('jpg', JPEG_QUALITY)}`;
    } finally {
      page.dispose();
    }
  },
};
