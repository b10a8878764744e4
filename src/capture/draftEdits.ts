import {createEmptyRow, DEFAULT_CHOICES, transcribeText} from '../coordinates';
import type {CornerRow, FixKind, UserChoices} from '../coordinates';
import {CodedError} from '../util/errors';
import {buildDraftPage, countManualRows, extendTable} from './draft';
import type {Draft} from './draft';
import type {SourcePhoto} from './sourcePhoto';

/** Computes a change from the draft's latest state. Dispatch it with `editDraft`. */
export type DraftEdit = (draft: Draft) => Partial<Draft>;

export class NoCoordinatesError extends CodedError<'noCoordinates'> {}

function changeRows(update: (rows: CornerRow[]) => CornerRow[]): DraftEdit {
  return ({table}) => ({table: {...table, rows: update(table.rows)}});
}

export function changeRow(
  rowId: string,
  changes: Partial<Pick<CornerRow, 'label' | 'values' | 'isDoubtful'>>,
): DraftEdit {
  return changeRows(rows =>
    rows.map(row => (row.id === rowId ? {...row, ...changes} : row)),
  );
}

/** Gives the row a new id if another row has taken its own since it was deleted. */
export function insertRow(row: CornerRow, index: number): DraftEdit {
  return draft => {
    const isIdTaken = draft.table.rows.some(({id}) => id === row.id);
    const id = isIdTaken ? createEmptyRow(draft.table).id : row.id;
    return changeRows(rows => [
      ...rows.slice(0, index),
      {...row, id},
      ...rows.slice(index),
    ])(draft);
  };
}

export function removeRow(rowId: string): DraftEdit {
  return changeRows(rows => rows.filter(row => row.id !== rowId));
}

/** Puts the given rows in that order, in the positions that they occupy now. */
export function reorderRows(rowIds: string[]): DraftEdit {
  return changeRows(rows => {
    const ranks = new Map(rowIds.map((id, rank) => [id, rank]));
    const movedRows = rows
      .filter(row => ranks.has(row.id))
      .sort((a, b) => Number(ranks.get(a.id)) - Number(ranks.get(b.id)));
    let movedIndex = 0;
    return rows.map(row => (ranks.has(row.id) ? movedRows[movedIndex++] : row));
  });
}

export function changeChoices(changes: Partial<UserChoices>): DraftEdit {
  return ({choices}) => ({choices: {...choices, ...changes}});
}

export function setFixReverted(kind: FixKind, isReverted: boolean): DraftEdit {
  return draft => {
    const otherKinds = draft.choices.revertedFixes.filter(
      otherKind => otherKind !== kind,
    );
    return changeChoices({
      revertedFixes: isReverted ? [...otherKinds, kind] : otherKinds,
    })(draft);
  };
}

export function addPages(photos: SourcePhoto[]): DraftEdit {
  return ({pages, table}) => ({
    pages: [...pages, ...photos.map(photo => buildDraftPage(photo, table))],
  });
}

/** The edit throws InputLimitError or NoCoordinatesError. */
export function addPastedText(text: string): DraftEdit {
  return draft => {
    const table = extendTable(draft.table, transcribeText(text));
    if (countManualRows(table) === countManualRows(draft.table)) {
      throw new NoCoordinatesError(
        'noCoordinates',
        `text (${text.length} characters) adds no row`,
      );
    }
    return {table};
  };
}

/** 'replace' first removes the rows that the user added while the pages waited. */
export function resolveLateTranscripts(
  resolution: 'append' | 'replace' | 'dismiss',
): DraftEdit {
  return draft => {
    const pages = draft.pages.map(page => ({
      ...page,
      lateTranscript: undefined,
    }));
    const firstLatePage = draft.pages.find(page => page.lateTranscript);
    if (resolution === 'dismiss' || !firstLatePage) {
      return {pages};
    }
    let {table, choices} = draft;
    if (resolution === 'replace') {
      const manualRows = table.rows.filter(row => row.photoId === undefined);
      const replacedRows = new Set(
        manualRows.slice(firstLatePage.manualRowCountAtCapture),
      );
      table = {
        ...table,
        rows: table.rows.filter(row => !replacedRows.has(row)),
      };
      // A swap or zone chosen for the typed rows must not apply to the paper's.
      choices = table.rows.length === 0 ? DEFAULT_CHOICES : choices;
    }
    for (const {id, lateTranscript} of draft.pages) {
      table = lateTranscript ? extendTable(table, lateTranscript, id) : table;
    }
    return {table, choices, pages};
  };
}
