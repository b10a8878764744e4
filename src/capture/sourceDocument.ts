import {imageDimensionsFromData} from 'image-dimensions';
import type {PageImage} from '../reading/tableReader';
import {CodedError, getErrorCode, getErrorMessage} from '../util/errors';
import {PDF_PASSWORD_ERROR_CODE} from './services';
import type {CaptureServices, JpegOptions, PickedFile} from './services';

const MAX_FILE_BYTES = 100_000_000;
/** Admits the 108-megapixel mode of phone cameras, which decoders subsample. */
const MAX_IMAGE_PIXELS = 120_000_000;
export const PAGE_JPEG_OPTIONS: JpegOptions = {maxSidePx: 2560, quality: 92};

/** Covers the EXIF, ICC and depth-map segments before a JPEG's frame header. */
const HEADER_BYTE_COUNT = 2_000_000;
/** PDF readers accept the signature anywhere in this prefix. */
const PDF_SIGNATURE_WINDOW_BYTES = 1024;

export type FileErrorCode =
  | 'emptyFile'
  | 'fileTooLarge'
  | 'imageTooLarge'
  | 'damagedFile'
  | 'passwordProtected';

export class FileError extends CodedError<FileErrorCode> {}

/** A picked image or PDF. An image is a document of one page. */
export interface SourceDocument {
  pageCount: number;
  renderPage(pageIndex: number, options?: JpegOptions): Promise<PageImage>;
}

type DocumentServices = Pick<CaptureServices, 'imageEncoder' | 'pdfRenderer'>;

function throwDecodeError(error: unknown): never {
  const isEncrypted = getErrorCode(error) === PDF_PASSWORD_ERROR_CODE;
  throw new FileError(
    isEncrypted ? 'passwordProtected' : 'damagedFile',
    `Cannot decode the file: ${getErrorMessage(error)}`,
  );
}

function assertFileSize(sizeBytes: number): void {
  if (sizeBytes === 0) {
    throw new FileError('emptyFile', 'The file is empty (0 bytes)');
  }
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new FileError(
      'fileTooLarge',
      `The file has ${sizeBytes} bytes; the limit is ${MAX_FILE_BYTES}`,
    );
  }
}

function assertImageDimensions(header: Uint8Array): void {
  const size = imageDimensionsFromData(header);
  if (!size) {
    throw new FileError('damagedFile', 'The file has no image or PDF header');
  }
  if (size.width * size.height > MAX_IMAGE_PIXELS) {
    throw new FileError(
      'imageTooLarge',
      `The image has ${size.width}x${size.height} pixels; the limit is ${MAX_IMAGE_PIXELS}`,
    );
  }
}

function hasPdfSignature(header: Uint8Array): boolean {
  const prefix = header.subarray(0, PDF_SIGNATURE_WINDOW_BYTES);
  return String.fromCharCode(...prefix).includes('%PDF-');
}

/**
 * Validates a file by its size and header, before anything decodes it.
 * @throws FileError, as does the returned document's `renderPage`.
 */
export async function openDocument(
  file: PickedFile,
  {imageEncoder, pdfRenderer}: DocumentServices,
): Promise<SourceDocument> {
  assertFileSize(file.sizeBytes);
  const header = await file
    .readHeader(Math.min(HEADER_BYTE_COUNT, file.sizeBytes))
    .catch(throwDecodeError);

  if (hasPdfSignature(header)) {
    const pageCount = await pdfRenderer
      .getPageCount(file.uri)
      .catch(throwDecodeError);
    if (pageCount === 0) {
      throw new FileError('emptyFile', 'The PDF has 0 pages');
    }
    return {
      pageCount,
      renderPage: (pageIndex, options = PAGE_JPEG_OPTIONS) =>
        pdfRenderer
          .renderPage(file.uri, pageIndex, options)
          .catch(throwDecodeError),
    };
  }

  assertImageDimensions(header);
  return {
    pageCount: 1,
    renderPage: (_pageIndex, options = PAGE_JPEG_OPTIONS) =>
      imageEncoder.encodeJpeg(file.uri, options).catch(throwDecodeError),
  };
}
