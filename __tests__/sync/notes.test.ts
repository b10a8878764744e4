import {saveClaimNotes} from '../../src/redux/syncNotes';
import {startSyncedPair} from './support/syncedPair';
import {syncInOrder} from './support/testDevice';

jest.useFakeTimers();

/** Returns the device, and the claim as it was before `changes` arrived. */
async function receiveRemoteEdit(changes) {
  const {local, remote, claim} = await startSyncedPair();
  await remote.updateClaim(claim.id, changes);
  await syncInOrder(remote, local);
  return {local, baseClaim: claim};
}

test('notes that arrive while the user types are kept beside the typed ones', async () => {
  const {local, baseClaim} = await receiveRemoteEdit({notes: 'remote edit'});
  const savedClaim = await local.dispatch(saveClaimNotes(baseClaim, 'local'));
  await local.dispatch(saveClaimNotes(savedClaim, 'local edit'));
  expect(local.listNotes()).toEqual(['local edit', 'remote edit']);
});

test('a rename that arrives while the user types is not a conflict', async () => {
  const {local, baseClaim} = await receiveRemoteEdit({name: 'Renamed'});
  await local.dispatch(saveClaimNotes(baseClaim, 'local edit'));
  expect(local.getClaims()).toMatchObject([
    {name: 'Renamed', notes: 'local edit'},
  ]);
});
