import type {LineString} from 'geojson';
import type {LatLng} from '../geo/types';

export interface TileResponse {
  status: number;
  /** Header names may be in any case. */
  headers: Record<string, string>;
}

export interface TileSource {
  /**
   * Writes the body of a GET of `url` to the FileStore's `path`, whatever the
   * status. The file may be truncated. Rejects on a network error or an abort.
   */
  download(
    url: string,
    path: string,
    signal: AbortSignal,
  ): Promise<TileResponse>;
}

export interface Router {
  /** The host that receives the end points. It is shown when asking for consent. */
  host: string;
  /** The line may start and end at any distance from `from` and `to`. */
  route(from: LatLng, to: LatLng, signal: AbortSignal): Promise<LineString>;
}

/** File operations that only tiles need. Paths are those of the FileStore. */
export interface TileDisk {
  /** Creates the directory if it is missing, and excludes it from backups. */
  excludeFromBackup(directoryPath: string): Promise<void>;
  /** Replaces the file. Its directory must exist. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  getFreeBytes(): Promise<number>;
}

/** Keeps the screen on, and JavaScript running for about 30 s after a lock. */
export interface BackgroundTask {
  beginTask(): void;
  endTask(): void;
}

export interface TileServices {
  tileSource: TileSource;
  tileDisk: TileDisk;
  /** Null when the build has no route server. */
  router: Router | null;
  backgroundTask: BackgroundTask;
}
