import { buildField } from '../../support/server/testLayers';
import { getServerObject } from '../support/serverState';
import { dropResponse } from '../support/TestNetwork';
import { prepareProject } from '../support/testTeam';

const REQUIRED_FIELD = buildField('owner', 'Owner', 'text', { required: true });

function buildSchemaFailure(cause: string) {
  return { code: 'schemaChanged', message: `Fields changed, review object. Invalid fields: ${cause}` };
}

test('a pending object syncs after an optional field is added', async () => {
  const { device, project } = await prepareProject();
  await device.addPoint('H3');
  await project.setField('hydrants', buildField('owner', 'Owner', 'text'));

  expect(await device.sync()).toMatchObject({ status: 'ok', sent: 1 });
});

test('a new required field asks for a review of the pending objects only', async () => {
  const { device, project, firstId } = await prepareProject();
  const objectId = await device.addPoint('H3');
  await project.setField('hydrants', REQUIRED_FIELD);

  expect(await device.sync()).toMatchObject({ status: 'partial', failed: 1 });
  expect(await device.getObject(objectId)).toMatchObject({
    syncState: 'error',
    failure: buildSchemaFailure('owner (required)'),
  });
  expect(await device.getObject(firstId)).toMatchObject({ syncState: 'synced' });
});

test('a reviewed object syncs', async () => {
  const { device, project } = await prepareProject();
  const objectId = await device.addPoint('H3');
  await project.setField('hydrants', REQUIRED_FIELD);
  await device.sync();

  await device.edit(objectId, { owner: 'Town' });

  expect(await device.sync()).toMatchObject({ status: 'ok', sent: 1 });
});

test('a removed option asks for a review where it is used, and keeps the value', async () => {
  const { device, project } = await prepareProject();
  const objectId = await device.addPoint('H3', { kind: 'wall' });
  await device.addPoint('H4', { kind: 'pillar' });
  await project.setField('hydrants', { key: 'kind', options: ['pillar'] });

  expect(await device.sync()).toMatchObject({ sent: 1, failed: 1 });
  expect(await device.getObject(objectId)).toMatchObject({
    attributes: { kind: 'wall' },
    failure: buildSchemaFailure('kind (invalidChoice)'),
  });
});

test('the value of a removed field is still sent', async () => {
  const { device, project } = await prepareProject();
  const objectId = await device.addPoint('H3', { notes: 'Leaking' });
  const [hydrants] = project.definition.layers;
  hydrants.fields = hydrants.fields.filter((field) => field.key !== 'notes');
  await project.apply();

  await device.sync();

  expect(await getServerObject(objectId)).toMatchObject({ attributes: { notes: 'Leaking' } });
});

test('a pending object of a removed layer is still sent', async () => {
  const { device, project } = await prepareProject();
  await device.addPoint('H3');
  await project.apply({ layers: project.definition.layers.slice(1) });

  expect(await device.sync()).toMatchObject({ status: 'ok', sent: 1 });
  expect(await device.services.layers.get(project.getLayerId('hydrants'))).toMatchObject({ archived: true });
});

test('a write that the server applied before the change needs no review', async () => {
  const { device, project } = await prepareProject();
  await device.addPoint('H3');
  device.network.intercept('POST /sync/objects', dropResponse, 2);
  await device.sync();
  await project.setField('hydrants', REQUIRED_FIELD);

  expect(await device.sync()).toMatchObject({ status: 'ok' });
});
