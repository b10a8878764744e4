import {Images} from 'react-native-nitro-image';
import {decodeImage} from '../../../app/services/reading/decodeImage';

jest.mock('react-native-nitro-image', () => ({
  Images: {loadFromFileAsync: jest.fn()},
}));

const URI = 'file:///page.jpg';
const GREEN_LEVEL = 200;

/** Mocks a 12x12 green image file, and returns the list of bitmaps created from it. */
function mockImageFile(pixelFormat: string) {
  const bitmaps: {width: number; dispose: jest.Mock}[] = [];
  const pixel = [...pixelFormat].map(channel =>
    channel === 'G' ? GREEN_LEVEL : 0,
  );

  async function createBitmap(width: number, height: number) {
    const {buffer} = Uint8Array.from(
      new Array(width * height).fill(pixel).flat(),
    );
    const bitmap = {
      width,
      height,
      dispose: jest.fn(),
      resizeAsync: createBitmap,
      toRawPixelDataAsync: async () => ({buffer, width, height, pixelFormat}),
    };
    bitmaps.push(bitmap);
    return bitmap;
  }

  (Images.loadFromFileAsync as jest.Mock).mockImplementation(() =>
    createBitmap(12, 12),
  );
  return bitmaps;
}

test.each(['RGBA', 'BGRA', 'ARGB', 'RGB'])(
  'reads the green channel of %s pixels',
  async pixelFormat => {
    mockImageFile(pixelFormat);
    const {data, bytesPerPixel} = await decodeImage(URI, {
      width: 12,
      height: 12,
    });
    expect([data[0], data[143 * bytesPerPixel]]).toEqual([
      GREEN_LEVEL,
      GREEN_LEVEL,
    ]);
  },
);

test('rejects an unknown pixel format', async () => {
  mockImageFile('unknown');
  await expect(decodeImage(URI, {width: 12, height: 12})).rejects.toThrow(
    'Unsupported pixelFormat "unknown"',
  );
});

test('reduces by more than half in two steps', async () => {
  const bitmaps = mockImageFile('RGBA');
  await decodeImage(URI, {width: 4, height: 4});
  expect(bitmaps.map(bitmap => bitmap.width)).toEqual([12, 8, 4]);
});

test('disposes of each native bitmap once', async () => {
  const bitmaps = mockImageFile('RGBA');
  await decodeImage(URI, {width: 4, height: 4});
  expect(bitmaps.map(bitmap => bitmap.dispose.mock.calls.length)).toEqual([
    1, 1, 1,
  ]);
});
