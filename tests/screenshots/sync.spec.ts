import { getTextField, openEditForm, saveForm } from '../support/browser/formFlows';
import { findObject } from '../support/browser/mapFlows';
import { signInAndOpenProject } from '../support/browser/projectFlows';
import { DEMO_EMAILS, expect, test } from '../support/browser/screenshotTest';
import { addHydrant, editPressure, openSyncTab, openTab, syncNow } from '../support/browser/syncFlows';
import { copyDemoTiles } from '../support/server/demoTown';
import { listServerObjects, updateServerObject } from '../support/server/TestProject';

const POSITIONS = [
  [11.0995, 46.05],
  [11.1, 46.0504],
  [11.1005, 46.05],
  [11.1, 46.0496],
  [11.0995, 46.0504],
];

test('sync runs', async ({ phone, page, project, capture }) => {
  await signInAndOpenProject(phone, project.operator.email, project.name);
  await addHydrant(phone, 'IDR-0412', POSITIONS[0], { hasPhoto: true });
  await addHydrant(phone, 'IDR-0413', POSITIONS[1]);
  await openSyncTab(phone);
  await capture('sync-pending');
  await phone.goOffline();
  await capture('sync-offline');
  await phone.goOnline();

  await page.route('**/schema', (route) => route.abort());
  await syncNow(phone, 'failed');
  await capture('sync-failed');
  await page.unroute('**/schema');

  await page.route('**/attachments', (route) => capture('sync-running').then(() => route.continue()), { times: 1 });
  await syncNow(phone, 'upToDate');
  await capture('sync-ok');
});

test('nothing pending', async ({ phone, capture }) => {
  await phone.signIn(DEMO_EMAILS.operator);
  await openTab(phone, 'sync');
  await capture('sync-nothing-pending');
});

test('a conflict in the demo town', async ({ phone, locale, capture }) => {
  await signInAndOpenProject(phone, DEMO_EMAILS.operator, 'Rete idrica', 12);
  await findObject(phone, 'IDR-0430');
  await phone.tapButton(phone.t('objects.edit'));
  await getTextField(phone, locale.startsWith('it') ? 'Pressione (bar)' : 'Pressure (bar)').fill('2');
  await saveForm(phone);
  const objects = await listServerObjects('rete-idrica');
  const { id, attributes } = objects.find((object) => object.attributes.codice === 'IDR-0430');
  // All variants share the demo town, so each one has to store a different value.
  await updateServerObject(id, { attributes: { pressione: Math.ceil(attributes.pressione) + 1, tipo: 'parete' } });

  await openSyncTab(phone);
  await syncNow(phone, 'partial');
  await capture('sync-demo-town');
  await phone.tapButton(/^IDR-0430/);
  await capture('conflict-demo-town');
});

test('conflicts, failures and the team', async ({ phone, project, capture }) => {
  await copyDemoTiles(project);
  const attributes = { pressure: 4, couplings: 2, kind: 'pillar' };
  const objectIds = [];
  for (const index of [0, 1, 2])
    objectIds.push(await project.addPoint(`IDR-003${index}`, POSITIONS[index], attributes));
  await signInAndOpenProject(phone, project.lead.email, project.name, 18);
  await editPressure(phone, POSITIONS[0], '5', { hasPhoto: true });
  await editPressure(phone, POSITIONS[1], '6');
  await openEditForm(phone, POSITIONS[2]);
  await phone.tapButton(phone.t('form.deleteObject'));
  await phone.page
    .getByRole('alertdialog')
    .getByRole('button', { name: phone.t('objects.delete') })
    .click();
  await addHydrant(phone, 'IDR-0397-BIS', POSITIONS[3]);
  await addHydrant(phone, 'IDR-0398', POSITIONS[4]);
  const geometry = { type: 'Point', coordinates: [11.09962, 46.05005] };
  await updateServerObject(objectIds[0], { attributes: { pressure: 4.5, couplings: 3 }, geometry });
  await updateServerObject(objectIds[1], { deleted: true });
  await updateServerObject(objectIds[2], { attributes: { couplings: 4 } });
  await project.setField('hydrants', { key: 'code', maxLength: 8 });

  await openSyncTab(phone);
  await phone.tapButton(new RegExp(`^${phone.t('sync.pendingList')}`));
  await expect(phone.getText(phone.t('objects.deleted'))).not.toBeInViewport();
  await capture('sync-pending-list');
  await phone.getButton(phone.t('sync.discard')).first().click();
  await capture('sync-discard-dialog');
  await phone.tapButton(phone.t('sync.keepChange'));
  await phone.tapButton(phone.t('common.back'));
  await syncNow(phone, 'partial');
  await capture('sync-partial');
  await phone.tapButton(phone.t('sync.details'));
  await capture('sync-failure-details');

  await phone.tapButton(/^IDR-0030/);
  await capture('conflict');
  await phone.getText(phone.t('conflicts.photosToKeep')).scrollIntoViewIfNeeded();
  await capture('conflict-position-and-photos');
  await phone.setDevice({ fontScale: 1.3 });
  await capture('conflict-large-text');
  await phone.tapButton(phone.t('common.back'));
  await phone.getButton(phone.t('sync.syncNow')).scrollIntoViewIfNeeded();
  await capture('sync-large-text');
  await phone.setDevice({ fontScale: 1 });

  for (const [title, name] of [
    [/^IDR-0031/, 'conflict-deleted-on-server'],
    [/^IDR-0032/, 'conflict-deleted-on-phone'],
    [new RegExp(`^${phone.t('team.title')}`), 'team'],
  ]) {
    await phone.tapButton(title);
    await capture(name);
    await phone.tapButton(phone.t('common.back'));
  }

  await phone.goOffline();
  await phone.launch();
  await openTab(phone, 'sync');
  await phone.tapButton(new RegExp(`^${phone.t('team.title')}`));
  await expect(phone.getText(phone.t('team.offline'))).toBeVisible();
  await capture('team-offline');
});
