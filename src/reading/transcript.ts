import {z} from 'zod';

/**
 * A rotated rectangle on a page image, in that image's pixels. `rotationDeg` is
 * the clockwise angle of the text's baseline: 0 is upright, 180 upside down.
 */
export const pageRegionSchema = z.object({
  centerX: z.number(),
  centerY: z.number(),
  width: z.number(),
  height: z.number(),
  rotationDeg: z.number(),
});
export type PageRegion = z.infer<typeof pageRegionSchema>;

/** The text of a cell that has ink on the page but could not be recognized. */
export const UNREADABLE_CELL_TEXT = '?';

const transcriptCellSchema = z.object({
  text: z.string(),
  /** True when the reader could not confirm every digit and sign of `text`. */
  isDoubtful: z.boolean().optional(),
  /** Horizontal extent on the deskewed page. Comparable within one page only. */
  span: z.object({left: z.number(), right: z.number()}).optional(),
});
export type TranscriptCell = z.infer<typeof transcriptCellSchema>;

const transcriptLineSchema = z.object({
  /** Left to right. A line of prose is usually a single cell. */
  cells: z.array(transcriptCellSchema),
  region: pageRegionSchema.optional(),
});
export type TranscriptLine = z.infer<typeof transcriptLineSchema>;

/** One page's text, top to bottom, with nothing interpreted. */
export const transcriptSchema = z.object({
  lines: z.array(transcriptLineSchema),
  isBlurred: z.boolean().optional(),
});
export type Transcript = z.infer<typeof transcriptSchema>;
