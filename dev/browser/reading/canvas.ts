import type {ImageSize} from '../../../src/reading/device';
import {fetchResource} from './fetchResource';

/** Decodes an image, with its EXIF orientation applied, onto a white canvas. */
export async function drawImage(
  uri: string,
  getTargetSize: (sourceSize: ImageSize) => ImageSize,
): Promise<CanvasRenderingContext2D> {
  const response = await fetchResource(uri);
  const bitmap = await createImageBitmap(await response.blob());
  const {width, height} = getTargetSize(bitmap);
  const canvas = document.createElement('canvas');
  canvas.width = width;
  canvas.height = height;
  const context = canvas.getContext('2d', {willReadFrequently: true});
  if (!context) {
    throw new Error(`Cannot create a ${width}x${height} canvas context`);
  }
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return context;
}

/** Returns a `blob:` URL. `quality` is from 1 to 100. */
export async function saveJpeg(
  canvas: HTMLCanvasElement,
  quality: number,
): Promise<string> {
  const blob = await new Promise<Blob | null>(resolve =>
    canvas.toBlob(resolve, 'image/jpeg', quality / 100),
  );
  if (!blob) {
    throw new Error(
      `Cannot encode a ${canvas.width}x${canvas.height} canvas as JPEG`,
    );
  }
  return URL.createObjectURL(blob);
}
