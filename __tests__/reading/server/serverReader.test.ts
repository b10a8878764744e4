import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import sharp from 'sharp';
import {createNodeImageEncoder} from '../../../dev/node/imageEncoder';
import {
  buildCompletionReply,
  startStubReadingServer,
  STUB_API_KEY,
  STUB_LINES,
  SUCCESS_REPLY,
} from '../../../dev/stubs/stubReadingServer';
import {READ_TIMEOUT_MS, startReadTask} from '../../../src/reading/readTask';
import {createServerReader} from '../../../src/reading/server/serverReader';
import {testReadingServer} from '../../../src/reading/server/testServer';
import {installFakeTimeouts} from '../../capture/draftHarness';
import {
  createTemporaryDirectory,
  createTestServices,
} from '../../support/testStore';

installFakeTimeouts();

const ANSWER = JSON.stringify({lines: STUB_LINES});

let geotaggedPhoto;
beforeAll(async () => {
  const path = join(createTemporaryDirectory(), 'geotagged.jpg');
  await sharp({
    create: {width: 3000, height: 1500, channels: 3, background: 'white'},
  })
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '5/1 12/1 0/1'}})
    .toFile(path);
  geotaggedPhoto = {uri: pathToFileURL(path).href, width: 3000, height: 1500};
});

let server;
afterEach(() => server.close());

async function startRead(reply) {
  server = await startStubReadingServer([reply]);
  const reader = createServerReader(
    {url: server.url, model: 'vision', apiKey: STUB_API_KEY},
    createTestServices({
      imageEncoder: createNodeImageEncoder(createTemporaryDirectory()),
    }),
  );
  return startReadTask(signal => reader.read(geotaggedPhoto, {signal}));
}

test.each([
  ['plain JSON', SUCCESS_REPLY],
  [
    'fenced JSON',
    buildCompletionReply({content: `\`\`\`json\n${ANSWER}\n\`\`\``}),
  ],
  [
    'null optional fields',
    buildCompletionReply({content: ANSWER, refusal: null}, null),
  ],
])('an answer with %s becomes a transcript', async (_name, reply) => {
  const {lines} = await (await startRead(reply)).result;

  expect(lines.map(line => line.cells.map(cell => cell.text))).toEqual(
    STUB_LINES,
  );
});

test('the request follows the chat completions API', async () => {
  await (
    await startRead(SUCCESS_REPLY)
  ).result;

  expect(server.requests[0]).toMatchObject({
    path: '/v1/chat/completions',
    headers: {authorization: `Bearer ${STUB_API_KEY}`},
    body: {
      model: 'vision',
      temperature: 0,
      max_tokens: 8192,
      response_format: {
        type: 'json_schema',
        json_schema: {schema: {required: ['lines']}},
      },
    },
  });
});

test('the uploaded image is reduced and has no metadata', async () => {
  await (
    await startRead(SUCCESS_REPLY)
  ).result;

  const dataUrl = server.requests[0].body.messages[0].content[1].image_url.url;
  const {width, exif} = await sharp(
    Buffer.from(dataUrl.split(',')[1], 'base64'),
  ).metadata();
  expect({width, exif}).toEqual({width: 2048, exif: undefined});
});

test.each([
  ['status 401', 'unauthorized', {status: 401}],
  ['status 404', 'badRequest', {status: 404}],
  ['status 429', 'rateLimited', {status: 429}],
  ['status 500', 'serverError', {status: 500}],
  [
    'a cut-off answer',
    'truncated',
    buildCompletionReply({content: ANSWER}, 'length'),
  ],
  [
    'a refusal',
    'refused',
    buildCompletionReply({content: null, refusal: 'No'}),
  ],
  ['prose', 'malformed', buildCompletionReply({content: 'This is a table.'})],
  ['no content', 'malformed', buildCompletionReply({})],
  ['a login page', 'malformed', {status: 200, body: '<html>Sign in</html>'}],
])('%s is reported as %s', async (_name, code, reply) => {
  await expect((await startRead(reply)).result).rejects.toMatchObject({code});
});

test('a closed port is reported as unreachable', async () => {
  const {result} = await startRead(SUCCESS_REPLY);
  await server.close();

  await expect(result).rejects.toMatchObject({code: 'unreachable'});
});

test.each([
  ['timeout', () => jest.advanceTimersByTime(READ_TIMEOUT_MS)],
  ['cancelled', task => task.cancel()],
])(
  'a hanging request that ends as "%s" closes its connection',
  async (code, stopTask) => {
    const task = await startRead('hang');
    await server.waitForNextRequest();

    stopTask(task);

    await expect(task.result).rejects.toMatchObject({code});
    await server.requests[0].closed;
  },
);

test('the server test fails a model that ignores the image', async () => {
  server = await startStubReadingServer();

  expect(
    await testReadingServer({url: server.url, model: 'text-only', apiKey: ''}),
  ).toBe('misread');
});
