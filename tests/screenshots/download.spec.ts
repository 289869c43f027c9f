import { getProjectCard, selectMaxZoom } from '../support/browser/projectFlows';
import { DEMO_EMAILS, expect, test } from '../support/browser/screenshotTest';
import { createTestProject } from '../support/server/TestProject';

async function openDownloadScreen(phone, email, projectName) {
  await phone.signIn(email);
  await getProjectCard(phone, projectName)
    .getByRole('button', { name: phone.t('projects.download'), exact: true })
    .click();
}

async function startDownload(phone, expectedText) {
  await phone.tapButton(phone.t('download.start'));
  await expect(phone.getText(expectedText)).toBeVisible();
}

test('download', async ({ phone, page, capture }) => {
  const captureDuring = (url, name) =>
    page.route(url, (route) => capture(name).then(() => route.continue()), { times: 1 });

  await captureDuring('**/basemap', 'download-estimating');
  await openDownloadScreen(phone, DEMO_EMAILS.operator, 'Parchi e alberi');
  await expect(page.getByTestId('stored-tile').first()).toBeVisible();
  await capture('download');

  await selectMaxZoom(phone, 17);
  await captureDuring('**/schema', 'download-progress-layers');
  await captureDuring('**/objects?*', 'download-progress-objects');
  await page.route('**/tiles/*/17/**', () => undefined);
  await startDownload(phone, phone.t('download.step.tiles'));
  await capture('download-progress-map');
  await phone.tapButton(phone.t('common.back'));
  await capture('download-leave-dialog');
  await phone.tapButton(phone.t('download.stop'));
  await expect(phone.getText(phone.t('download.cancelled'))).toBeVisible();
  await capture('download-cancelled');

  await page.route('**/tiles/*/17/**', (route) => route.abort());
  await startDownload(phone, phone.t('download.failed'));
  await capture('download-failed');

  await selectMaxZoom(phone, 16);
  await startDownload(phone, phone.t('download.done'));
  await capture('download-done');
});

test('download with little storage', async ({ phone, capture }) => {
  await phone.setDevice({ storageCapacityBytes: 10_300_000 });
  await openDownloadScreen(phone, DEMO_EMAILS.operator, 'Parchi e alberi');
  await selectMaxZoom(phone, 18);
  await capture('download-low-storage');
  await phone.tapButton(phone.t('download.start'));
  await capture('download-low-storage-dialog');
  await phone.tapButton(phone.t('download.startAnyway'));
  await expect(phone.getText(phone.t('errors.storageFull'))).toBeVisible();
  await capture('download-out-of-space');
});

test('download without a basemap', async ({ phone, capture }) => {
  const project = await createTestProject({ hasBasemap: false });
  await openDownloadScreen(phone, project.operator.email, project.name);
  await expect(phone.getText(phone.t('download.noBasemap'))).toBeVisible();
  await capture('download-no-basemap');
});
