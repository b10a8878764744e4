import {
  CachesDirectoryPath,
  copyFileAssets,
  MainBundlePath,
  readFile,
  readFileAssets,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type * as OnnxRuntime from 'onnxruntime-react-native';
import {Platform} from 'react-native';
import {loadOnnxModel} from '../../../src/reading/device';
import type {OcrModels, RunModel} from '../../../src/reading/device';

const DETECTOR_FILE = 'ch_PP-OCRv4_det_infer.onnx';
const RECOGNIZER_FILE = 'ch_PP-OCRv4_rec_infer.onnx';
const DICTIONARY_FILE = 'ppocr_keys_v1.txt';
const ANDROID_ASSET_DIRECTORY = 'models';

function loadModelFile(path: string): Promise<RunModel> {
  // Importing the package installs its native runtime, which would slow start-up.
  const onnx: typeof OnnxRuntime = require('onnxruntime-react-native');
  return loadOnnxModel(onnx, path);
}

/**
 * An Android asset has no file path, so the model is loaded from a copy. A new
 * copy for each load cannot be truncated by a crash or outdated by an update.
 */
async function loadAndroidModel(fileName: string): Promise<RunModel> {
  const copyPath = `${CachesDirectoryPath}/${fileName}`;
  await copyFileAssets(`${ANDROID_ASSET_DIRECTORY}/${fileName}`, copyPath);
  try {
    return await loadModelFile(copyPath);
  } finally {
    await unlink(copyPath);
  }
}

function loadModel(fileName: string): Promise<RunModel> {
  return Platform.OS === 'android'
    ? loadAndroidModel(fileName)
    : loadModelFile(`${MainBundlePath}/${fileName}`);
}

function readDictionary(): Promise<string> {
  return Platform.OS === 'android'
    ? readFileAssets(`${ANDROID_ASSET_DIRECTORY}/${DICTIONARY_FILE}`, 'utf8')
    : readFile(`${MainBundlePath}/${DICTIONARY_FILE}`, 'utf8');
}

export async function loadModels(): Promise<OcrModels> {
  return {
    dictionary: await readDictionary(),
    runDetector: await loadModel(DETECTOR_FILE),
    runRecognizer: await loadModel(RECOGNIZER_FILE),
  };
}
