/** `npm run simulate -- [--count N] [--first-seed N]` runs N schedules against a server of its own. */
import { parseArgs } from 'node:util';

import pLimit from 'p-limit';

import startTestServer from '../../support/server/startTestServer';
import stopTestServer from '../../support/server/stopTestServer';
import { signInCrew, simulateSchedule } from './simulateSchedule';

const CONCURRENT_SCHEDULE_COUNT = 4;
const SCHEDULES_PER_PROGRESS_LINE = 100;

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { count: { type: 'string', default: '1000' }, 'first-seed': { type: 'string', default: '1' } },
  });
  const seeds = Array.from({ length: Number(values.count) }, (_, index) => Number(values['first-seed']) + index);
  const failedSeeds: number[] = [];
  let completedCount = 0;

  await startTestServer();
  const crew = await signInCrew();
  // A killed app logs the failure of whatever it was doing. The schedule itself reports any other error.
  console.error = console.warn = () => undefined;

  async function runSeed(seed: number): Promise<void> {
    await simulateSchedule(seed, crew).catch((error) => {
      failedSeeds.push(seed);
      console.log(error.message);
    });
    completedCount += 1;
    if (completedCount % SCHEDULES_PER_PROGRESS_LINE === 0) console.log(`${completedCount} of ${seeds.length}`);
  }

  const runLimited = pLimit(CONCURRENT_SCHEDULE_COUNT);
  await Promise.all(seeds.map((seed) => runLimited(runSeed, seed)));
  await stopTestServer();

  console.log(`${seeds.length - failedSeeds.length} of ${seeds.length} schedules passed`);
  if (failedSeeds.length > 0) console.log(`Failed seeds: ${failedSeeds.join(', ')}`);
  process.exitCode = failedSeeds.length > 0 ? 1 : 0;
}

void main();
