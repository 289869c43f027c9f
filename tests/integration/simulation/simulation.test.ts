import { createTestProject } from '../../support/server/TestProject';
import { ProcessKilledError } from '../support/AppProcess';
import { findViolations } from './invariants';
import { Schedule } from './Schedule';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SCHEDULE_COUNT = Number(process.env.SIMULATION_SCHEDULE_COUNT ?? 20);
const SEEDS = Array.from({ length: SCHEDULE_COUNT }, (_, index) => FIRST_SEED + index);

const unexpectedErrors = [];

beforeAll(() => {
  const collectError = (error) => error instanceof ProcessKilledError || unexpectedErrors.push(error);
  jest.spyOn(console, 'error').mockImplementation(collectError);
  jest.spyOn(console, 'warn').mockImplementation(collectError);
});

afterAll(() => expect(unexpectedErrors).toEqual([]));

test.concurrent.each(SEEDS)('three devices lose nothing, duplicate nothing and converge with seed %i', async (seed) => {
  const project = await createTestProject({ hasBasemap: false });
  const members = [project.operator, project.lead, await project.addUser('Sara Operator')];
  await project.apply({ members: members.map((member) => member.email) });
  const schedule = new Schedule(project, seed);

  try {
    await schedule.prepare(members);
    await schedule.runFaultySteps();
    await schedule.runFinalRounds();

    expect(await findViolations(schedule)).toEqual({
      lostWork: [],
      duplicates: [],
      selfConflicts: [],
      divergences: [],
    });
  } catch (error) {
    throw new Error(`${error.message}\n\nSteps:\n${schedule.log.join('\n')}`, { cause: error });
  } finally {
    await schedule.dispose();
  }
});
