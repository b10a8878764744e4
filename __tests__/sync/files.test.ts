import {randomUUID} from 'node:crypto';
import {buildRingPoints, buildTestClaim} from '../../dev/stubs/claimFactory';
import {createTableFromPoints} from '../../src/coordinates';
import {computeChecksum} from '../../src/exchange/envelope';
import {
  selectIndexedFiles,
  selectPendingClaims,
} from '../../src/redux/syncSlice';
import {decodeClaimFile, encodeClaimFile} from '../../src/sync/claimFile';
import {truncateText} from './support/memoryDirectory';
import {startSyncedPair} from './support/syncedPair';
import {syncInOrder} from './support/testDevice';

jest.useFakeTimers();

const VALID_TEXT = encodeClaimFile(buildTestClaim());
const NEWER_TEXT = '{"format":"cornerpost-claim","version":2}';

/** Applies `changes` to the claim in VALID_TEXT, with a matching checksum. */
function buildFileText(changes: object) {
  const file = JSON.parse(VALID_TEXT);
  const claim = {...file.claim, ...changes};
  return JSON.stringify({...file, claim, checksum: computeChecksum(claim)});
}

test('a file holds no device-local field or measurement', () => {
  const source = {...createTableFromPoints(buildRingPoints()), photos: []};
  const claim = buildTestClaim({source, sourcePhotoId: randomUUID()});
  expect(encodeClaimFile(claim)).not.toMatch(/source|photo|area|perimeter/i);
});

test('measurements and device-local fields in a file are ignored', async () => {
  const {directory, local} = await startSyncedPair();
  const source = {photos: [{localPath: '../tiles'}]};
  directory.writeFile(
    'a.json',
    buildFileText({name: 'New', areaM2: 1, source}),
  );
  await local.runSync();
  expect(local.getClaims().find(({name}) => name === 'New')).toMatchObject({
    areaM2: expect.closeTo(1_000_000, -3),
    source: undefined,
  });
});

test.each([
  ['a path as its id', buildFileText({id: '../settings'})],
  ['a path as a revision id', buildFileText({revisionIds: ['../settings']})],
  ['no revisions', buildFileText({revisionIds: []})],
  ['two corners', buildFileText({points: buildRingPoints({cornerCount: 2})})],
  ['a changed digit', VALID_TEXT.replace('"lat":5.', '"lat":6.')],
  ['no content', ''],
])('a file with %s is damaged', (_description, text) => {
  expect(decodeClaimFile(text)).toEqual({failure: 'damaged'});
});

test.each([
  ['damaged', {text: truncateText(VALID_TEXT)}],
  ['foreign', {text: '{"type":"FeatureCollection"}'}],
  ['newerFormat', {text: NEWER_TEXT}],
  ['unavailable', {text: VALID_TEXT, downloadState: 'none'}],
])('a %s file is reported and not overwritten', async (skipReason, content) => {
  const {directory, local, claim, fileName} = await startSyncedPair();
  directory.files.set(fileName, {...content, modifiedAtMs: 1});
  await local.updateClaim(claim.id, {notes: 'local edit'});
  await local.runSync();
  expect(directory.files.get(fileName).text).toBe(content.text);
  expect(local.selectState(selectIndexedFiles)).toContainEqual(
    expect.objectContaining({name: fileName, skipReason}),
  );
});

test('an edit stays queued behind a newer-format file', async () => {
  const {directory, local, claim, fileName} = await startSyncedPair();
  directory.writeFile(fileName, NEWER_TEXT);
  const edited = await local.updateClaim(claim.id, {notes: 'local edit'});
  await local.runSync();
  expect(local.selectState(selectPendingClaims)).toEqual([edited]);
});

test('an edit propagates although the file of its claim is damaged', async () => {
  const {directory, local, remote, claim, fileName} = await startSyncedPair();
  directory.writeFile(fileName, '');
  await local.updateClaim(claim.id, {notes: 'local edit'});
  await syncInOrder(local, remote);
  expect(remote.listNotes()).toEqual(['local edit']);
});

test('a device repairs its own failed write in place', async () => {
  const {directory, local, claim, fileName} = await startSyncedPair();
  const edited = await local.updateClaim(claim.id, {notes: 'local edit'});
  jest.spyOn(directory.store, 'put').mockImplementationOnce(async name => {
    directory.writeFile(name, '');
    throw new Error('Quota exceeded');
  });
  await syncInOrder(local, local);
  expect(directory.files.get(fileName).text).toBe(encodeClaimFile(edited));
});

test.each([
  ['is not downloaded', () => Promise.reject(new Error('Not downloaded'))],
  ['is partly downloaded', async text => truncateText(text)],
  ['was too new before an app update', async () => NEWER_TEXT],
  ['still has its old content', async text => text],
])('a file that %s is read again', async (_description, readFirstTime) => {
  const {directory, local, remote, claim} = await startSyncedPair();
  await remote.updateClaim(claim.id, {notes: 'remote edit'});
  await remote.runSync();
  jest
    .spyOn(directory.store, 'get')
    .mockImplementationOnce(() => readFirstTime(encodeClaimFile(claim)));
  await syncInOrder(local, local);
  expect(local.listNotes()).toEqual(['remote edit']);
});

test('a file with no modification time is read at every sync', async () => {
  const {directory, local, fileName} = await startSyncedPair();
  directory.files.get(fileName).modifiedAtMs = 0;
  const getSpy = jest.spyOn(directory.store, 'get');
  await syncInOrder(local, local);
  expect(getSpy).toHaveBeenCalledTimes(2);
});

test('unchanged files and photos are not read or written after a restart', async () => {
  const {directory, local} = await startSyncedPair({name: '金矿'});
  directory.writeFile('photo.jpg', 'pixels');
  await local.restartApp();
  const getSpy = jest.spyOn(directory.store, 'get');
  const putSpy = jest.spyOn(directory.store, 'put');
  await local.runSync();
  expect(local.selectState(selectIndexedFiles)).toHaveLength(2);
  expect(getSpy).not.toHaveBeenCalled();
  expect(putSpy).not.toHaveBeenCalled();
});

test('a lost local record is restored from its unchanged file', async () => {
  const {local, claim} = await startSyncedPair();
  await local.services.keyValueStore.removeMany([`claim:${claim.id}`]);
  await local.restartApp();
  await local.runSync();
  expect(local.getClaims()).toEqual([claim]);
});

test('a large download stays within the 999 keys of an Android transaction', async () => {
  const {directory, local} = await startSyncedPair();
  for (let index = 0; index < 1000; index++) {
    directory.writeFile(`${index}.json`, buildFileText({id: randomUUID()}));
  }
  const setManySpy = jest.spyOn(local.services.keyValueStore, 'setMany');
  await local.runSync();
  const keyCounts = setManySpy.mock.calls.map(
    ([entries]) => Object.keys(entries).length,
  );
  expect(local.getClaims()).toHaveLength(1001);
  expect(Math.max(...keyCounts)).toBeLessThanOrEqual(999);
});
