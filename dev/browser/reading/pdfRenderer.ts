import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import {createPdfJsRenderer} from '../../pdf/pdfJsRenderer';
import {saveJpeg} from './canvas';

/** Vite serves pdf.js's data directories from the package that holds the worker. */
function getDataUrl(directory: string): string {
  return new URL(`../../${directory}/`, new URL(workerUrl, location.href)).href;
}

export const pdfRenderer = createPdfJsRenderer({
  async startLoading(uri) {
    const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
    pdfjs.GlobalWorkerOptions.workerSrc = workerUrl;
    const response = await fetch(uri);
    return pdfjs.getDocument({
      data: await response.arrayBuffer(),
      cMapUrl: getDataUrl('cmaps'),
      standardFontDataUrl: getDataUrl('standard_fonts'),
      wasmUrl: getDataUrl('wasm'),
    });
  },
  saveJpeg,
});
