import type {Transcript} from './transcript';

/** A JPEG whose EXIF orientation has been applied to its pixels. */
export interface PageImage {
  uri: string;
  width: number;
  height: number;
}

export interface ReadOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Transcribes a page. Interpreting the text is the job of src/coordinates. */
export interface TableReader {
  read(image: PageImage, options?: ReadOptions): Promise<Transcript>;
}
