import {v4 as createUuid} from 'uuid';
import {z} from 'zod';
import {claimKindSchema} from '../claims/point';
import {
  appendTranscript,
  cornerTableSchema,
  DEFAULT_CHOICES,
  EMPTY_TABLE,
  isBlankRow,
  userChoicesSchema,
} from '../coordinates';
import type {CornerTable} from '../coordinates';
import {readFailureSchema} from '../reading/readError';
import {transcriptSchema} from '../reading/transcript';
import type {Transcript} from '../reading/transcript';
import type {Collection} from '../storage/records';
import {sourcePhotoSchema} from './sourcePhoto';
import type {SourcePhoto} from './sourcePhoto';

const draftPageSchema = sourcePhotoSchema.extend({
  /** The outcome of the last attempt, while the page is queued or failed. */
  failure: readFailureSchema.optional(),
  failureCount: z.int(),
  /** True once a restart has cut a read of this page short. */
  wasInterrupted: z.boolean(),
  /** The reader that read the page, or that the user chose for it. */
  reader: z.enum(['device', 'server']).optional(),
  /** True if the page was read and added no row to the table. */
  hasNoRows: z.boolean().optional(),
  /** More manual rows than this means that the user typed while the page waited. */
  manualRowCountAtCapture: z.int(),
  /** A result held back for that reason, until the user applies or dismisses it. */
  lateTranscript: transcriptSchema.optional(),
});
export type DraftPage = z.infer<typeof draftPageSchema>;

const draftSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  /** Absent until the user chooses; the point count decides meanwhile. */
  kind: claimKindSchema.optional(),
  table: cornerTableSchema,
  choices: userChoicesSchema,
  pages: z.array(draftPageSchema),
  /** The parcels of a multi-parcel paper that have become claims. */
  savedParcelIndexes: z.array(z.int()),
  /** The saved claim that this draft edits, and its revision at the start. */
  base: z.object({claimId: z.uuid(), revisionId: z.string()}).optional(),
  /** True until the first change. Discarding a pristine draft loses nothing. */
  isPristine: z.boolean(),
  createdAt: z.iso.datetime(),
});
/** An unfinished review. */
export type Draft = z.infer<typeof draftSchema>;

export const draftCollection: Collection<Draft> = {
  name: 'draft',
  schema: draftSchema,
  getId: draft => draft.id,
};

export function buildEmptyDraft(): Draft {
  return {
    id: createUuid(),
    name: '',
    table: EMPTY_TABLE,
    choices: DEFAULT_CHOICES,
    pages: [],
    savedParcelIndexes: [],
    isPristine: true,
    createdAt: new Date().toISOString(),
  };
}

/** Counts the rows that the user typed or pasted. */
export function countManualRows({rows}: CornerTable): number {
  return rows.filter(row => row.photoId === undefined && !isBlankRow(row))
    .length;
}

export function buildDraftPage(
  photo: SourcePhoto,
  table: CornerTable,
): DraftPage {
  return {
    ...photo,
    failureCount: 0,
    wasInterrupted: false,
    manualRowCountAtCapture: countManualRows(table),
  };
}

/** Appends a transcript's rows in place of any blank rows. */
export function extendTable(
  table: CornerTable,
  transcript: Transcript,
  photoId?: string,
): CornerTable {
  return appendTranscript(
    {...table, rows: table.rows.filter(row => !isBlankRow(row))},
    transcript,
    photoId,
  );
}

/** Pages are read in order, so this page blocks those after it. */
export function findUnreadPage({pages}: Draft): DraftPage | undefined {
  return pages.find(page => page.readStatus !== 'read');
}
