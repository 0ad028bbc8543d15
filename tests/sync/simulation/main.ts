import { startBackendProcess } from '@standbook/dev/backend-process';
import { parseArgs } from 'node:util';
import { runSimulation } from './simulation';

function parsePositiveInteger(name: string, text: string): number {
  if (!/^[1-9]\d{0,8}$/.test(text)) {
    throw new Error(`--${name} must be a positive integer, not "${text}"`);
  }
  return Number(text);
}

async function runSeeds(): Promise<void> {
  const { values } = parseArgs({
    options: {
      seeds: { type: 'string', default: '20' },
      'first-seed': { type: 'string', default: '1' },
    },
  });
  const seedCount = parsePositiveInteger('seeds', values.seeds);
  const firstSeed = parsePositiveInteger('first-seed', values['first-seed']);

  const server = await startBackendProcess();
  const failedSeeds: number[] = [];
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
    try {
      const result = await runSimulation(server, seed);
      console.log(`Seed ${seed} passed: ${JSON.stringify(result)}`);
    } catch (error) {
      failedSeeds.push(seed);
      console.error(error);
    }
  }
  await server.close();

  console.log(
    `${seedCount - failedSeeds.length} of ${seedCount} seeds passed.`,
  );
  for (const seed of failedSeeds) {
    console.error(`Repeat with: --first-seed ${seed} --seeds 1`);
    process.exitCode = 1;
  }
}

runSeeds().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
