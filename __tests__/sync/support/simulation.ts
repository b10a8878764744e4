import {truncateText} from './memoryDirectory';
import {CONFLICT_POLICIES, createSimulatedDrive} from './simulatedDrive';
import {startTestDevice} from './testDevice';

export const DEVICE_COUNT = 3;
const SETTLING_ROUND_COUNT = 5;

function pickItem<Item>(items: readonly Item[], choice: number): Item {
  return items[choice % items.length];
}

/**
 * `expectedNotes` is the oracle, and knows nothing of revisions. Each edit gives
 * a claim unique notes. A version must survive, once, until a user who sees it
 * edits or deletes it.
 */
export async function startSimulation() {
  const drive = createSimulatedDrive();
  const nodes = await Promise.all(
    Array.from({length: DEVICE_COUNT}, async () => {
      const replica = drive.createReplica();
      return {replica, device: await startTestDevice(replica.store)};
    }),
  );
  return {drive, nodes, expectedNotes: new Set<string>()};
}

async function editClaim({device, expectedNotes, choice, notes}) {
  const claim = pickItem(device.getClaims(), choice);
  if (claim) {
    expectedNotes.delete(claim.notes);
    expectedNotes.add(notes);
    await device.updateClaim(claim.id, {notes});
  }
}

/** Syncs once with one method of the device's store replaced. */
async function syncWithOverride({device, replica}, method, implementation) {
  const spy = jest
    .spyOn(replica.store, method)
    .mockImplementationOnce(implementation);
  await device.runSync();
  spy.mockRestore();
}

function transferAllFiles({replica, choice}) {
  const policy = pickItem(CONFLICT_POLICIES, choice);
  replica.listAllNames().forEach(name => replica.uploadFile(name, policy));
  replica.listAllNames().forEach(name => replica.downloadFile(name));
}

export const ACTIONS = {
  editClaim,
  transferAllFiles,
  runSync: ({device}) => device.runSync(),
  restartApp: ({device}) => device.restartApp(),
  async createClaim({device, expectedNotes, notes}) {
    expectedNotes.add(notes);
    await device.createClaim({notes});
  },
  async deleteClaim({device, expectedNotes, choice}) {
    const claim = pickItem(device.getClaims(), choice);
    if (claim) {
      expectedNotes.delete(claim.notes);
      await device.deleteClaim(claim.id);
    }
  },
  syncDuringOutage: step =>
    syncWithOverride(step, pickItem(['list', 'get', 'put'], step.choice), () =>
      Promise.reject(new Error('Simulated outage')),
    ),
  interruptWrite: step =>
    syncWithOverride(step, 'put', async (name, text) => {
      step.replica.writeFile(name, truncateText(text));
      throw new Error('Simulated interruption');
    }),
  editDuringWrite: step =>
    syncWithOverride(step, 'put', async (name, text) => {
      await editClaim(step);
      return step.replica.writeFile(name, text);
    }),
  uploadOneFile({replica, choice}) {
    replica.uploadFile(pickItem(replica.listAllNames(), choice), 'copyUpload');
  },
  downloadOneFile({replica, choice}) {
    replica.downloadFile(
      pickItem(replica.listAllNames(), choice),
      pickItem(['none', 'partial', undefined], choice),
    );
  },
  removeServerFile({drive, choice}) {
    drive.serverFiles.delete(pickItem([...drive.serverFiles.keys()], choice));
  },
};

/** Ends all faults. The devices still sync concurrently, so their uploads conflict. */
export async function settleSimulation({nodes}) {
  for (let roundIndex = 0; roundIndex < SETTLING_ROUND_COUNT; roundIndex++) {
    // The second pass delivers the last replica's uploads to the first.
    for (const {replica} of [...nodes, ...nodes]) {
      transferAllFiles({replica, choice: roundIndex});
    }
    await Promise.all(nodes.map(({device}) => device.runSync()));
  }
}
