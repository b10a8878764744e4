import {useState} from 'react';
import type {Draft} from '../../../../src/capture/draft';
import {insertRow, removeRow} from '../../../../src/capture/draftEdits';
import {createEmptyRow, isBlankRow} from '../../../../src/coordinates';
import type {CornerRow} from '../../../../src/coordinates';
import {useEditDraft} from '../useEditDraft';

export type RowActions = ReturnType<typeof useRowActions>;

/** Row selection, insertion, and deletion with undo. */
export function useRowActions({id, table, choices}: Draft) {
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
  const lastDeletion = deletions.at(-1);

  function showRow(rowId: string) {
    selectRow(rowId);
    setScrollRequest({rowId});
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
    selectRow,
    showRow,
    addRow,
    deleteRow,
    undoDeletion,
  };
}
