import { expect, test } from '../support/browser/e2eTest';
import { downloadProject, getProjectCard, signInAndOpenProject } from '../support/browser/projectFlows';
import { addHydrant, closeProject, openTab, syncNow } from '../support/browser/syncFlows';
import { TEST_CENTER } from '../support/server/testLayers';

async function signOut(phone) {
  await openTab(phone, 'settings');
  await phone.tapButton('Sign out');
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
}

test('acceptance 1: an expired licence shows the licence message and no projects', async ({ phone, project }) => {
  await project.setLicence(project.operator, '2020-01-01');

  await phone.signIn(project.operator.email);

  await expect(phone.getText('No active licence, contact your administrator')).toBeVisible();
  await expect(phone.getText(project.name)).toHaveCount(0);
});

test.describe('on a phone set to Italian', () => {
  test.use({ locale: 'it-IT' });

  test('acceptance 11: the app starts in Italian and switches to English at once', async ({ phone, project }) => {
    await expect(phone.getText('Continua con Google')).toBeVisible();
    await phone.signIn(project.operator.email);
    await openTab(phone, 'settings');
    await expect(phone.getText('Soglia di precisione GPS')).toBeVisible();

    await phone.page.getByRole('radio', { name: 'English' }).click();

    await expect(phone.getText('GPS accuracy threshold')).toBeVisible();
  });
});

test.describe('on a phone set to German', () => {
  test.use({ locale: 'de-DE' });

  test('the app starts in English', async ({ phone }) => {
    await expect(phone.getText('Continue with Google')).toBeVisible();
  });
});

test('a licence that expires keeps pending work, which syncs after its renewal', async ({ phone, project }) => {
  await signInAndOpenProject(phone, project.operator.email, project.name);
  await addHydrant(phone, 'H-1', TEST_CENTER);
  await project.setLicence(project.operator, '2020-01-01');
  await phone.launch();
  await expect(phone.getText('1 change is kept on this phone')).toBeVisible();

  await project.setLicence(project.operator, '2099-01-01');
  await phone.tapButton('Check again');
  await openTab(phone, 'sync');
  await syncNow(phone);

  expect(await project.listObjects()).toMatchObject([{ attributes: { code: 'H-1' } }]);
});

test('on a shared phone, pending work stays with its account', async ({ phone, project }) => {
  await signInAndOpenProject(phone, project.operator.email, project.name);
  await addHydrant(phone, 'H-1', TEST_CENTER);
  await closeProject(phone);
  await signOut(phone);
  await phone.signIn(project.lead.email);
  await downloadProject(phone, project.name);
  await phone.tapButton('Back');
  await expect(getProjectCard(phone, project.name)).toContainText('Nothing to sync');
  await signOut(phone);

  await phone.signIn(project.operator.email);

  await expect(getProjectCard(phone, project.name)).toContainText('1 to sync');
});
