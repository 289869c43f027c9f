import { File, Paths } from 'expo-file-system';

import { fileStorage } from './fileStorage';

const BYTES = new Uint8Array([1, 2, 3]);

test('writes a file into directories that do not exist yet', async () => {
  await fileStorage.writeBytes('written/10/543/363', BYTES);

  expect(await fileStorage.readBytes('written/10/543/363')).toEqual(BYTES);
});

test('returns null as the size of a missing file', async () => {
  expect(await fileStorage.getSize('missing')).toBeNull();
});

test('returns a decoded absolute path without a scheme', () => {
  expect(fileStorage.getAbsolutePath('rete idrica/tiles')).toBe('/mock/document/rete idrica/tiles');
});

test('moves an imported file out of the cache', async () => {
  const source = new File(Paths.cache, 'photo.jpg');
  source.write(BYTES);

  await fileStorage.importFile(source.uri, 'imported/photo.jpg');

  expect([source.exists, await fileStorage.getSize('imported/photo.jpg')]).toEqual([false, BYTES.length]);
});

test('lists a missing directory as empty', async () => {
  expect(await fileStorage.listDirectory('missing')).toEqual([]);
});

test('deletes a directory tree and keeps its sibling', async () => {
  await fileStorage.writeBytes('packages/old/10/543/363', BYTES);
  await fileStorage.writeBytes('packages/new/10/543/363', BYTES);

  await fileStorage.deletePath('packages/old');

  expect(await fileStorage.listDirectory('packages')).toEqual(['new']);
});

test('deletes a file', async () => {
  await fileStorage.writeBytes('deleted/photo.jpg', BYTES);

  await fileStorage.deletePath('deleted/photo.jpg');

  expect(await fileStorage.listDirectory('deleted')).toEqual([]);
});

test('ignores the deletion of a missing path', async () => {
  await expect(fileStorage.deletePath('missing')).resolves.toBeUndefined();
});

test('appends a file part with a URI, a name and a type', async () => {
  const formData = { append: jest.fn() };

  await fileStorage.appendToFormData(formData, 'file', 'photos/a.jpg', 'image/jpeg');

  expect(formData.append).toHaveBeenCalledWith('file', {
    uri: 'file:///mock/document/photos/a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});
