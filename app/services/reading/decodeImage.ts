import {Images} from 'react-native-nitro-image';
import type {Image} from 'react-native-nitro-image';
import type {GrayImage, ImageSize} from '../../../src/reading/device';

/** Android resizes in one bilinear pass, which drops thin strokes beyond this ratio. */
const MAX_RESIZE_RATIO = 2;

async function readGreenChannel(image: Image): Promise<GrayImage> {
  const {buffer, width, height, pixelFormat} =
    await image.toRawPixelDataAsync();
  // A format's name lists its bytes in memory order, as in 'BGRA'.
  const greenOffset = pixelFormat.indexOf('G');
  if (greenOffset < 0) {
    throw new Error(`Unsupported pixelFormat "${pixelFormat}"`);
  }
  const data = new Uint8Array(buffer, greenOffset);
  return {data, width, height, bytesPerPixel: pixelFormat.length};
}

export async function decodeImage(
  uri: string,
  {width, height}: ImageSize,
): Promise<GrayImage> {
  let image = await Images.loadFromFileAsync(uri);

  async function resizeImage(scale: number): Promise<void> {
    const resized = await image.resizeAsync(scale * width, scale * height);
    image.dispose();
    image = resized;
  }

  try {
    if (image.width > MAX_RESIZE_RATIO * width) {
      await resizeImage(MAX_RESIZE_RATIO);
    }
    if (image.width !== width || image.height !== height) {
      await resizeImage(1);
    }
    return await readGreenChannel(image);
  } finally {
    // The pixels are a copy, and the native bitmap would stay until the next GC.
    image.dispose();
  }
}
