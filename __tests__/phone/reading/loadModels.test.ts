import {copyFileAssets, unlink} from '@dr.pogodin/react-native-fs';
import {InferenceSession} from 'onnxruntime-react-native';
import {Platform} from 'react-native';
import {loadModels} from '../../../app/services/reading/loadModels';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  MainBundlePath: '/bundle',
  copyFileAssets: jest.fn(),
  unlink: jest.fn(),
  readFile: async (path: string) => `file ${path}`,
  readFileAssets: async (path: string) => `asset ${path}`,
}));
jest.mock('onnxruntime-react-native', () => ({
  Tensor: jest.requireActual('onnxruntime-common').Tensor,
  InferenceSession: {create: jest.fn()},
}));

const DETECTOR_FILE = 'ch_PP-OCRv4_det_infer.onnx';
const RECOGNIZER_FILE = 'ch_PP-OCRv4_rec_infer.onnx';
const createSession = InferenceSession.create as jest.Mock;

function listLoadedPaths(): string[] {
  return createSession.mock.calls.map(([path]) => path);
}

beforeEach(() => {
  jest.clearAllMocks();
  createSession.mockResolvedValue({
    inputNames: ['x'],
    outputNames: ['y'],
    run: async ({x}: {x: unknown}) => ({y: x}),
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('loads the files in place from the main bundle', async () => {
    const {dictionary} = await loadModels();
    expect(dictionary).toBe('file /bundle/ppocr_keys_v1.txt');
    expect(listLoadedPaths()).toEqual([
      `/bundle/${DETECTOR_FILE}`,
      `/bundle/${RECOGNIZER_FILE}`,
    ]);
  });

  test("passes tensors by the session's input and output names", async () => {
    const {runDetector} = await loadModels();
    const tensor = {data: Float32Array.of(1, 2), dims: [1, 2]};
    expect(await runDetector(tensor)).toEqual(tensor);
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('loads each model from a copy of its asset', async () => {
    const {dictionary} = await loadModels();
    expect(dictionary).toBe('asset models/ppocr_keys_v1.txt');
    expect(copyFileAssets).toHaveBeenCalledWith(
      `models/${DETECTOR_FILE}`,
      `/cache/${DETECTOR_FILE}`,
    );
    expect(listLoadedPaths()).toEqual([
      `/cache/${DETECTOR_FILE}`,
      `/cache/${RECOGNIZER_FILE}`,
    ]);
  });

  test('deletes the copy when loading fails', async () => {
    createSession.mockRejectedValueOnce('Failed to load model');
    await expect(loadModels()).rejects.toBe('Failed to load model');
    expect(unlink).toHaveBeenCalledWith(`/cache/${DETECTOR_FILE}`);
  });
});
