import {z} from 'zod';
import {pageRegionSchema} from '../reading/transcript';

export const cornerRowSchema = z.object({
  /** Unique within the table, and stable across edits and reordering. */
  id: z.string(),
  label: z.string(),
  /** The row's two coordinate values as editable text, in printed order. */
  values: z.tuple([z.string(), z.string()]),
  /** The text as transcribed. Edits never overwrite it. Empty for a typed row. */
  rawText: z.string(),
  /** Set by the reader. Cleared when the user confirms the row. */
  isDoubtful: z.boolean().optional(),
  photoId: z.string().optional(),
  region: pageRegionSchema.optional(),
});
export type CornerRow = z.infer<typeof cornerRowSchema>;

export const pageFactsSchema = z.object({});

export const cornerTableSchema = z.object({
  rows: z.array(cornerRowSchema),
  facts: pageFactsSchema,
});
export type CornerTable = z.infer<typeof cornerTableSchema>;

export const fixKindSchema = z.enum(['swap', 'hemisphere', 'datum']);
export type FixKind = z.infer<typeof fixKindSchema>;

export const userChoicesSchema = z.object({
  /** The `id` of a ZoneOption: '21N', '19S' (hemispheres) or 'suriname-tm'. */
  zoneId: z.string().optional(),
  parcelIndex: z.int().optional(),
  revertedFixes: z.array(fixKindSchema),
  isManuallySwapped: z.boolean(),
});
export type UserChoices = z.infer<typeof userChoicesSchema>;
