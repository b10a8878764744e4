import {z} from 'zod';
import {defineSingleton} from '../storage/records';

const indexedFileSchema = z.object({
  name: z.string(),
  sizeBytes: z.number(),
  modifiedAtMs: z.number(),
  /** The version that the file held when it was last readable. */
  version: z.object({claimId: z.string(), revisionId: z.string()}).optional(),
  skipReason: z
    .enum(['unavailable', 'damaged', 'newerFormat', 'foreign'])
    .optional(),
  /** This device's last write failed, so any damage is its own to repair. */
  hasFailedWrite: z.boolean().optional(),
});
export type IndexedFile = z.infer<typeof indexedFileSchema>;
export type SkipReason = NonNullable<IndexedFile['skipReason']>;

const syncRecordSchema = z.object({
  directory: z.object({handle: z.string(), displayName: z.string()}).optional(),
  /** The directory's files as of the last sync, so unchanged ones are not read again. */
  files: z.array(indexedFileSchema),
  /** Conflict copies whose notice the user has dismissed. */
  dismissedCopyIds: z.array(z.string()),
});
export type SyncRecord = z.infer<typeof syncRecordSchema>;

export const syncCollection = defineSingleton('sync', syncRecordSchema);

export const EMPTY_SYNC_RECORD: SyncRecord = {files: [], dismissedCopyIds: []};
