import type {ImageCropper} from '../../src/capture/services';

export const browserImageCropper: ImageCropper = {
  async cropImage(sourceUri, {left, top, width, height}) {
    const image = Object.assign(new Image(), {src: sourceUri});
    await image.decode();
    const canvas = Object.assign(document.createElement('canvas'), {
      width,
      height,
    });
    canvas
      .getContext('2d', {willReadFrequently: true})
      ?.drawImage(image, -left, -top);
    return canvas.toDataURL('image/jpeg');
  },
};
