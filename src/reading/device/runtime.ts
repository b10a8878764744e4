import type {
  InferenceSession,
  InferenceSessionFactory,
  TensorConstructor,
} from 'onnxruntime-common';

export interface ImageSize {
  width: number;
  height: number;
}

/**
 * One channel of a decoded image. Pixel (x, y) is at
 * `data[(y * width + x) * bytesPerPixel]`, so an interleaved buffer is used in
 * place, as a view that starts at its first green byte.
 */
export interface GrayImage extends ImageSize {
  data: Uint8Array;
  bytesPerPixel: number;
}

export interface FloatTensor {
  /** Must start at byte 0 of its buffer: the phone's runtime ignores byteOffset. */
  data: Float32Array;
  dims: readonly number[];
}

export type RunModel = (input: FloatTensor) => Promise<FloatTensor>;

export interface OcrModels {
  runDetector: RunModel;
  runRecognizer: RunModel;
  /** The recognizer's characters, one a line. */
  dictionary: string;
}

/** Everything that differs between the phone, the browser and Node. */
export interface ReaderRuntime {
  loadModels(): Promise<OcrModels>;
  /** Decodes the image at `uri`, scaled to exactly `size`. */
  decodeImage(uri: string, size: ImageSize): Promise<GrayImage>;
}

/** The exports that onnxruntime-react-native, -web and -node have in common. */
interface OnnxRuntime {
  InferenceSession: InferenceSessionFactory;
  Tensor: TensorConstructor;
}

/** Loads a model that has one float32 input and one float32 output. */
export async function loadOnnxModel(
  onnx: OnnxRuntime,
  pathOrUrl: string,
  options: InferenceSession.SessionOptions = {},
): Promise<RunModel> {
  const session = await onnx.InferenceSession.create(pathOrUrl, {
    // Input shapes vary, and each shape would keep a memory plan of its own.
    enableMemPattern: false,
    ...options,
  });
  return async ({data, dims}) => {
    const outputs = await session.run({
      [session.inputNames[0]]: new onnx.Tensor('float32', data, dims),
    });
    const output = outputs[session.outputNames[0]];
    return {data: output.data as Float32Array, dims: output.dims};
  };
}
