import { screen } from '@testing-library/react-native';

import { buildPipe, buildServerObject, HYDRANTS, PIPES, PROJECT_ID } from '../../../../tests/support/apiBuilders';
import { buildPosition } from '../../../../tests/support/geometryBuilders';
import { renderEditForm, waitForFormToClose } from '../../../../tests/support/renderForm';
import { createTestApp } from '../../../../tests/support/renderScreen';
import { pressButton, pressRadio, tapMap } from '../../../../tests/support/userActions';

const hydrant = buildServerObject();
const pipe = buildPipe('P-1', [-50, 40], [50, 40]);
const zoneRing = [buildPosition(0, -10), buildPosition(20, -40), buildPosition(-20, -40), buildPosition(0, -10)];
const zone = buildServerObject({
  layerId: `${PROJECT_ID}.zones`,
  geometry: { type: 'Polygon', coordinates: [zoneRing] },
  attributes: { code: 'Z-1' },
});
const relation = { serverId: 'relation-1', fromObjectId: hydrant.serverId, toObjectId: pipe.serverId, deleted: false };

async function openHydrantForm({ objects = [hydrant, pipe, zone], relations = [] } = {}) {
  const app = await createTestApp({ objects, relations });
  await renderEditForm(app, hydrant.serverId);
  return app;
}

async function linkPipe() {
  await pressButton('Link object');
  await pressRadio(/P-1/);
  await pressButton('Link');
  await screen.findByRole('button', { name: 'Unlink P-1' });
}

async function saveAndListLinks(app) {
  await pressButton('Save');
  await waitForFormToClose(app);
  return app.services.relations.listLinkedObjects(hydrant.serverId);
}

test('lists only nearby objects of the allowed layers', async () => {
  await openHydrantForm();

  await pressButton('Link object');

  expect(await screen.findByRole('radio')).toHaveTextContent(/P-1Pipes · 40 m away/);
});

test('lists an object at the end of a long line as touching it', async () => {
  const longPipe = buildPipe('P-2', [0, 0], [600, 0]);
  const layers = [HYDRANTS, { ...PIPES, relationTargets: [HYDRANTS.id] }];
  await renderEditForm(await createTestApp({ layers, objects: [hydrant, longPipe] }), longPipe.serverId);

  await pressButton('Link object');

  expect(await screen.findByRole('radio')).toHaveTextContent(/H-1Hydrants · 0 m away/);
});

test('says when nothing is nearby', async () => {
  await openHydrantForm({ objects: [hydrant] });

  await pressButton('Link object');

  expect(await screen.findByText(/^Nothing to link within 200 m/)).toBeOnTheScreen();
});

test('selects the object under a tap', async () => {
  await openHydrantForm();
  await pressButton('Link object');

  await tapMap([20, 40]);

  expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(/P-1/);
});

test('rejects a link from an object to itself', async () => {
  await openHydrantForm();
  await pressButton('Link object');

  await tapMap([0, 0]);

  expect(await screen.findByText('An object cannot be linked to itself.')).toBeOnTheScreen();
});

test('rejects an object that the unsaved form already links', async () => {
  await openHydrantForm();
  await linkPipe();

  await pressButton('Link object');
  await pressRadio(/P-1/);

  expect(screen.getByText('These objects are already linked.')).toBeOnTheScreen();
});

test('stores the picked link on Save', async () => {
  const app = await openHydrantForm();

  await linkPipe();

  expect(await saveAndListLinks(app)).toMatchObject([{ object: { localId: pipe.serverId } }]);
});

test('stores no link when the form is discarded', async () => {
  const app = await openHydrantForm();
  await linkPipe();

  await pressButton('Cancel');
  await pressButton('Discard');
  await waitForFormToClose(app);

  expect(await app.services.relations.listLinkedObjects(hydrant.serverId)).toEqual([]);
});

test('removes an unlinked object on Save', async () => {
  const app = await openHydrantForm({ relations: [relation] });

  await pressButton('Unlink P-1');

  expect(await saveAndListLinks(app)).toEqual([]);
});

test('keeps the stored relation of an object that is unlinked and linked again', async () => {
  const app = await openHydrantForm({ relations: [relation] });

  await pressButton('Unlink P-1');
  await linkPipe();

  expect(await saveAndListLinks(app)).toMatchObject([{ relationIds: ['relation-1'], isPending: false }]);
});
