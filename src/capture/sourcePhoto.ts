import {z} from 'zod';

export const sourcePhotoSchema = z.object({
  id: z.uuid(),
  /** Relative to the FileStore's root. */
  localPath: z.string(),
  width: z.int().positive(),
  height: z.int().positive(),
  capturedAt: z.iso.datetime(),
  readStatus: z.enum(['queued', 'reading', 'read', 'failed']),
});
export type SourcePhoto = z.infer<typeof sourcePhotoSchema>;
