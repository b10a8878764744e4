import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import type {Canvas} from '@napi-rs/canvas';
import type {PdfRenderer} from '../../src/capture/services';
import {createPdfJsRenderer} from '../pdf/pdfJsRenderer';
import {writeTemporaryJpeg} from './temporaryFile';

const PDFJS_DIRECTORY = path.dirname(
  require.resolve('pdfjs-dist/package.json'),
);

/** The caller creates and removes `outputDirectory`. */
export function createNodePdfRenderer(outputDirectory: string): PdfRenderer {
  return createPdfJsRenderer<Canvas>({
    async startLoading(uri) {
      const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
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
