import {useState} from 'react';
import type {Draft} from '../../../../src/capture/draft';
import {insertRow, removeRow} from '../../../../src/capture/draftEdits';
import {createEmptyRow, isBlankRow} from '../../../../src/coordinates';
import type {CornerRow} from '../../../../src/coordinates';
import {useEditDraft} from '../useEditDraft';

/** The list measures every row on its way, which takes seconds for hundreds of them. */
const MAX_SCROLLED_ROW_COUNT = 50;
const CONTEXT_ROW_COUNT = 3;

export type RowActions = ReturnType<typeof useRowActions>;

/** Row selection, insertion, and deletion with undo. `rows` are those of the chosen parcel. */
export function useRowActions({id, table, choices}: Draft, rows: CornerRow[]) {
  const editDraft = useEditDraft(id);
  const [selectedRowId, selectRow] = useState(() =>
    table.rows.length === 1 && isBlankRow(table.rows[0])
      ? table.rows[0].id
      : null,
  );
  const [scrollRequest, setScrollRequest] = useState<{rowId: string} | null>(
    null,
  );
  const [deletions, setDeletions] = useState<{row: CornerRow; index: number}[]>(
    [],
  );
  const [skippedRowCount, setSkippedRowCount] = useState(0);
  if (skippedRowCount > 0 && skippedRowCount >= rows.length) {
    setSkippedRowCount(0);
  }
  const lastDeletion = deletions.at(-1);

  function showRow(rowId: string) {
    selectRow(rowId);
    setScrollRequest({rowId});
  }

  /** Starts the list just above a row that is too far down to scroll to. */
  function jumpToRow(rowId: string) {
    const index = rows.findIndex(row => row.id === rowId);
    setSkippedRowCount(
      index > MAX_SCROLLED_ROW_COUNT ? index - CONTEXT_ROW_COUNT : 0,
    );
    showRow(rowId);
  }

  function addRow() {
    const row = createEmptyRow(table, choices);
    editDraft(insertRow(row, table.rows.length));
    showRow(row.id);
  }

  function deleteRow(row: CornerRow) {
    setDeletions([
      ...deletions,
      {row, index: table.rows.findIndex(other => other.id === row.id)},
    ]);
    selectRow(null);
    editDraft(removeRow(row.id));
  }

  function undoDeletion() {
    if (lastDeletion) {
      editDraft(insertRow(lastDeletion.row, lastDeletion.index));
      setDeletions(deletions.slice(0, -1));
    }
  }

  return {
    selectedRowId,
    scrollRequest,
    lastDeletion,
    skippedRowCount,
    selectRow,
    showRow,
    jumpToRow,
    showAllRows: () => setSkippedRowCount(0),
    addRow,
    deleteRow,
    undoDeletion,
  };
}
