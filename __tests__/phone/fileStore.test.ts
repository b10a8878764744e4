import {
  copyFile,
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {phoneFileStore} from '../../app/services/fileStore';
import {deleteTemporaryFiles} from '../../app/services/temporaryFiles';

beforeEach(() => jest.clearAllMocks());

test('getUri resolves a relative path in permanent storage', async () => {
  expect(await phoneFileStore.getUri('photos/a.jpg')).toBe(
    'file:///app/documents/photos/a.jpg',
  );
});

test('importFile creates the parent directory and copies into it', async () => {
  await phoneFileStore.importFile('file:///app/tmp/b.jpg', 'photos/a.jpg');
  expect(mkdir).toHaveBeenCalledWith('/app/documents/photos');
  expect(copyFile).toHaveBeenCalledWith(
    'file:///app/tmp/b.jpg',
    '/app/documents/photos/a.jpg',
  );
});

test('moveFile deletes an existing target first', async () => {
  exists.mockResolvedValueOnce(true);
  await phoneFileStore.moveFile('tiles/tmp/a', 'tiles/1/0/0');
  expect(unlink).toHaveBeenCalledWith('/app/documents/tiles/1/0/0');
  expect(unlink.mock.invocationCallOrder[0]).toBeLessThan(
    moveFile.mock.invocationCallOrder[0],
  );
});

test('readBytes decodes base64', async () => {
  readFile.mockResolvedValueOnce('/9gA');
  expect([...(await phoneFileStore.readBytes('a'))]).toEqual([255, 216, 0]);
});

test('listDirectory does not read a missing directory', async () => {
  expect(await phoneFileStore.listDirectory('tiles')).toEqual([]);
  expect(readDir).not.toHaveBeenCalled();
});

test('deletePath ignores a missing path', async () => {
  await phoneFileStore.deletePath('tiles');
  expect(unlink).not.toHaveBeenCalled();
});

test('deleteTemporaryFiles deletes only documents from before the given time', async () => {
  const modifiedAtMsByName = {
    'old.jpg': 1,
    'old.pdf': 1,
    'new.jpg': 3,
    'model.onnx': 1,
  };
  readDir.mockResolvedValueOnce(
    Object.entries(modifiedAtMsByName).map(([name, timeMs]) => ({
      name,
      path: name,
      mtime: new Date(timeMs),
    })),
  );
  await deleteTemporaryFiles(new Date(2));
  expect(unlink.mock.calls).toEqual([['old.jpg'], ['old.pdf']]);
});
