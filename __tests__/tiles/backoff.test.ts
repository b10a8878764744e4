import {createTileFetcher} from '../../src/tiles/download/tileFetcher';

const TILE = {z: 0, x: 0, y: 0};

beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(() => jest.useRealTimers());

/** The source answers with `responses` in turn, and then with 404. */
function createFetcher(responses, signal = new AbortController().signal) {
  const requestTimesMs = [];
  async function download() {
    requestTimesMs.push(Date.now());
    return responses.shift() ?? {status: 404, headers: {}};
  }
  const context = {services: {tileSource: {download}}, urlTemplate: '', signal};
  return {fetchTile: createTileFetcher(context), requestTimesMs};
}

function buildRateLimit(headers = {}) {
  return {status: 429, headers};
}

test('the delay doubles after each 429', async () => {
  const {fetchTile, requestTimesMs} = createFetcher(
    Array(4).fill(buildRateLimit()),
  );
  await Promise.all([fetchTile(TILE), jest.runAllTimersAsync()]);
  expect(requestTimesMs).toEqual([0, 1000, 3000, 7000, 15_000]);
});

test.each([
  [{'Retry-After': '7'}, 7000],
  [{'retry-after': 'Thu, 01 Jan 1970 00:00:20 GMT'}, 20_000],
  [{'Retry-After': '86400'}, 60_000],
  [{'Retry-After': 'soon'}, 1000],
])('%j delays the next request by %d ms', async (headers, expectedMs) => {
  const {fetchTile, requestTimesMs} = createFetcher([buildRateLimit(headers)]);
  await Promise.all([fetchTile(TILE), jest.runAllTimersAsync()]);
  expect(requestTimesMs).toEqual([0, expectedMs]);
});

test('a 429 delays the requests for other tiles too', async () => {
  const {fetchTile, requestTimesMs} = createFetcher([buildRateLimit()]);
  void fetchTile(TILE);
  await jest.advanceTimersByTimeAsync(100);
  await Promise.all([fetchTile({...TILE, z: 1}), jest.runAllTimersAsync()]);
  expect(requestTimesMs).toEqual([0, 1000, 1000]);
});

test('an abort ends the delay at once', async () => {
  const controller = new AbortController();
  const result = createFetcher([buildRateLimit()], controller.signal).fetchTile(
    TILE,
  );
  await jest.advanceTimersByTimeAsync(100);
  controller.abort();
  await expect(result).rejects.toThrow('aborted');
});
