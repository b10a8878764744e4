import fc from 'fast-check';
import {v4 as createUuid, v5 as deriveUuid} from 'uuid';
import {selectPendingClaims} from '../../src/redux/syncSlice';
import {
  ACTIONS,
  DEVICE_COUNT,
  settleSimulation,
  startSimulation,
} from './support/simulation';
import {listSortedRecords} from './support/testDevice';

jest.useFakeTimers();
// Revision ids decide conflicts, so a reproducible run needs reproducible ids.
jest.mock('uuid', () => ({...jest.requireActual('uuid'), v4: jest.fn()}));

const RUN_COUNT = Number(process.env.SYNC_SIMULATION_RUNS ?? 40);

const stepArbitrary = fc.record({
  action: fc.oneof(
    fc.constantFrom('editClaim', 'runSync', 'transferAllFiles'),
    fc.constantFrom(...Object.keys(ACTIONS)),
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  choice: fc.nat(),
  clockMs: fc.integer({min: Date.UTC(2000, 0), max: Date.UTC(2060, 0)}),
});

async function runSimulation(seed: number) {
  let idCount = 0;
  jest
    .mocked(createUuid)
    .mockImplementation(() =>
      deriveUuid(`${seed}/${idCount++}`, deriveUuid.URL),
    );

  const simulation = await startSimulation();
  const steps = fc.sample(stepArbitrary, {seed, numRuns: 200, unbiased: true});
  for (const [stepIndex, step] of steps.entries()) {
    jest.setSystemTime(step.clockMs);
    await ACTIONS[step.action]({
      ...simulation,
      ...simulation.nodes[step.deviceIndex],
      choice: step.choice,
      notes: `edit ${stepIndex}`,
    });
  }
  await settleSimulation(simulation);
  return simulation;
}

test.each([...Array(RUN_COUNT).keys()])(
  'three devices converge on exactly the surviving edits (seed %i)',
  async seed => {
    const {nodes, expectedNotes} = await runSimulation(seed);
    for (const {device} of nodes) {
      expect(device.listNotes()).toEqual([...expectedNotes].sort());
      expect(listSortedRecords(device)).toEqual(
        listSortedRecords(nodes[0].device),
      );
      expect(device.selectState(selectPendingClaims)).toEqual([]);
    }
  },
);
