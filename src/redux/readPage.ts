import {countManualRows, extendTable} from '../capture/draft';
import type {DraftPage} from '../capture/draft';
import {getStatusAfterFailure} from '../capture/readPolicy';
import {getReadFailure} from '../reading/readError';
import {startReadTask} from '../reading/readTask';
import {createServerReader} from '../reading/server/serverReader';
import type {Transcript} from '../reading/transcript';
import {persistDrafts} from './draftPersistence';
import {
  draftChanged,
  pageChanged,
  readProgressChanged,
  selectDraft,
} from './draftsSlice';
import {loadReadingServer} from './readingServerThunks';
import type {AppThunk, RootState} from './store';

type ReaderName = NonNullable<DraftPage['reader']>;

export function selectReaderName(
  state: RootState,
  page: DraftPage,
): ReaderName {
  return (
    page.reader ??
    (state.settings.readingServer.isEnabled ? 'server' : 'device')
  );
}

function runReader(
  page: DraftPage,
  readerName: ReaderName,
  signal: AbortSignal,
): AppThunk<Promise<Transcript>> {
  return async (dispatch, _getState, {services}) => {
    // A restart detects an interrupted read by the stored status.
    await dispatch(persistDrafts());
    const reader =
      readerName === 'server'
        ? createServerReader(await dispatch(loadReadingServer()), services)
        : services.deviceReader;
    const uri = await services.fileStore.getUri(page.localPath);
    return reader.read(
      {uri, width: page.width, height: page.height},
      {signal, onProgress: fraction => dispatch(readProgressChanged(fraction))},
    );
  };
}

function applyTranscript(
  draftId: string,
  page: DraftPage,
  transcript: Transcript,
): AppThunk<void> {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), draftId);
    if (!draft) {
      return;
    }
    const isLate =
      countManualRows(draft.table) > page.manualRowCountAtCapture ||
      draft.pages.some(({lateTranscript}) => lateTranscript);
    if (isLate) {
      dispatch(
        pageChanged({
          draftId,
          pageId: page.id,
          changes: {lateTranscript: transcript},
        }),
      );
      return;
    }
    const table = extendTable(draft.table, transcript, page.id);
    const hasNoRows = !table.rows.some(row => row.photoId === page.id);
    dispatch(draftChanged({draftId, changes: {table}}));
    dispatch(pageChanged({draftId, pageId: page.id, changes: {hasNoRows}}));
  };
}

/** Reads one page and records the outcome on it. Never rejects. */
export function readDraftPage(draftId: string, page: DraftPage): AppThunk {
  return async (dispatch, getState, {activeReads}) => {
    const changePage = (changes: Partial<DraftPage>) =>
      dispatch(pageChanged({draftId, pageId: page.id, changes}));
    const readerName = selectReaderName(getState(), page);

    dispatch(readProgressChanged(0));
    changePage({readStatus: 'reading'});
    const task = startReadTask(signal =>
      dispatch(runReader(page, readerName, signal)),
    );
    activeReads.set(draftId, task);
    try {
      dispatch(applyTranscript(draftId, page, await task.result));
      changePage({readStatus: 'read', reader: readerName});
    } catch (error) {
      const failure = getReadFailure(error);
      changePage({
        readStatus: getStatusAfterFailure(failure),
        failure,
        failureCount: page.failureCount + 1,
      });
    } finally {
      activeReads.delete(draftId);
    }
  };
}
