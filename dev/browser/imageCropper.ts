import type {ImageCropper} from '../../src/capture/services';

export const browserImageCropper: ImageCropper = {
  async cropImage(sourceUri, {left, top, width, height}) {
    const response = await fetch(sourceUri);
    const bitmap = await createImageBitmap(
      await response.blob(),
      left,
      top,
      width,
      height,
    );
    const canvas = new OffscreenCanvas(width, height);
    canvas
      .getContext('2d', {willReadFrequently: true})
      ?.drawImage(bitmap, 0, 0);
    return URL.createObjectURL(
      await canvas.convertToBlob({type: 'image/jpeg'}),
    );
  },
};
