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

export interface TranscriptCell {
  text: string;
  /** True when the reader could not confirm every digit and sign of `text`. */
  isDoubtful?: boolean;
  /** Horizontal extent on the deskewed page. Comparable within one page only. */
  span?: {left: number; right: number};
}

export interface TranscriptLine {
  /** Left to right. A line of prose is usually a single cell. */
  cells: TranscriptCell[];
  region?: PageRegion;
}

/** One page's text, top to bottom, with nothing interpreted. */
export interface Transcript {
  lines: TranscriptLine[];
  isBlurred?: boolean;
}
