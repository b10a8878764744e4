import {useCallback} from 'react';
import type {DraftEdit} from '../../../src/capture/draftEdits';
import {editDraft} from '../../../src/redux/draftThunks';
import {useAppDispatch} from '../../providers/storeHooks';

export function useEditDraft(draftId: string): (edit: DraftEdit) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    edit => dispatch(editDraft(draftId, edit)),
    [dispatch, draftId],
  );
}
