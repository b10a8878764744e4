// The fixture is a sync directory as release 1.0 wrote it. Never regenerate it.
import {cpSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {createDiskSyncStore} from '../../dev/sync/diskSyncStore.mts';
import {selectSyncConflicts} from '../../src/redux/syncSlice';
import {createTemporaryDirectory} from '../support/testStore';
import {listSortedRecords, startTestDevice} from './support/testDevice';

jest.useFakeTimers();

const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/v1/sync');

async function syncFromFixture() {
  const directory = createTemporaryDirectory();
  cpSync(FIXTURE_DIRECTORY, directory, {recursive: true});
  const device = await startTestDevice(createDiskSyncStore(directory));
  await device.runSync();
  return device;
}

test('every field of every format 1 file is imported', async () => {
  const expectedRecords = readdirSync(FIXTURE_DIRECTORY)
    .sort()
    .map(name => readFileSync(join(FIXTURE_DIRECTORY, name), 'utf8'))
    .map(text => JSON.parse(text).claim);
  const records = listSortedRecords(await syncFromFixture());
  expect(records).toHaveLength(4);
  expect(records).toMatchObject(expectedRecords);
});

test('a format 1 conflict copy is recognized', async () => {
  const device = await syncFromFixture();
  expect(device.selectState(selectSyncConflicts)).toMatchObject([
    {keptClaims: [{name: 'Witi Kreek 金矿'}, {name: 'Witi Kreek 金矿'}]},
  ]);
});
