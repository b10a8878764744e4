import {findUnreadPage} from '../capture/draft';
import type {DraftPage} from '../capture/draft';
import {getRetryDelayMs} from '../capture/readPolicy';
import {pageChanged, selectDrafts} from './draftsSlice';
import type {PageKey} from './draftsSlice';
import {addAppListener} from './listeners';
import {readDraftPage, selectReaderName} from './readPage';
import type {AppThunk, RootState} from './store';

export function selectIsWaitingForNetwork(
  state: RootState,
  page: DraftPage,
): boolean {
  return (
    page.readStatus === 'queued' &&
    selectReaderName(state, page) === 'server' &&
    !state.device.isOnline
  );
}

/** Returns the first unread page of each draft, if that page is queued. */
function selectQueuedPages(state: RootState) {
  return selectDrafts(state).flatMap(draft => {
    const page = findUnreadPage(draft);
    return page?.readStatus === 'queued' ? [{draftId: draft.id, page}] : [];
  });
}

/** A queued page with a `failure` is on hold until something clears it. */
function selectNextRead(state: RootState) {
  return selectQueuedPages(state).find(
    ({page}) => !page.failure && !selectIsWaitingForNetwork(state, page),
  );
}

const queueListener = addAppListener({
  predicate: (_action, state) => selectNextRead(state) !== undefined,
  async effect(_action, {dispatch, getState, subscribe, unsubscribe}) {
    unsubscribe();
    for (
      let next = selectNextRead(getState());
      next;
      next = selectNextRead(getState())
    ) {
      await dispatch(readDraftPage(next.draftId, next.page));
    }
    subscribe();
  },
});

const backOffListener = addAppListener({
  actionCreator: pageChanged,
  async effect({payload: {changes, ...key}}, {dispatch, take}) {
    const delayMs =
      changes.failure &&
      getRetryDelayMs(changes.failure, changes.failureCount ?? 1);
    if (!delayMs) {
      return;
    }
    const laterChange = await take(
      action =>
        pageChanged.match(action) && action.payload.pageId === key.pageId,
      delayMs,
    );
    if (!laterChange) {
      dispatch(pageChanged({...key, changes: {failure: undefined}}));
    }
  },
});

const reconnectionListener = addAppListener({
  predicate: (_action, state, previousState) =>
    (state.device.isOnline && !previousState.device.isOnline) ||
    state.settings.readingServer !== previousState.settings.readingServer,
  effect(_action, {dispatch, getState}) {
    for (const {draftId, page} of selectQueuedPages(getState())) {
      dispatch(
        pageChanged({draftId, pageId: page.id, changes: {failure: undefined}}),
      );
    }
  },
});

/** From the next action on, reads queued pages one at a time, newest draft first. */
export function startReadQueue(): AppThunk<void> {
  return dispatch => {
    dispatch(queueListener);
    dispatch(backOffListener);
    dispatch(reconnectionListener);
  };
}

/** Queues the page again. Without `reader`, the settings choose the reader. */
export function retryRead(key: PageKey, reader?: 'device') {
  return pageChanged({
    ...key,
    changes: {
      readStatus: 'queued',
      failure: undefined,
      failureCount: 0,
      reader,
    },
  });
}

export function cancelRead(key: PageKey): AppThunk<void> {
  return (dispatch, _getState, {activeReads}) => {
    activeReads.get(key.draftId)?.cancel();
    dispatch(
      pageChanged({
        ...key,
        changes: {readStatus: 'failed', failure: 'cancelled'},
      }),
    );
  };
}
