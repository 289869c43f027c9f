import https from 'node:https';
import path from 'node:path';

import { signInWithGoogle } from '../../../src/services/api';
import type { TestProject } from '../../support/server/TestProject';
import { TestDevice } from '../support/TestDevice';
import { createPhotoBytes } from '../support/testPhoto';
import { readDocumentedCommands, TestDeployment } from './TestDeployment';

const SETUP_TIMEOUT_MS = 240_000;

const original = new TestDeployment();
const restored = new TestDeployment();
const devices: TestDevice[] = [];
let project: TestProject;

function trustOnly(deployment: TestDeployment): void {
  https.globalAgent.options.ca = deployment.authorityPem;
}

async function prepareDevice(deployment: TestDeployment): Promise<TestDevice> {
  trustOnly(deployment);
  const device = new TestDevice(project, { apiBaseUrl: deployment.apiUrl });
  devices.push(device);
  await device.signIn(project.operator);
  await device.download();
  return device;
}

async function addPointWithPhoto(device: TestDevice, code: string) {
  const objectId = await device.addPoint(code);
  const photoBytes = createPhotoBytes();
  return { objectId, photoBytes, attachmentId: await device.addPhoto(objectId, photoBytes) };
}

beforeAll(async () => {
  await original.createEmptyDatabase();
  project = await original.createProject();
  await original.start();
}, SETUP_TIMEOUT_MS);

afterAll(async () => {
  delete https.globalAgent.options.ca;
  await Promise.all([...devices, original, restored].map((resource) => resource.dispose()));
}, SETUP_TIMEOUT_MS);

describe('over TLS', () => {
  test('an object and its photo reach a second device', async () => {
    const device = await prepareDevice(original);
    const { objectId, attachmentId, photoBytes } = await addPointWithPhoto(device, 'H1');

    await device.sync();

    const colleague = await prepareDevice(original);
    expect(await colleague.getObject(objectId)).toMatchObject({ attachmentIds: [attachmentId] });
    expect(await colleague.services.api.getAttachment(attachmentId)).toEqual(photoBytes);
  });

  test('the client refuses a certificate from an authority that it does not trust', async () => {
    const device = await prepareDevice(original);
    delete https.globalAgent.options.ca;

    await expect(signInWithGoogle(device.platform, project.operator.idToken)).rejects.toMatchObject({
      kind: 'network',
    });
  });
});

describe('after the documented backup and restore into an empty database', () => {
  let device: TestDevice;
  let earlierPoint;
  let laterPoint;

  beforeAll(async () => {
    const variables = { BACKUP_DIRECTORY: path.join(original.directory, 'backup') };
    device = await prepareDevice(original);
    earlierPoint = await addPointWithPhoto(device, 'BEFORE');
    await device.sync();
    await original.runCommands(readDocumentedCommands('Backup'), variables);
    laterPoint = await addPointWithPhoto(device, 'AFTER');
    await device.sync();

    await restored.createEmptyDatabase();
    await restored.runCommands(readDocumentedCommands('Restore'), variables);
    await restored.start();
  }, SETUP_TIMEOUT_MS);

  test('the server serves the same object and photo', async () => {
    const { geometry, attributes, attachmentIds, serverVersion } = await device.getObject(earlierPoint.objectId);

    const colleague = await prepareDevice(restored);

    const restoredObject = await colleague.getObject(earlierPoint.objectId);
    expect(restoredObject).toMatchObject({ geometry, attributes, attachmentIds, serverVersion });
    expect(await colleague.services.api.getAttachment(earlierPoint.attachmentId)).toEqual(earlierPoint.photoBytes);
  });

  test('a device sends again what it synced after the backup', async () => {
    const colleague = await prepareDevice(restored);
    expect(await colleague.getObject(laterPoint.objectId)).toBeNull();
    device.platform.apiBaseUrl = restored.apiUrl;
    await device.launch();

    expect(await device.sync()).toMatchObject({ status: 'ok' });

    await colleague.sync();
    expect(await colleague.getObject(laterPoint.objectId)).toMatchObject({ attributes: { code: 'AFTER' } });
    expect(await colleague.services.api.getAttachment(laterPoint.attachmentId)).toEqual(laterPoint.photoBytes);
  });
});
