import pLimit from 'p-limit';
import type {TableReader} from '../tableReader';
import {getDetectorSize} from './detection/detectorInput';
import {assertNotAborted, makeInterruptible} from './interruption';
import {readPage} from './readPage';
import {createAlphabet} from './recognition/frames';
import type {Alphabet} from './recognition/frames';
import {createRecognizer} from './recognition/recognizer';
import type {OcrModels, ReaderRuntime} from './runtime';

/** Creates the PP-OCRv4 reader. The first read that succeeds in loading the models keeps them. */
export function createDeviceReader(runtime: ReaderRuntime): TableReader {
  // Concurrent reads would multiply peak memory and finish no sooner.
  const runExclusively = pLimit(1);
  let models: OcrModels | undefined;
  let alphabet: Alphabet | undefined;

  return {
    read: ({uri, width, height}, {signal, onProgress = () => {}} = {}) =>
      runExclusively(async () => {
        assertNotAborted(signal);
        onProgress(0);
        models ??= await runtime.loadModels();
        alphabet ??= createAlphabet(models.dictionary);
        const {runDetector, runRecognizer} = makeInterruptible(models, signal);
        const [image, thumbnail] = await Promise.all([
          runtime.decodeImage(uri, {width, height}),
          runtime.decodeImage(uri, getDetectorSize({width, height})),
        ]);
        const transcript = await readPage(
          {image, thumbnail},
          {runDetector, recognize: createRecognizer(runRecognizer, alphabet)},
          onProgress,
        );
        assertNotAborted(signal);
        onProgress(1);
        return transcript;
      }),
  };
}
