import sharp from 'sharp';
import {PDF_PASSWORD_ERROR_CODE} from '../../src/capture/services';
import {openDocument} from '../../src/capture/sourceDocument';
import {storePages} from '../../src/capture/storePages';
import {createTestServices} from '../support/testStore';
import {SAMPLE_PAGE} from './draftHarness';

const PDF_HEADER = Buffer.from('%PDF-1.7');

function createFile(bytes, sizeBytes = bytes.length) {
  return {
    uri: 'file:///picked',
    sizeBytes,
    readHeader: async () => new Uint8Array(bytes),
  };
}

async function createPngHeader(width, height) {
  const png = await sharp({
    create: {width: 1, height: 1, channels: 3, background: 'white'},
  })
    .png()
    .toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  return png;
}

test.each([
  ['emptyFile', async () => createFile([])],
  ['fileTooLarge', async () => createFile(PDF_HEADER, 100_000_001)],
  ['damagedFile', async () => createFile(Buffer.from('<html>Sign in</html>'))],
  [
    'imageTooLarge',
    async () => createFile(await createPngHeader(30_000, 30_000)),
  ],
])('%s is refused without a decoder', async (code, createInput) => {
  await expect(openDocument(await createInput(), {})).rejects.toMatchObject({
    code,
  });
});

test.each([
  [PDF_PASSWORD_ERROR_CODE, 'passwordProtected'],
  ['E_OTHER', 'damagedFile'],
])('the PDF error %s is reported as %s', async (nativeCode, code) => {
  const pdfRenderer = {
    getPageCount: jest.fn().mockRejectedValue({code: nativeCode}),
  };

  await expect(
    openDocument(createFile(PDF_HEADER), {pdfRenderer}),
  ).rejects.toMatchObject({code});
});

test('an image with a valid header and a broken body is reported as damaged', async () => {
  const imageEncoder = {
    encodeJpeg: jest.fn().mockRejectedValue(new Error('truncated')),
  };
  const source = await openDocument(
    createFile(await createPngHeader(100, 100)),
    {imageEncoder},
  );

  await expect(source.renderPage(0)).rejects.toMatchObject({
    code: 'damagedFile',
  });
});

test('storePages leaves no file behind when a later page fails', async () => {
  const {fileStore} = createTestServices();
  const renderPage = jest
    .fn()
    .mockResolvedValueOnce(SAMPLE_PAGE)
    .mockRejectedValue(new Error('page 2'));

  await expect(
    storePages({pageCount: 2, renderPage}, [0, 1], fileStore),
  ).rejects.toThrow('page 2');
  expect(await fileStore.listDirectory('photos')).toEqual([]);
});
