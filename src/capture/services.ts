import type {PageImage, TableReader} from '../reading/tableReader';

/** A file outside app storage. The system may delete it at any time. */
export interface PickedFile {
  uri: string;
  sizeBytes: number;
  /** Reads at most `byteCount` bytes from the start of the file. */
  readHeader(byteCount: number): Promise<Uint8Array>;
}

/** Each picker resolves to null when the user cancels. */
export interface FilePicker {
  requestCameraPermission(): Promise<boolean>;
  takePhoto(): Promise<PickedFile | null>;
  pickImage(): Promise<PickedFile | null>;
  pickPdf(): Promise<PickedFile | null>;
}

export interface JpegOptions {
  maxSidePx: number;
  /** From 1 to 100. */
  quality: number;
}

export interface ImageEncoder {
  /**
   * Writes a temporary JPEG with the EXIF orientation applied and all metadata
   * removed. Never enlarges. Rejects if the source cannot be decoded.
   */
  encodeJpeg(sourceUri: string, options: JpegOptions): Promise<PageImage>;
}

export interface PixelRect {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface ImageCropper {
  /** Returns the URI of a temporary image of `rect`, which lies within the source. */
  cropImage(sourceUri: string, rect: PixelRect): Promise<string>;
}

/** The `code` of the error with which a PdfRenderer rejects an encrypted PDF. */
export const PDF_PASSWORD_ERROR_CODE = 'E_PDF_PASSWORD';

export interface PdfRenderer {
  getPageCount(uri: string): Promise<number>;
  /** Renders a page on white to a temporary JPEG whose long side is `maxSidePx`. */
  renderPage(
    uri: string,
    pageIndex: number,
    options: JpegOptions,
  ): Promise<PageImage>;
}

/** The system keychain. */
export interface SecretStore {
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  deleteSecret(name: string): Promise<void>;
}

export interface CaptureServices {
  filePicker: FilePicker;
  imageEncoder: ImageEncoder;
  imageCropper: ImageCropper;
  pdfRenderer: PdfRenderer;
  deviceReader: TableReader;
  secretStore: SecretStore;
}
