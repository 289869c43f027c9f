import { buildObjectInput, buildServerObject, ZONES } from '../../../../tests/support/apiBuilders';
import { createServicesWithObjects } from '../../../../tests/support/testAccount';

async function prepareServices() {
  const objects = [buildServerObject({ attributes: { code: 'H-1', notes: 'Leaking' } }), buildServerObject()];
  const zone = buildServerObject({ layerId: ZONES.id });
  const services = await createServicesWithObjects([...objects, zone]);
  const [first, second] = await Promise.all(objects.map(({ serverId }) => services.objects.get(serverId)));
  const listLinkedIds = async ({ localId }) =>
    (await services.relations.listLinkedObjects(localId)).map((link) => link.object.localId);
  return { ...services, first, second, zoneId: zone.serverId, listLinkedIds };
}

describe('save', () => {
  test('called twice with one form result stores one object and one link', async () => {
    const { objects, pendingChanges, first } = await prepareServices();
    const input = buildObjectInput({ addedLinkObjectIds: [first.localId] });

    await Promise.all([objects.save(input), objects.save(input)]);

    expect(await pendingChanges.getCounts()).toMatchObject({ creations: 1, relations: 1, total: 2 });
  });

  test('makes a changed object modified', async () => {
    const { objects, first } = await prepareServices();

    await objects.save({ ...first, attributes: { pressure: 0 } });

    expect(await objects.get(first.localId)).toMatchObject({ syncState: 'modified', attributes: { pressure: 0 } });
  });

  test('leaves an unchanged object synced', async () => {
    const { objects, first } = await prepareServices();

    await objects.save({ ...first, attributes: { ...first.attributes, pressure: null } });

    expect(await objects.get(first.localId)).toMatchObject({ syncState: 'synced' });
  });

  test('keeps the values that the form does not show', async () => {
    const { objects, first } = await prepareServices();

    await objects.save({ ...first, attributes: { code: 'H-2' } });

    expect((await objects.get(first.localId)).attributes).toEqual({ code: 'H-2', notes: 'Leaking' });
  });

  test('stores text and coordinates exactly', async () => {
    const { objects } = await prepareServices();
    const geometry = { type: 'Point', coordinates: [11.123456789012345, 46.00000000000001] };
    const input = buildObjectInput({
      geometry,
      attributes: { code: '007', notes: `"'\\\n); -- è 🚒`, accessible: false },
    });

    await objects.save(input);

    expect(await objects.get(input.localId)).toMatchObject(input);
  });

  test('refuses an eleventh photo', async () => {
    const { objects } = await prepareServices();
    const attachmentIds = Array.from({ length: 11 }, (_, index) => `photo-${index}`);

    await expect(objects.save(buildObjectInput({ attachmentIds }))).rejects.toMatchObject({ code: 'photoLimit' });
  });

  test('stores nothing if one of its links is not allowed', async () => {
    const { objects, pendingChanges, first, zoneId } = await prepareServices();

    const result = objects.save(buildObjectInput({ addedLinkObjectIds: [first.localId, zoneId] }));

    await expect(result).rejects.toMatchObject({ code: 'layerNotAllowed' });
    expect(await pendingChanges.getCounts()).toMatchObject({ total: 0 });
  });

  test('shows a link on both objects', async () => {
    const { objects, first, second, listLinkedIds } = await prepareServices();

    await objects.save({ ...first, addedLinkObjectIds: [second.localId] });

    expect(await listLinkedIds(first)).toEqual([second.localId]);
    expect(await listLinkedIds(second)).toEqual([first.localId]);
  });

  test('does not add the reverse of an existing link', async () => {
    const { objects, pendingChanges, first, second, listLinkedIds } = await prepareServices();
    await objects.save({ ...first, addedLinkObjectIds: [second.localId] });

    await objects.save({ ...second, addedLinkObjectIds: [first.localId] });

    expect(await listLinkedIds(second)).toEqual([first.localId]);
    expect(await pendingChanges.getCounts()).toMatchObject({ total: 1 });
  });
});

describe('delete', () => {
  test('purges a new object with its links', async () => {
    const { objects, pendingChanges, first } = await prepareServices();
    const input = buildObjectInput({ addedLinkObjectIds: [first.localId] });
    await objects.save(input);

    await objects.delete(input.localId);

    expect(await pendingChanges.getCounts()).toMatchObject({ total: 0 });
  });

  test('hides a synced object while its deletion is pending', async () => {
    const { objects, pendingChanges, first } = await prepareServices();

    await objects.delete(first.localId);

    expect(await objects.get(first.localId)).toBeNull();
    expect(await pendingChanges.getCounts()).toMatchObject({ deletions: 1 });
  });

  test('hides the links of a synced object', async () => {
    const { objects, first, second, listLinkedIds } = await prepareServices();
    await objects.save({ ...first, addedLinkObjectIds: [second.localId] });

    await objects.delete(first.localId);

    expect(await listLinkedIds(second)).toEqual([]);
  });
});

describe('discarding', () => {
  test('two edits and a deletion restores the synced content', async () => {
    const { objects, pendingChanges, first } = await prepareServices();
    await objects.save({ ...first, attributes: { pressure: 1 } });
    await objects.save({ ...first, attributes: { pressure: 2 } });
    await objects.delete(first.localId);

    await pendingChanges.discard((await pendingChanges.list())[0]);

    expect(await objects.get(first.localId)).toEqual(first);
  });

  test('a creation removes the object', async () => {
    const { objects, pendingChanges } = await prepareServices();
    const input = buildObjectInput();
    await objects.save(input);

    await pendingChanges.discard((await pendingChanges.list())[0]);

    expect(await objects.get(input.localId)).toBeNull();
  });

  test('a link removes it', async () => {
    const { objects, pendingChanges, first, second, listLinkedIds } = await prepareServices();
    await objects.save({ ...first, addedLinkObjectIds: [second.localId] });

    await pendingChanges.discard((await pendingChanges.list())[0]);

    expect(await listLinkedIds(first)).toEqual([]);
  });
});
