import type { BackendProcess } from '@standbook/dev/backend-process';
import { createRandom, type Random } from '@standbook/dev/demo/random';
import { registerTestCompany } from '../support/test-company';
import { TestDevice } from '../support/test-device';
import { runRandomAction } from './actions';
import { assertConverged, assertNoEditLost } from './invariants';
import type { Participant } from './participant';
import { createUnreliableNetwork } from './unreliable-network';

const ROUND_COUNT = 40;
const MAX_CLOCK_SKEW_MS = 6 * 60 * 60 * 1000;
const MEMBER_ROLES = ['forester', 'forester', 'fieldWorker', 'contractor'];

export interface SimulationResult {
  savedCount: number;
  rejectedCount: number;
  conflictCount: number;
}

function deriveRandom(random: Random): Random {
  return createRandom(random.getInteger(1, 1_000_000_000));
}

/** The first participant is the company's administrator. */
async function createParticipants(
  server: BackendProcess,
  random: Random,
): Promise<Participant[]> {
  const company = await registerTestCompany(server);
  const secondRegion = await company.addRegion('South range');
  await company.addObjects([
    { type: 'stand', name: 'Stand' },
    { type: 'parcel', name: 'Parcel' },
    { type: 'calamity', name: 'Calamity' },
  ]);
  const accounts = [company.administrator];
  for (const [index, role] of MEMBER_ROLES.entries()) {
    accounts.push(await company.addMember(role, { name: `Member ${index}` }));
  }
  return accounts.map((account) => ({
    device: new TestDevice(account),
    random: deriveRandom(random),
    network: createUnreliableNetwork(deriveRandom(random)),
    regionIds: [company.regionId, secondRegion.regionId],
    savedRevisions: [],
  }));
}

async function startFaults(participants: Participant[]): Promise<void> {
  for (const { device, network, random } of participants) {
    await device.downloadEverything();
    // The clock changes after the first sync, so early edits carry its skew.
    device.clockSkewMs = random.getInteger(
      -MAX_CLOCK_SKEW_MS,
      MAX_CLOCK_SKEW_MS,
    );
    device.transport.injectFault('/', network.fault);
  }
}

/** In about half of the runs, the server loses the rounds since its backup. */
async function runRounds(
  server: BackendProcess,
  participants: Participant[],
  { companyId, random }: { companyId: string; random: Random },
): Promise<void> {
  const backupRound = random.getInteger(0, ROUND_COUNT / 2);
  const restoreRound = backupRound + random.getInteger(1, ROUND_COUNT * 1.5);
  for (let round = 0; round < ROUND_COUNT; round += 1) {
    if (round === backupRound) {
      await server.backUpCompany(companyId);
    }
    await Promise.all(participants.map(runRandomAction));
    if (round === restoreRound) {
      await server.restoreBackup();
    }
  }
}

function countRejectedItems(participants: Participant[]): number {
  return participants.reduce(
    (sum, { device }) => sum + device.client.getStatus().rejectedCount,
    0,
  );
}

async function syncInTurn(participants: Participant[]): Promise<void> {
  for (const { device } of participants) {
    await device.sync();
  }
}

/** The first pass empties every queue. Later ones deliver results and retry replays. */
async function settleDevices(participants: Participant[]): Promise<void> {
  for (const { device, network } of participants) {
    device.transport.clearFaults();
    await network.deliverLateRequests();
  }
  await syncInTurn(participants);
  let previousRejectedCount: number;
  do {
    previousRejectedCount = countRejectedItems(participants);
    await syncInTurn(participants);
  } while (countRejectedItems(participants) !== previousRejectedCount);
}

async function auditParticipants(
  participants: Participant[],
  auditor: TestDevice,
): Promise<SimulationResult> {
  const result = { savedCount: 0, rejectedCount: 0, conflictCount: 0 };
  for (const participant of participants) {
    await assertConverged(participant);
    result.rejectedCount += await assertNoEditLost(participant, auditor);
    result.savedCount += participant.savedRevisions.length;
    result.conflictCount += participant.device.client.getStatus().conflictCount;
  }
  return result;
}

/**
 * Runs five devices of a new company, and throws if an invariant breaks. `seed`
 * fixes the random choices; how concurrent requests interleave still varies.
 */
export async function runSimulation(
  server: BackendProcess,
  seed: number,
): Promise<SimulationResult> {
  const random = createRandom(seed);
  const participants = await createParticipants(server, random);
  const devices = participants.map(({ device }) => device);
  const auditor = devices[0] as TestDevice;
  const { companyId } = auditor.account;
  await Promise.all(devices.map((device) => device.open()));
  try {
    await startFaults(participants);
    await runRounds(server, participants, { companyId, random });
    await settleDevices(participants);
    return await auditParticipants(participants, auditor);
  } catch (cause) {
    throw new Error(`Seed ${seed} failed: ${String(cause)}`, { cause });
  } finally {
    await Promise.all(devices.map((device) => device.close()));
  }
}
