import { buildHydrant, buildServerProject, HYDRANTS, PROJECT_ID } from '../../../../tests/support/apiBuilders';
import { createServicesWithObjects } from '../../../../tests/support/testAccount';

function readIndexRows({ database }) {
  const tables = ['object_clusters', 'object_choices', 'object_terms'];
  return Promise.all(tables.map((table) => database.getAll(`SELECT * FROM ${table}`)));
}

async function downloadOtherProject({ api, projects, projectData }) {
  const layer = { ...HYDRANTS, id: 'other.hydrants', projectId: 'other' };
  const objects = [{ ...buildHydrant('H-2', [0, 0], { kind: 'wall' }), layerId: layer.id }];
  api.listProjects.mockResolvedValue([buildServerProject(), buildServerProject({ id: 'other' })]);
  api.getSchema.mockResolvedValue({ epoch: 'epoch-1', layers: [layer] });
  api.getObjectPage.mockResolvedValue({ objects, relations: [], nextCursor: '1', hasMore: false });
  await projects.refresh();
  await projectData.download('other');
}

test('removing the only project leaves no index row', async () => {
  const services = await createServicesWithObjects([buildHydrant('H-1', [0, 0], { kind: 'wall' })]);

  await services.projectData.remove(PROJECT_ID);

  expect(await readIndexRows(services)).toEqual([[], [], []]);
});

test('removing a project keeps the index rows of another', async () => {
  const services = await createServicesWithObjects([buildHydrant('H-1', [0, 0], { kind: 'wall' })]);
  const expectedRows = await readIndexRows(services);
  await downloadOtherProject(services);

  await services.projectData.remove('other');

  expect(await readIndexRows(services)).toEqual(expectedRows);
});
