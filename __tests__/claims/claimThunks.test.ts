import {buildRingPoints} from '../../dev/stubs/claimFactory';
import {selectClaimRecords, selectClaims} from '../../src/redux/claimsSlice';
import {
  createClaim,
  deleteClaim,
  updateClaim,
} from '../../src/redux/claimThunks';
import {createTestServices, startTestStore} from '../support/testStore';

const INPUT = {name: 'Witi Kreek', kind: 'polygon', points: buildRingPoints()};

let services;
let store;
beforeEach(async () => {
  services = createTestServices();
  store = await startTestStore(services);
});

test('a claim survives a restart', async () => {
  const claim = await store.dispatch(createClaim(INPUT));

  expect(selectClaims((await startTestStore(services)).getState())).toEqual([
    claim,
  ]);
});

test('a 1 km square measures 100 ha and 4 km', async () => {
  expect(await store.dispatch(createClaim(INPUT))).toMatchObject({
    areaM2: expect.closeTo(1_000_000, -3),
    perimeterM: expect.closeTo(4000, 0),
    cornerCount: 4,
  });
});

test('markers have no area or perimeter', async () => {
  expect(
    await store.dispatch(createClaim({...INPUT, kind: 'markers'})),
  ).toMatchObject({areaM2: 0, perimeterM: 0});
});

test.each([
  ['a blank name', {name: ' '}],
  ['a name of 81 characters', {name: 'a'.repeat(81)}],
  ['a polygon of two points', {points: INPUT.points.slice(0, 2)}],
])('%s is rejected', async (_name, changes) => {
  await expect(
    store.dispatch(createClaim({...INPUT, ...changes})),
  ).rejects.toThrow();
});

test('a failed write leaves the state unchanged', async () => {
  jest
    .spyOn(services.keyValueStore, 'setMany')
    .mockRejectedValue(new Error('ENOSPC'));

  await expect(store.dispatch(createClaim(INPUT))).rejects.toThrow('ENOSPC');
  expect(selectClaims(store.getState())).toEqual([]);
});

test('concurrent updates are both kept', async () => {
  const {id} = await store.dispatch(createClaim(INPUT));

  await Promise.all([
    store.dispatch(updateClaim(id, {name: 'Renamed'})),
    store.dispatch(updateClaim(id, {notes: 'Noted'})),
  ]);

  expect(selectClaims(store.getState())).toMatchObject([
    {name: 'Renamed', notes: 'Noted'},
  ]);
});

test('deletion leaves a tombstone without coordinates', async () => {
  const {id} = await store.dispatch(createClaim(INPUT));

  await store.dispatch(deleteClaim(id));

  expect(selectClaimRecords(store.getState())).toMatchObject([
    {id, deleted: true, points: []},
  ]);
});
