import {createTileImage} from '../../dev/tiles/tileServer';
import {isWholeImage} from '../../src/tiles/storage/wholeImage';

describe.each([
  ['jpeg', {}],
  ['jpeg', {progressive: true}],
  ['png', {}],
  ['webp', {}],
])('%s %j', (format, options) => {
  const encodeImage = () =>
    createTileImage().resize(32).toFormat(format, options).toBuffer();

  test('is accepted when whole', async () => {
    expect(isWholeImage(await encodeImage())).toBe(true);
  });

  test('is accepted with a trailing line break', async () => {
    const bytes = Buffer.concat([await encodeImage(), Buffer.from('\r\n')]);
    expect(isWholeImage(bytes)).toBe(true);
  });

  test('is rejected when truncated at any length', async () => {
    const bytes = await encodeImage();
    const acceptedLengths = [...bytes.keys()].filter(length =>
      isWholeImage(bytes.subarray(0, length)),
    );
    expect(acceptedLengths).toEqual([]);
  });
});

test('rejects a JPEG that is truncated just after its thumbnail', async () => {
  const thumbnail = await createTileImage().resize(8).jpeg().toBuffer();
  const header = Buffer.from([0xff, 0xd8, 0xff, 0xe1, 0, 0]);
  header.writeUInt16BE(thumbnail.length + 2, 4);
  expect(isWholeImage(Buffer.concat([header, thumbnail]))).toBe(false);
});

test.each(['<html>Sign in</html>', '{"error":"quota"}', 'RIFF\0\0\0\0WAVE'])(
  'rejects %j',
  text => expect(isWholeImage(Buffer.from(text))).toBe(false),
);
