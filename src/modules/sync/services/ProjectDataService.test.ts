import { buildObjectInput, PROJECT_ID } from '../../../../tests/support/apiBuilders';
import { createServicesWithObjects } from '../../../../tests/support/testAccount';

test('refuses to remove a project that has a pending change', async () => {
  const { objects, projectData } = await createServicesWithObjects([]);
  const input = buildObjectInput();
  await objects.save(input);

  await expect(projectData.remove(PROJECT_ID)).rejects.toMatchObject({ code: 'pendingChanges' });
  expect(await objects.get(input.localId)).not.toBeNull();
});
