export {createDeviceReader} from './deviceReader';
export {loadOnnxModel} from './runtime';
export type {
  GrayImage,
  ImageSize,
  OcrModels,
  ReaderRuntime,
  RunModel,
} from './runtime';
