import {createMemoryDirectory} from './memoryDirectory';
import {startTestDevice, syncInOrder} from './testDevice';

/** Starts two devices that have both synced one claim, which `local` created. */
export async function startSyncedPair(claimChanges = {}) {
  const directory = createMemoryDirectory();
  const local = await startTestDevice(directory.store);
  const remote = await startTestDevice(directory.store);
  const claim = await local.createClaim({notes: 'original', ...claimChanges});
  await syncInOrder(local, remote);
  return {directory, local, remote, claim, fileName: `${claim.id}.json`};
}
