import {randomUUID} from 'node:crypto';
import {buildRingPoints} from '../../dev/stubs/claimFactory';
import {createTableFromPoints} from '../../src/coordinates';
import {selectSyncConflicts} from '../../src/redux/syncSlice';
import {dismissConflict} from '../../src/redux/syncThunks';
import {encodeClaimFile} from '../../src/sync/claimFile';
import {startSyncedPair} from './support/syncedPair';
import {startTestDevice, syncInOrder} from './support/testDevice';

jest.useFakeTimers();

const LOWEST_ID = '00000000-0000-4000-8000-000000000000';
const HIGHEST_ID = 'ffffffff-ffff-4fff-bfff-ffffffffffff';
const DEVICE_LOCAL_FIELDS = {
  sourcePhotoId: randomUUID(),
  source: {...createTableFromPoints(buildRingPoints()), photos: []},
};

async function startConflictedPair() {
  const pair = await startSyncedPair();
  const {local, remote, claim} = pair;
  await local.updateClaim(claim.id, {notes: 'local edit'});
  await remote.updateClaim(claim.id, {notes: 'remote edit'});
  await syncInOrder(remote, local, remote);
  return pair;
}

test('a claim reaches another device unchanged', async () => {
  const {remote, claim} = await startSyncedPair();
  expect(remote.getClaims()).toEqual([claim]);
});

test('an edit wins although its device clock is years behind', async () => {
  const {local, remote, claim} = await startSyncedPair();
  jest.setSystemTime(Date.UTC(2001, 0));
  await remote.updateClaim(claim.id, {notes: 'remote edit'});
  await syncInOrder(remote, local);
  expect(local.listNotes()).toEqual(['remote edit']);
});

test('a restored older file does not replace a newer edit', async () => {
  const {directory, local, remote, claim, fileName} = await startSyncedPair();
  await local.updateClaim(claim.id, {notes: 'local edit'});
  await local.runSync();
  directory.writeFile(fileName, encodeClaimFile(claim));
  await syncInOrder(local, remote);
  expect(remote.listNotes()).toEqual(['local edit']);
});

test('a deletion propagates', async () => {
  const {local, remote, claim} = await startSyncedPair();
  await remote.deleteClaim(claim.id);
  await syncInOrder(remote, local);
  expect(local.getClaims()).toEqual([]);
});

test('a restored older file does not undo a deletion', async () => {
  const {directory, local, claim, fileName} = await startSyncedPair();
  await local.deleteClaim(claim.id);
  await local.runSync();
  directory.writeFile(fileName, encodeClaimFile(claim));
  await local.runSync();
  expect(local.getClaims()).toEqual([]);
});

test('a missing file is written again and deletes nothing', async () => {
  const {directory, local, claim, fileName} = await startSyncedPair();
  directory.files.clear();
  await local.runSync();
  expect(local.getClaims()).toEqual([claim]);
  expect([...directory.files.keys()]).toEqual([fileName]);
});

test('concurrent edits are both kept on both devices', async () => {
  const {local, remote} = await startConflictedPair();
  expect(local.listNotes()).toEqual(['local edit', 'remote edit']);
  expect(remote.listNotes()).toEqual(['local edit', 'remote edit']);
});

test('an edit made while a remote version downloads is kept', async () => {
  const {directory, local, remote, claim} = await startSyncedPair();
  await remote.updateClaim(claim.id, {notes: 'remote edit'});
  await remote.runSync();
  jest.spyOn(directory.store, 'get').mockImplementationOnce(async name => {
    await local.updateClaim(claim.id, {notes: 'local edit'});
    return directory.files.get(name).text;
  });
  await local.runSync();
  expect(local.listNotes()).toEqual(['local edit', 'remote edit']);
});

test('every device reports a conflict, including one that joins later', async () => {
  const {directory, local, remote} = await startConflictedPair();
  const newDevice = await startTestDevice(directory.store);
  await newDevice.runSync();
  for (const device of [local, remote, newDevice]) {
    const [conflict] = device.selectState(selectSyncConflicts);
    expect(conflict.keptClaims).toHaveLength(2);
  }
});

test('a dismissed conflict stays dismissed after a restart', async () => {
  const {local} = await startConflictedPair();
  const [conflict] = local.selectState(selectSyncConflicts);
  await local.dispatch(dismissConflict(conflict));
  await local.restartApp();
  expect(local.selectState(selectSyncConflicts)).toEqual([]);
});

test('concurrent deletions are not a conflict', async () => {
  const {local, remote, claim} = await startSyncedPair();
  await local.deleteClaim(claim.id);
  await remote.deleteClaim(claim.id);
  await syncInOrder(remote, local);
  expect(local.selectState(selectSyncConflicts)).toEqual([]);
});

test.each([LOWEST_ID, HIGHEST_ID])(
  'an edited claim survives, with its source, a concurrent deletion with revision %s',
  async revisionId => {
    const {directory, local, claim, fileName} =
      await startSyncedPair(DEVICE_LOCAL_FIELDS);
    await local.updateClaim(claim.id, {notes: 'local edit'});
    const revisionIds = [...claim.revisionIds, revisionId];
    directory.writeFile(
      fileName,
      encodeClaimFile({...claim, deleted: true, revisionIds}),
    );
    await local.runSync();
    expect(local.selectState(selectSyncConflicts)).toMatchObject([
      {keptClaims: [{notes: 'local edit', ...DEVICE_LOCAL_FIELDS}]},
    ]);
  },
);

test('a remote edit keeps the device-local fields', async () => {
  const {local, remote, claim} = await startSyncedPair(DEVICE_LOCAL_FIELDS);
  await remote.updateClaim(claim.id, {name: 'Renamed'});
  await syncInOrder(remote, local);
  expect(local.getClaims()).toMatchObject([
    {name: 'Renamed', ...DEVICE_LOCAL_FIELDS},
  ]);
});

test('a file whose history starts at its own id is kept beside the claim', async () => {
  const {directory, local, claim} = await startSyncedPair({id: LOWEST_ID});
  const unrelated = {...claim, notes: 'unrelated', revisionIds: [LOWEST_ID]};
  directory.writeFile('other.json', encodeClaimFile(unrelated));
  await local.runSync();
  expect(local.listNotes()).toEqual(['original', 'unrelated']);
});
