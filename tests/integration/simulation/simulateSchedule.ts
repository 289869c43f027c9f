import { deepStrictEqual } from 'node:assert';

import { signInWithGoogle, type Session } from '../../../src/services/api';
import { createNodePlatform } from '../../support/nodePlatform';
import { createTestProject, TestProject } from '../../support/server/TestProject';
import { findViolations } from './invariants';
import { Schedule } from './Schedule';

const NO_VIOLATIONS = { lostWork: [], duplicates: [], selfConflicts: [], divergences: [], errors: [] };

/** Returns the sessions of three members of one organization. All schedules share them. */
export async function signInCrew(): Promise<Session[]> {
  const project = await createTestProject({ hasBasemap: false });
  const members = [project.operator, project.lead, await project.addUser('Sara Operator')];
  const platform = createNodePlatform();
  const sessions = await Promise.all(members.map((member) => signInWithGoogle(platform, member.idToken)));
  await platform.dispose();
  return sessions;
}

/** Runs the schedule of `seed` in a project of its own. Throws, listing its steps, if it violates an invariant. */
export async function simulateSchedule(seed: number, crew: Session[]): Promise<void> {
  const project = new TestProject();
  await project.apply({ organization: crew[0].user.orgId, members: crew.map(({ user }) => user.email) });
  const schedule = new Schedule(project, seed);

  try {
    await schedule.prepare(crew);
    await schedule.runFaultySteps();
    await schedule.runFinalRounds();
    deepStrictEqual(await findViolations(schedule), NO_VIOLATIONS);
  } catch (error) {
    throw new Error(`seed ${seed}: ${error.message}\n\nSteps:\n${schedule.log.join('\n')}`, { cause: error });
  } finally {
    await schedule.dispose();
    // Otherwise the crew's project list would grow with every schedule.
    await project.apply({ members: [] });
  }
}
