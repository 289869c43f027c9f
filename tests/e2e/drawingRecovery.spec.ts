import { finishDrawing, getReadout, startDrawing, tapVertices } from '../support/browser/drawingFlows';
import { expect, test } from '../support/browser/e2eTest';
import { getProjectCard, signInAndOpenProject } from '../support/browser/projectFlows';
import { buildPosition } from '../support/geometryBuilders';

async function drawOffline(phone, project) {
  await signInAndOpenProject(phone, project.operator.email, project.name);
  await phone.goOffline();
  await startDrawing(phone, 'Pipes');
  await tapVertices(phone, buildPosition(-40, 20), buildPosition(40, 20));
}

async function reconnectWithExpiredToken(phone) {
  await phone.page.route('**/auth/refresh', (route) => route.fulfill({ status: 401 }), { times: 1 });
  await phone.goOnline();
  await expect(phone.getText(/Your session has ended/)).toBeVisible();
}

test('a drawing is back after a 401 signs the user out', async ({ phone, project }) => {
  await drawOffline(phone, project);
  await reconnectWithExpiredToken(phone);

  await phone.signIn(project.operator.email);

  await expect(getReadout(phone)).toContainText('2 vertices');
});

test('a drawing is back after a licence refusal and a restart', async ({ phone, project }) => {
  await drawOffline(phone, project);
  await project.setLicence(project.operator, '2020-01-01');
  await phone.goOnline();
  await expect(phone.getButton('Check again')).toBeVisible();
  await project.setLicence(project.operator, '2099-01-01');

  await phone.launch();

  await expect(getReadout(phone)).toContainText('2 vertices');
});

test('a recovered drawing does not come back once it is saved', async ({ phone, project }) => {
  await drawOffline(phone, project);
  await reconnectWithExpiredToken(phone);
  await phone.signIn(project.operator.email);
  await finishDrawing(phone);
  await phone.page.getByLabel('Code, required').fill('P-1');
  await phone.tapButton('Save');
  await phone.waitUntilSettled();

  await phone.launch();

  await expect(getProjectCard(phone, project.name)).toContainText('1 to sync');
  await expect(getReadout(phone)).toHaveCount(0);
});
