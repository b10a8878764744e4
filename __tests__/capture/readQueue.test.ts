import {createStubReader} from '../../dev/stubs/stubReader';
import {persistDrafts} from '../../src/redux/draftPersistence';
import {discardDraft} from '../../src/redux/draftThunks';
import {cancelRead, retryRead} from '../../src/redux/readQueue';
import {
  createDraftServices,
  installFakeTimeouts,
  startDraftHarness,
} from './draftHarness';

installFakeTimeouts();

async function startRead(readerMode, pageCount = 1) {
  const app = await startDraftHarness(createDraftServices(readerMode));
  return {app, draftId: await app.capturePages(pageCount)};
}

async function restartApp(app) {
  await app.dispatch(persistDrafts());
  return startDraftHarness(app.services);
}

test('a captured page is read into rows', async () => {
  const {app, draftId} = await startRead('fixed');

  await app.waitForPage(draftId, {readStatus: 'read'});

  expect(app.getDraft(draftId).table.rows).toHaveLength(4);
});

test('the device reader works offline', async () => {
  const app = await startDraftHarness();
  app.services.deviceMonitor.setOnline(false);

  const page = await app.waitForPage(await app.capturePages(), {
    readStatus: 'read',
  });

  expect(page.reader).toBe('device');
});

test('a read times out after 30 s', async () => {
  const {app, draftId} = await startRead('hanging');

  await jest.advanceTimersByTimeAsync(29_999);
  expect(app.getDraft(draftId).pages).toMatchObject([{readStatus: 'reading'}]);
  await jest.advanceTimersByTimeAsync(1);
  expect(app.getDraft(draftId).pages).toMatchObject([
    {readStatus: 'failed', failure: 'timeout'},
  ]);
});

test("cancelling aborts the reader's signal", async () => {
  const app = await startDraftHarness();
  const signalPromise = new Promise(resolve => {
    app.services.deviceReader = {
      read: (_image, {signal}) => new Promise(() => resolve(signal)),
    };
  });
  const draftId = await app.capturePages();
  const signal = await signalPromise;

  app.dispatch(cancelRead(app.getPageKey(draftId)));

  expect(signal.aborted).toBe(true);
});

test('a failed page is read on Retry', async () => {
  const {app, draftId} = await startRead('failing');
  await app.waitForPage(draftId, {readStatus: 'failed'});
  app.services.deviceReader = createStubReader('fixed');

  app.dispatch(retryRead(app.getPageKey(draftId)));

  await app.waitForPage(draftId, {readStatus: 'read'});
  expect(app.getDraft(draftId).table.rows).toHaveLength(4);
});

test('a failed page blocks later pages, so that rows stay in order', async () => {
  const {app, draftId} = await startRead('failing', 2);

  await app.waitForPage(draftId, {readStatus: 'failed'});
  await jest.advanceTimersByTimeAsync(60_000);

  expect(app.getDraft(draftId).pages[1].readStatus).toBe('queued');
});

test('discarding a draft during its read frees the queue', async () => {
  const {app, draftId} = await startRead('hanging');

  await app.dispatch(discardDraft(draftId));

  expect(app.getDraft(await app.capturePages()).pages).toMatchObject([
    {readStatus: 'reading'},
  ]);
});

test('a read cut short by a restart resumes', async () => {
  const {app, draftId} = await startRead('hanging');

  const restartedApp = await restartApp(app);

  expect(restartedApp.getDraft(draftId).pages).toMatchObject([
    {readStatus: 'reading', wasInterrupted: true},
  ]);
});

test('a read cut short twice is marked failed', async () => {
  const {app, draftId} = await startRead('hanging');

  const restartedApp = await restartApp(await restartApp(app));

  expect(restartedApp.getDraft(draftId).pages).toMatchObject([
    {readStatus: 'failed', failure: 'interrupted'},
  ]);
});
