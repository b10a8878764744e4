import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import type {Canvas} from '@napi-rs/canvas';
import type * as PdfJs from 'pdfjs-dist';
import type {PdfRenderer} from '../../src/capture/services';
import {createPdfJsRenderer} from '../pdf/pdfJsRenderer';
import {writeTemporaryJpeg} from './temporaryFile';

const PDFJS_DIRECTORY = path.dirname(
  require.resolve('pdfjs-dist/package.json'),
);

// A bare specifier does not resolve in a dynamic import from tsx's CommonJS output.
const PDFJS_URL = pathToFileURL(`${PDFJS_DIRECTORY}/legacy/build/pdf.mjs`).href;

/** The caller creates and removes `outputDirectory`. */
export function createNodePdfRenderer(outputDirectory: string): PdfRenderer {
  return createPdfJsRenderer<Canvas>({
    async startLoading(uri) {
      const pdfjs: typeof PdfJs = await import(PDFJS_URL);
      return pdfjs.getDocument({
        data: new Uint8Array(await readFile(fileURLToPath(uri))),
        cMapUrl: `${PDFJS_DIRECTORY}/cmaps/`,
        standardFontDataUrl: `${PDFJS_DIRECTORY}/standard_fonts/`,
        wasmUrl: `${PDFJS_DIRECTORY}/wasm/`,
      });
    },
    saveJpeg: async (canvas, quality) =>
      writeTemporaryJpeg(outputDirectory, await canvas.encode('jpeg', quality)),
  });
}
