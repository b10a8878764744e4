import {fileURLToPath} from 'node:url';
import sharp from 'sharp';
import {
  applySmoothstep,
  interpolateValue,
  sampleFractalNoise,
} from './noise.mts';

const TILE_SIZE_PX = 256;
const CHANNEL_COUNT = 3;

const CANOPY = {
  seed: 100,
  frequency: 2 ** 12,
  octaveCount: 12,
  persistence: 1.08,
};
const RIVERS = {
  seed: 200,
  frequency: 2 ** 11,
  octaveCount: 6,
  persistence: 0.5,
};
const CLEARINGS = {
  seed: 300,
  frequency: 2 ** 14,
  octaveCount: 7,
  persistence: 0.6,
};
const RIVER_COLOR = [104, 98, 70];
const CLEARING_COLOR = [150, 132, 92];

const basemap = await sharp(
  fileURLToPath(new URL('blue-marble.jpg', import.meta.url)),
)
  .raw()
  .toBuffer({resolveWithObject: true});

/** Samples one channel of the plate carrée basemap bilinearly; `x` and `y` are in [0, 1]. */
function sampleBasemap(x: number, y: number, channel: number): number {
  const {data, info} = basemap;
  const column = x * (info.width - 1.001);
  const row = y * (info.height - 1.001);
  const top =
    (Math.floor(row) * info.width + Math.floor(column)) * CHANNEL_COUNT +
    channel;
  const bottom = top + info.width * CHANNEL_COUNT;
  const fractionX = column - Math.floor(column);
  return interpolateValue(
    interpolateValue(data[top], data[top + CHANNEL_COUNT], fractionX),
    interpolateValue(data[bottom], data[bottom + CHANNEL_COUNT], fractionX),
    row - Math.floor(row),
  );
}

/** Renders Blue Marble's colours, with generated forest, rivers and clearings close in. */
export function renderTile(
  z: number,
  tileX: number,
  tileY: number,
): Promise<Buffer> {
  const worldSizePx = TILE_SIZE_PX * 2 ** z;
  const maxFrequency = worldSizePx / 2;
  const detail = applySmoothstep((z - 5) / 4);
  const pixels = new Uint8ClampedArray(TILE_SIZE_PX ** 2 * CHANNEL_COUNT);

  for (let row = 0; row < TILE_SIZE_PX; row++) {
    const y = (tileY * TILE_SIZE_PX + row) / worldSizePx;
    const basemapY =
      0.5 - Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / Math.PI;
    for (let column = 0; column < TILE_SIZE_PX; column++) {
      const x = (tileX * TILE_SIZE_PX + column) / worldSizePx;
      const land =
        detail *
        applySmoothstep(
          (sampleBasemap(x, basemapY, 1) - sampleBasemap(x, basemapY, 2)) / 8,
        );
      const brightness =
        1 +
        0.3 * land +
        (0.02 + 0.07 * land) * sampleFractalNoise(CANOPY, x, y, maxFrequency);
      const river =
        land *
        applySmoothstep(
          3 - 300 * Math.abs(sampleFractalNoise(RIVERS, x, y, maxFrequency)),
        );
      const clearing =
        0.8 *
        land *
        applySmoothstep(
          8 * (sampleFractalNoise(CLEARINGS, x, y, maxFrequency) - 1),
        );
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const ground = interpolateValue(
          sampleBasemap(x, basemapY, channel) * brightness,
          CLEARING_COLOR[channel],
          clearing,
        );
        pixels[(row * TILE_SIZE_PX + column) * CHANNEL_COUNT + channel] =
          interpolateValue(ground, RIVER_COLOR[channel], river);
      }
    }
  }
  return sharp(pixels, {
    raw: {width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: CHANNEL_COUNT},
  })
    .jpeg({quality: 82})
    .toBuffer();
}
