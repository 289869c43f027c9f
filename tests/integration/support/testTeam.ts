import { createTestProject, type TestProject, type TestUser } from '../../support/server/TestProject';
import { TestDevice } from './TestDevice';

const devices: TestDevice[] = [];

afterEach(() => Promise.all(devices.splice(0).map((device) => device.dispose())));

/** Returns a device on which `user` is signed in. It is disposed of after the test. */
export async function signInDevice(project: TestProject, user: TestUser): Promise<TestDevice> {
  const device = new TestDevice(project);
  devices.push(device);
  await device.signIn(user);
  return device;
}

/** Returns a device on which `user` has downloaded the project. */
async function prepareDevice(project: TestProject, user: TestUser): Promise<TestDevice> {
  const device = await signInDevice(project, user);
  await device.download();
  device.network.reset();
  return device;
}

/** Returns a project with the hydrants H1 and H2, and the device of its operator, who has downloaded it. */
export async function prepareProject({ hasBasemap = false } = {}) {
  const project = await createTestProject({ hasBasemap });
  const firstId = await project.addPoint('H1', [11.1, 46.05]);
  const secondId = await project.addPoint('H2', [11.101, 46.051]);
  return { project, firstId, secondId, device: await prepareDevice(project, project.operator) };
}

/** Returns what `prepareProject` does, and the device of a second member, the lead. */
export async function prepareTeam() {
  const team = await prepareProject();
  return { ...team, colleague: await prepareDevice(team.project, team.project.lead) };
}
