import {
  startStubReadingServer,
  SUCCESS_REPLY,
} from '../../dev/stubs/stubReadingServer';
import {
  addPastedText,
  resolveLateTranscripts,
} from '../../src/capture/draftEdits';
import {editDraft} from '../../src/redux/draftThunks';
import {retryRead} from '../../src/redux/readQueue';
import {updateSettings} from '../../src/redux/settingsSlice';
import {installFakeTimeouts, startDraftHarness} from './draftHarness';

installFakeTimeouts();

let server;
afterEach(() => server.close());

async function captureWithServer({replies, isOnline = true}) {
  server = await startStubReadingServer(replies);
  const app = await startDraftHarness();
  await app.dispatch(
    updateSettings({
      readingServer: {isEnabled: true, url: server.url, model: 'vision'},
    }),
  );
  app.services.deviceMonitor.setOnline(isOnline);
  return {app, draftId: await app.capturePages()};
}

test('an offline page waits, and is read on reconnection', async () => {
  const {app, draftId} = await captureWithServer({isOnline: false});
  expect(app.getDraft(draftId).pages).toMatchObject([{readStatus: 'queued'}]);

  app.services.deviceMonitor.setOnline(true);

  expect(await app.waitForPage(draftId, {readStatus: 'read'})).toMatchObject({
    reader: 'server',
  });
});

test('a queued page can be read on the device instead', async () => {
  const {app, draftId} = await captureWithServer({isOnline: false});

  app.dispatch(retryRead(app.getPageKey(draftId), 'device'));

  await app.waitForPage(draftId, {readStatus: 'read'});
  expect(server.requests).toEqual([]);
});

test('the delay before a retry doubles', async () => {
  const {app, draftId} = await captureWithServer({
    replies: [{status: 500}, {status: 429}, SUCCESS_REPLY],
  });
  await app.waitForPage(draftId, {failure: 'serverError'});
  await jest.advanceTimersByTimeAsync(5000);
  await app.waitForPage(draftId, {failure: 'rateLimited'});

  await jest.advanceTimersByTimeAsync(9999);
  expect(app.getDraft(draftId).pages).toMatchObject([{readStatus: 'queued'}]);
  await jest.advanceTimersByTimeAsync(1);

  await app.waitForPage(draftId, {readStatus: 'read'});
  expect(server.requests).toHaveLength(3);
});

test('a rejected key leaves the page queued without timed retries', async () => {
  const {app, draftId} = await captureWithServer({replies: [{status: 401}]});
  await app.waitForPage(draftId, {failure: 'unauthorized'});

  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(app.getDraft(draftId).pages).toMatchObject([
    {readStatus: 'queued', failureCount: 1},
  ]);
});

describe('a result that arrives after the user has typed', () => {
  let app;
  let draftId;
  const getLabels = () =>
    app.getDraft(draftId).table.rows.map(row => row.label);

  beforeEach(async () => {
    ({app, draftId} = await captureWithServer({isOnline: false}));
    app.dispatch(editDraft(draftId, addPastedText('A 6.1N 2.1W')));
    app.services.deviceMonitor.setOnline(true);
    await app.waitForPage(draftId, {readStatus: 'read'});
  });

  test('leaves the typed rows unchanged', () => {
    expect(getLabels()).toEqual(['A']);
  });

  test.each([
    ['dismiss', ['A']],
    ['append', ['A', 'P1', 'P2', 'P3']],
    ['replace', ['P1', 'P2', 'P3']],
  ])('is resolved by "%s"', (resolution, expectedLabels) => {
    app.dispatch(editDraft(draftId, resolveLateTranscripts(resolution)));

    expect(getLabels()).toEqual(expectedLabels);
  });
});
