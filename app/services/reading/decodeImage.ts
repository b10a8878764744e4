import {Images} from 'react-native-nitro-image';
import type {Image} from 'react-native-nitro-image';
import type {GrayImage, ImageSize} from '../../../src/reading/device';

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
  const image = await Images.loadFromFileAsync(uri);
  const hasSize = image.width === width && image.height === height;
  return readGreenChannel(
    hasSize ? image : await image.resizeAsync(width, height),
  );
}
