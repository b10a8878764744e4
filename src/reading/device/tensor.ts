import type {FloatTensor, ImageSize} from './runtime';

const CHANNEL_COUNT = 3;

/** Views floats as integers, which an interpreter copies without allocating. */
export function viewAsBits(values: Float32Array): Int32Array {
  return new Int32Array(values.buffer, values.byteOffset, values.length);
}

/** Creates a model input whose three colour planes all hold what `drawPlane` draws. */
export function createGrayTensor(
  {width, height}: ImageSize,
  drawPlane: (plane: Float32Array) => void,
): FloatTensor {
  const planeSize = width * height;
  const data = new Float32Array(CHANNEL_COUNT * planeSize);
  drawPlane(data.subarray(0, planeSize));
  data.copyWithin(planeSize, 0, planeSize);
  data.copyWithin(2 * planeSize, 0, planeSize);
  return {data, dims: [1, CHANNEL_COUNT, height, width]};
}
