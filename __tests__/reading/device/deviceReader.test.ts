import {createDeviceReader} from '../../../src/reading/device';
import type {ImageSize, RunModel} from '../../../src/reading/device';

const PAGE = {uri: 'file:///page.jpg', width: 960, height: 64};

/** A runtime whose detector finds no text. */
function createRuntime() {
  const runDetector = jest.fn<ReturnType<RunModel>, Parameters<RunModel>>(
    async ({dims}) => ({
      data: new Float32Array(dims[2] * dims[3]),
      dims: [1, 1, dims[2], dims[3]],
    }),
  );
  return {
    runDetector,
    loadModels: jest.fn(async () => ({
      runDetector,
      runRecognizer: jest.fn(),
      dictionary: '0',
    })),
    decodeImage: async (_uri: string, size: ImageSize) => ({
      ...size,
      data: new Uint8Array(size.width * size.height),
      bytesPerPixel: 1,
    }),
  };
}

test('loads no model before the first read', () => {
  const runtime = createRuntime();
  createDeviceReader(runtime);
  expect(runtime.loadModels).not.toHaveBeenCalled();
});

test('loads the models once for concurrent reads', async () => {
  const runtime = createRuntime();
  const reader = createDeviceReader(runtime);
  await Promise.all([reader.read(PAGE), reader.read(PAGE)]);
  expect(runtime.loadModels).toHaveBeenCalledTimes(1);
});

test('retries a failed load on the next read', async () => {
  const runtime = createRuntime();
  runtime.loadModels.mockRejectedValueOnce(new Error('Out of memory'));
  const reader = createDeviceReader(runtime);
  await expect(reader.read(PAGE)).rejects.toThrow('Out of memory');
  await expect(reader.read(PAGE)).resolves.toEqual({
    lines: [],
    isBlurred: false,
  });
});

test('does no work for a signal that is already aborted', async () => {
  const runtime = createRuntime();
  const read = createDeviceReader(runtime).read(PAGE, {
    signal: AbortSignal.abort(),
  });
  await expect(read).rejects.toMatchObject({name: 'AbortError'});
  expect(runtime.loadModels).not.toHaveBeenCalled();
});

test('starts no inference after an abort', async () => {
  const runtime = createRuntime();
  const controller = new AbortController();
  const read = createDeviceReader(runtime).read(PAGE, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  await expect(read).rejects.toMatchObject({name: 'AbortError'});
  expect(runtime.runDetector).not.toHaveBeenCalled();
});
