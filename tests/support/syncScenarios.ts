import { ApiError } from '../../src/services/api';
import { buildObjectInput, buildServerObject } from './apiBuilders';
import { createTestApp } from './renderScreen';

/** Runs one sync in which every object write is answered with `status` and `body`. */
export async function syncWithRejection({ services }, status, body) {
  const error = new ApiError('rejected', body.reason, status, { params: {}, ...body });
  jest.spyOn(services.api, 'writeObject').mockRejectedValue(error);
  jest.spyOn(services.api, 'deleteObject').mockRejectedValue(error);
  jest.spyOn(services.api, 'sendDeviceReport').mockResolvedValue(undefined);
  await services.sync.run({});
}

/** Returns an offline app that holds one conflict. `mine` is the local edit, or null for a local deletion. */
export async function createAppWithConflict({ mine, server }) {
  const base = buildServerObject({ attributes: { code: 'H-1', pressure: 4, couplings: 2 } });
  const objectId = base.serverId;
  const app = await createTestApp({ objects: [base] });
  if (mine)
    await app.services.objects.save(
      buildObjectInput({ localId: objectId, attributes: { ...base.attributes, ...mine } }),
    );
  else await app.services.objects.delete(objectId);

  const serverObject = {
    ...base,
    ...server,
    serverVersion: 2,
    attributes: { ...base.attributes, ...server.attributes },
  };
  await syncWithRejection(app, 409, { code: 'conflict', reason: 'stale baseVersion', serverObject });
  app.store.setState({ isOnline: false });
  return { ...app, objectId };
}

/** Makes the API acknowledge every object write, and returns the spy of those writes. */
export function acceptWrites({ services }) {
  jest.spyOn(services.api, 'sendDeviceReport').mockResolvedValue(undefined);
  return jest.spyOn(services.api, 'writeObject').mockImplementation(async ({ baseVersion }) => ({
    serverVersion: (baseVersion ?? 0) + 1,
    missingAttachmentIds: [],
  }));
}
