import type {TileDisk} from '../services';

/** Downloads leave this much free, so that claims and photos can still be saved. */
const RESERVED_DISK_BYTES = 50_000_000;

/**
 * Free space is the only reliable sign of a full disk: the phone's HTTP library
 * reports a failed write as a truncated file or an interrupted download.
 */
export function isDiskFull(tileDisk: TileDisk): Promise<boolean> {
  return tileDisk.getFreeBytes().then(
    freeBytes => freeBytes < RESERVED_DISK_BYTES,
    () => false,
  );
}
