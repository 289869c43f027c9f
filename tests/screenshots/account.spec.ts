import { downloadProject, signInAndOpenProject } from '../support/browser/projectFlows';
import { DEMO_EMAILS, expect, test } from '../support/browser/screenshotTest';
import { addHydrant, closeProject, openTab } from '../support/browser/syncFlows';
import { TEST_CENTER } from '../support/server/testLayers';

const SERVER_ERROR = { status: 500, json: { code: 'internal', reason: 'unexpected server error', params: {} } };

test('sign-in', async ({ phone, page, capture }) => {
  await expect(phone.getButton(phone.t('auth.continueWithGoogle'))).toBeVisible();
  await capture('sign-in');
  await phone.goOffline();
  await capture('sign-in-offline');
  await phone.goOnline();

  await phone.tapButton(phone.t('auth.continueWithGoogle'));
  await phone.tapButton('Cancel');
  await expect(phone.getText(phone.t('auth.cancelled'))).toBeVisible();
  await capture('sign-in-cancelled');

  await page.route('**/auth/google', async (route) => {
    await capture('sign-in-busy');
    await route.fulfill(SERVER_ERROR);
  });
  await phone.signIn(DEMO_EMAILS.operator);
  await expect(phone.getText(phone.t('auth.failed'))).toBeVisible();
  await capture('sign-in-server-error');
});

test('start-up', async ({ phone, page, capture }) => {
  await phone.signIn(DEMO_EMAILS.noProjects);
  await expect(phone.getText(phone.t('projects.empty'))).toBeVisible();
  await capture('projects-empty');

  // The browser's SQLite runs in a worker, so holding back its script holds the session's restore.
  await page.route('**/worker*.js', () => undefined);
  await phone.launch();
  await expect(page.getByLabel(phone.t('common.loading'))).toBeVisible();
  await capture('start-up');

  await page.evaluate(() => localStorage.setItem('settings', 'damaged'));
  await phone.launch();
  await expect(phone.getText(phone.t('common.crash.title'))).toBeVisible();
  await capture('start-up-crash');
});

test('loss of access', async ({ phone, page, project, capture }) => {
  await signInAndOpenProject(phone, project.operator.email, project.name);
  await addHydrant(phone, 'IDR-0412', TEST_CENTER);
  await closeProject(phone);
  await openTab(phone, 'settings');
  await phone.tapButton(phone.t('auth.signOut'));
  await capture('settings-sign-out-pending');
  await phone.tapButton(phone.t('common.cancel'));
  await phone.getButton(phone.t('settings.removeOfflineData')).click();
  await capture('settings-removal-blocked');

  await project.apply({ members: [] });
  await phone.launch();
  await expect(phone.getText(phone.t('projects.accessRemoved'))).toBeVisible();
  await capture('projects-access-removed');

  await project.setLicence(project.operator, '2020-01-01');
  await phone.launch();
  await expect(phone.getText(phone.t('auth.licenceRefused'))).toBeVisible();
  await capture('licence-refused');

  await phone.goOffline();
  await phone.launch();
  await expect(phone.getText(phone.t('common.readOnly'))).toBeVisible();
  await capture('licence-read-only');

  await page.route('**/auth/refresh', (route) => route.fulfill({ status: 401 }));
  await phone.goOnline();
  await expect(phone.getText(phone.t('auth.sessionExpired'))).toBeVisible();
  await capture('sign-in-session-ended');
});

test('projects and settings', async ({ phone, page, capture }) => {
  await page.route(
    '**/projects',
    async (route) => {
      await capture('projects-loading');
      await route.continue();
    },
    { times: 1 },
  );
  await phone.signIn(DEMO_EMAILS.lead);
  await expect(phone.getText('Rete idrica')).toBeVisible();
  await openTab(phone, 'settings');
  await phone.getButton(phone.t('auth.signOut')).scrollIntoViewIfNeeded();
  await capture('settings-no-offline-data');
  await openTab(phone, 'projects');
  await downloadProject(phone, 'Rete idrica');
  await phone.tapButton(phone.t('common.back'));
  await capture('projects');

  await page.route('**/projects', (route) => route.fulfill(SERVER_ERROR));
  await phone.tapButton(phone.t('projects.refresh'));
  await expect(phone.getText(phone.t('projects.refreshFailed'))).toBeVisible();
  await capture('projects-refresh-failed');
  await phone.goOffline();
  await capture('projects-offline');
  await phone.setDevice({ fontScale: 1.3 });
  await capture('projects-large-text');

  await phone.goOnline();
  await openTab(phone, 'settings');
  await phone.getText(DEMO_EMAILS.lead).scrollIntoViewIfNeeded();
  await capture('settings-large-text');
  await phone.setDevice({ fontScale: 1 });
  await capture('settings');
  await phone.tapButton(phone.t('settings.removeOfflineData'));
  await capture('settings-removal-dialog');
});
