// A seed fixes the operations. Their timing against the emulators varies from run to run.
import fc from 'fast-check';
import {setTimeout} from 'node:timers/promises';
import {seedCircle} from '../../../dev/factories/circles.js';
import {seedUsers} from '../../../dev/factories/users.js';
import {HOUR_MS} from '../../../functions/shared/dates.js';
import {startSyncedDevice} from '../../helpers/syncedDevice.js';
import {waitUntil} from '../../helpers/waitUntil.js';
import {
  expectConvergence,
  listLeakedPaths,
  listPathsWithLostEdits,
  listRestoredPaths,
  readServerDocuments,
} from './invariants.js';
import {WEIGHTED_OPERATIONS} from './operations.js';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 3);
const OPERATION_COUNT = 250;
const OPERATION_INTERVAL_MS = 15;
const STALL_TIMEOUT_MS = 15_000;
const CONVERGENCE_OPTIONS = {timeoutMs: 60_000};

// A long run exists to find rare faults, which a retry would hide.
if (process.env.SIMULATION_SEED_COUNT) {
  jest.retryTimes(0);
}

async function startSimulation() {
  const [owner, member] = await seedUsers('Maya', 'Jonas');
  const circle = await seedCircle({owner, members: [member]});
  const devices = await Promise.all([
    startSyncedDevice(owner),
    startSyncedDevice(owner, {clockOffsetMs: -HOUR_MS}),
    startSyncedDevice(member, {clockOffsetMs: 3 * HOUR_MS}),
  ]);
  return {owner, member, circle, devices, isMemberActive: true, edits: [], deletedPaths: new Set()};
}

async function runOperations(simulation, seed) {
  const operations = WEIGHTED_OPERATIONS.flatMap(({weight, run}) => Array(weight).fill(run));
  const randomTuples = fc.sample(fc.tuple(fc.nat(), fc.nat(), fc.nat()), {
    seed,
    numRuns: OPERATION_COUNT,
    unbiased: true,
  });
  for (const [index, [operationNumber, deviceNumber, choiceNumber]] of randomTuples.entries()) {
    await operations[operationNumber % operations.length]({
      simulation,
      device: simulation.devices[deviceNumber % simulation.devices.length],
      choose: items => items[choiceNumber % items.length],
      marker: `[${index}]`,
    });
    await setTimeout(OPERATION_INTERVAL_MS);
  }
}

/** The emulator can stall a listen stream (docs/testing.md). One return to the foreground, which restarts it, is allowed. */
async function waitForConvergence(simulation, documents, device) {
  const assertConvergence = () => expectConvergence(simulation, documents, device);
  try {
    await waitUntil(assertConvergence, {timeoutMs: STALL_TIMEOUT_MS});
  } catch {
    console.warn(`no convergence within ${STALL_TIMEOUT_MS} ms: restarting the listen stream`);
    await device.session.setConnected(true);
    await waitUntil(assertConvergence, CONVERGENCE_OPTIONS);
  }
}

test.each(Array.from({length: SEED_COUNT}, (_, index) => index + 1))(
  'loses and leaks nothing under the random operations of seed %i',
  async seed => {
    const simulation = await startSimulation();
    const {devices} = simulation;

    await runOperations(simulation, seed);
    await Promise.all(devices.map(device => device.setOnline(true)));
    await waitUntil(
      () => expect(devices.map(device => device.getUnsentCount())).toEqual([0, 0, 0]),
      CONVERGENCE_OPTIONS,
    );

    const documents = await readServerDocuments(simulation);
    for (const device of devices) {
      await waitForConvergence(simulation, documents, device);
      expect(await listLeakedPaths(simulation, documents, device)).toEqual([]);
    }
    expect(listRestoredPaths(simulation, documents)).toEqual([]);
    // The server refuses a removed member's edit to what the circle reads, and their device must say so.
    const refusedPaths = devices.at(-1).notices.flatMap(notice => notice.paths);
    const unreportedLosses = listPathsWithLostEdits(simulation, documents)
      .filter(path => !refusedPaths.includes(path))
      .map(path =>
        JSON.stringify([...documents, ...simulation.edits].filter(item => item.path === path)),
      );
    expect(unreportedLosses).toEqual([]);
  },
);
