import pLimit from 'p-limit';
import type {TableReader} from '../tableReader';
import {assertNotAborted, makeInterruptible} from './interruption';
import {readPage} from './readPage';
import {createAlphabet} from './recognition/frames';
import type {Alphabet} from './recognition/frames';
import {createRecognizer} from './recognition/recognizer';
import type {OcrModels, ReaderRuntime} from './runtime';

/** Creates the PP-OCRv4 reader. The models load on first use; a failed load is retried. */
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
        const transcript = await readPage(
          {width, height, decode: size => runtime.decodeImage(uri, size)},
          {runDetector, recognize: createRecognizer(runRecognizer, alphabet)},
          onProgress,
        );
        assertNotAborted(signal);
        onProgress(1);
        return transcript;
      }),
  };
}
