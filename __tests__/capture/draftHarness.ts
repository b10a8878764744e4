import {pathToFileURL} from 'node:url';
import {createStubReader} from '../../dev/stubs/stubReader';
import {addPages} from '../../src/capture/draftEdits';
import {storePages} from '../../src/capture/storePages';
import {selectDraft} from '../../src/redux/draftsSlice';
import {createDraft} from '../../src/redux/draftThunks';
import {
  createTestServices,
  startTestStore,
  waitForState,
} from '../support/testStore';

export const SAMPLE_PAGE = {
  uri: pathToFileURL('dev/samples/ghana-dms.jpg').href,
  width: 2560,
  height: 1920,
};

export function createDraftServices(readerMode = 'fixed') {
  return createTestServices({
    deviceReader: createStubReader(readerMode),
    imageEncoder: {encodeJpeg: async () => SAMPLE_PAGE},
    secretStore: {getSecret: async () => null},
  });
}

/** Starts a store, and returns it with helpers for its drafts. */
export async function startDraftHarness(services = createDraftServices()) {
  const store = await startTestStore(services);
  const getDraft = draftId => selectDraft(store.getState(), draftId);
  return {
    ...store,
    services,
    getDraft,
    getPageKey: draftId => ({draftId, pageId: getDraft(draftId).pages[0].id}),
    listPhotos: () => services.fileStore.listDirectory('photos'),
    async capturePages(pageCount = 1) {
      const source = {pageCount, renderPage: async () => SAMPLE_PAGE};
      const photos = await storePages(
        source,
        [...Array(pageCount).keys()],
        services.fileStore,
      );
      return store.dispatch(createDraft(addPages(photos)));
    },
    /** Resolves to the draft's first page once it has all of `fields`. */
    async waitForPage(draftId, fields) {
      await waitForState(store, () =>
        Object.entries(fields).every(
          ([key, value]) => getDraft(draftId).pages[0][key] === value,
        ),
      );
      return getDraft(draftId).pages[0];
    },
  };
}

/** Fakes only `setTimeout`, so that file and socket I/O still completes. */
export function installFakeTimeouts() {
  beforeEach(() =>
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    }),
  );
  afterEach(() => jest.clearAllTimers());
}
