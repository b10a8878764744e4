import {z} from 'zod';

export const MAX_POINT_COUNT = 10_000;
export const MIN_POLYGON_POINT_COUNT = 3;

export const claimKindSchema = z.enum(['polygon', 'markers']);
export type ClaimKind = z.infer<typeof claimKindSchema>;

export const pointSchema = z.object({
  index: z.int().nonnegative(),
  label: z.string(),
  rawText: z.string(),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  format: z.enum(['dms', 'decimal', 'utm']),
  utmZone: z.string().optional(),
  /** The kind of a warning that the user accepted when saving. */
  warning: z.string().optional(),
});
export type Point = z.infer<typeof pointSchema>;
