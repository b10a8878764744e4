import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import {createPdfJsRenderer} from '../../pdf/pdfJsRenderer';
import {saveJpeg} from './canvas';
import {fetchResource} from './fetchResource';

export const pdfRenderer = createPdfJsRenderer({
  async startLoading(uri) {
    const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
    pdfjs.GlobalWorkerOptions.workerSrc = workerUrl;
    const {PdfDataFactory} = await import('./pdfDataFactory');
    const response = await fetchResource(uri);
    return pdfjs.getDocument({
      data: await response.arrayBuffer(),
      BinaryDataFactory: PdfDataFactory,
    });
  },
  saveJpeg,
});
