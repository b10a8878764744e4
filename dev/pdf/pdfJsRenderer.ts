import type {PDFDocumentLoadingTask, PDFDocumentProxy} from 'pdfjs-dist';
import {PDF_PASSWORD_ERROR_CODE} from '../../src/capture/services';
import type {PdfRenderer} from '../../src/capture/services';
import {CodedError} from '../../src/util/errors';

/** What differs between pdf.js in the browser and in Node. */
interface PdfJsPlatform<Canvas> {
  startLoading(uri: string): Promise<PDFDocumentLoadingTask>;
  /** Returns the JPEG's URI. `quality` is from 1 to 100. */
  saveJpeg(canvas: Canvas, quality: number): Promise<string>;
}

/** pdf.js draws only on canvases of its own factory, which it leaves untyped. */
interface CanvasFactory<Canvas> {
  create(width: number, height: number): {canvas: Canvas & HTMLCanvasElement};
}

export function createPdfJsRenderer<Canvas>(
  platform: PdfJsPlatform<Canvas>,
): PdfRenderer {
  async function withDocument<Result>(
    uri: string,
    operation: (pdf: PDFDocumentProxy) => Promise<Result>,
  ): Promise<Result> {
    const task = await platform.startLoading(uri);
    try {
      return await operation(await task.promise);
    } catch (error) {
      if (error instanceof Error && error.name === 'PasswordException') {
        throw new CodedError(PDF_PASSWORD_ERROR_CODE, error.message);
      }
      throw error;
    } finally {
      await task.destroy();
    }
  }

  return {
    getPageCount: uri => withDocument(uri, async pdf => pdf.numPages),
    renderPage: (uri, pageIndex, {maxSidePx, quality}) =>
      withDocument(uri, async pdf => {
        const page = await pdf.getPage(pageIndex + 1);
        const size = page.getViewport({scale: 1});
        const scale = maxSidePx / Math.max(size.width, size.height);
        const viewport = page.getViewport({scale});
        const width = Math.round(viewport.width);
        const height = Math.round(viewport.height);
        const canvasFactory = pdf.canvasFactory as CanvasFactory<Canvas>;
        const {canvas} = canvasFactory.create(width, height);
        await page.render({canvas, viewport}).promise;
        return {uri: await platform.saveJpeg(canvas, quality), width, height};
      }),
  };
}
