import { getServerObject } from '../support/serverState';
import { prepareProject } from '../support/testTeam';

test('after a 401 in mid-run, the same user signs in and every pending change syncs', async () => {
  const { device, project, firstId } = await prepareProject();
  await device.addPoint('H3');
  await device.addPhoto(firstId);
  device.network.intercept('POST /sync/objects', (request) => {
    request.config.headers.set('Authorization', 'Bearer expired');
    return request.deliver();
  });
  expect(await device.sync()).toMatchObject({ interruption: 'unauthorized', failed: 0 });
  expect(device.refusals).toEqual(['unauthorized']);
  device.network.reset();

  await device.signIn(project.operator);

  expect(await device.sync()).toMatchObject({ status: 'ok', sent: 2 });
});

describe('on a shared phone', () => {
  test("the next user neither sees nor sends the previous user's work", async () => {
    const { device, project } = await prepareProject();
    const objectId = await device.addPoint('H3');

    await device.signIn(project.lead);
    await device.download();
    await device.sync();

    expect(await device.getObject(objectId)).toBeNull();
    expect(await getServerObject(objectId)).toBeUndefined();
  });

  test('a user who returns has their work and syncs it under their own name', async () => {
    const { device, project } = await prepareProject();
    const objectId = await device.addPoint('H3');
    await device.addPhoto(objectId);
    await device.signIn(project.lead);

    await device.signIn(project.operator);

    expect(await device.sync()).toMatchObject({ status: 'ok', sent: 2 });
    expect(await device.getObject(objectId)).toMatchObject({ createdBy: project.operator.name });
  });

  test("a late 401 for the previous user's request signs nobody out", async () => {
    const { device, project } = await prepareProject();
    await device.addPoint('H3');
    let signInCompletion;
    device.network.intercept('POST /sync/objects', async () => {
      signInCompletion = device.signIn(project.lead);
      await signInCompletion;
      return { status: 401, headers: {}, data: '' };
    });

    await device.sync();
    await signInCompletion;

    expect(device.refusals).toEqual([]);
  });
});

test('an expired licence keeps the pending work, which syncs once the licence is renewed', async () => {
  const { device, project } = await prepareProject();
  await device.addPoint('H3');
  await project.setLicence(project.operator, '2020-01-01');
  expect(await device.sync()).toMatchObject({ status: 'failed', interruption: 'licence' });
  expect(device.refusals).toEqual(['licence']);

  await project.setLicence(project.operator, '2099-12-31');

  expect(await device.sync()).toMatchObject({ status: 'ok', sent: 1 });
});

test('a revoked project keeps its pending work, which syncs once access returns', async () => {
  const { device, project } = await prepareProject();
  await device.addPoint('H3');
  await project.apply({ members: [project.lead.email] });
  expect(await device.sync()).toMatchObject({ status: 'partial', interruption: 'accessRemoved' });
  expect(await device.services.projects.get(project.id)).toMatchObject({ hasAccess: false, downloaded: true });

  await project.apply({ members: [project.operator.email] });

  expect(await device.sync()).toMatchObject({ status: 'ok', sent: 1 });
  expect(await device.services.projects.get(project.id)).toMatchObject({ hasAccess: true });
});

test("a project's data cannot be removed while a photo is unsent", async () => {
  const { device, project, firstId } = await prepareProject();
  await device.addPhoto(firstId);
  await device.sync({ onProgress: () => device.services.sync.skipPhotos() });

  await expect(device.services.projectDownloads.remove(project.id)).rejects.toMatchObject({ code: 'pendingChanges' });
});
