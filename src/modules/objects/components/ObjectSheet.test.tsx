import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { buildObjectInput, buildServerObject, JPEG_BYTES, PROJECT_ID } from '../../../../tests/support/apiBuilders';
import { createTestApp } from '../../../../tests/support/renderScreen';
import { pressButton } from '../../../../tests/support/userActions';
import ObjectSheet from './ObjectSheet';

const mockNavigate = jest.fn();
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => ({ navigate: mockNavigate }),
}));

const hydrant = buildServerObject({ attributes: { code: 'H-1', pressure: 4.5 }, gpsAccuracyMeters: 3 });

async function renderSheet(app, objectId = hydrant.serverId) {
  const callbacks = { onClose: jest.fn(), onSelectObject: jest.fn(), onStartNavigation: jest.fn() };
  await app.renderElement(<ObjectSheet objectId={objectId} {...callbacks} />);
  await screen.findByRole('button', { name: 'Edit' });
  return callbacks;
}

async function createAppWithNewObject() {
  const app = await createTestApp();
  await app.services.objects.save(buildObjectInput({ localId: hydrant.serverId }));
  return app;
}

beforeEach(() => mockNavigate.mockClear());

test.each([
  ['layer and position', 'Hydrants · 46.05000, 11.10000'],
  ['values', '4.5'],
  ['GPS accuracy', 'Point · GPS ± 3 m'],
  ['last editor', /^Edited by Marco Colleague /],
  ['sync state', 'Synced'],
])('shows the %s of an object', async (_description, expected) => {
  await renderSheet(await createTestApp({ objects: [hydrant] }));

  expect(screen.getByText(expected)).toBeVisible();
});

test('names the organization as the author of an import', async () => {
  await renderSheet(await createTestApp({ objects: [{ ...hydrant, updatedByName: 'Import' }] }));

  expect(screen.getByText(/^Edited by Test Utility /)).toBeVisible();
});

test('marks each field without a value', async () => {
  await renderSheet(await createTestApp({ objects: [hydrant] }));

  expect(screen.getAllByText('Not set')).toHaveLength(5);
});

test('offers no Delete for a synced object', async () => {
  await renderSheet(await createTestApp({ objects: [hydrant] }));

  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('opens the form with Edit', async () => {
  await renderSheet(await createTestApp({ objects: [hydrant] }));

  await pressButton('Edit');

  expect(mockNavigate).toHaveBeenCalledWith('ObjectForm', { mode: 'edit', objectId: hydrant.serverId });
});

test('does not open the form once the licence has expired', async () => {
  const app = await createTestApp({ objects: [hydrant] });
  app.store.setState({ isReadOnly: true });
  await renderSheet(app);

  await pressButton('Edit');

  expect(mockNavigate).not.toHaveBeenCalled();
});

test('starts navigation with Guide me', async () => {
  const { onStartNavigation } = await renderSheet(await createTestApp({ objects: [hydrant] }));

  await pressButton('Guide me');

  expect(onStartNavigation).toHaveBeenCalledWith(hydrant.serverId);
});

test('closes after its new object is deleted', async () => {
  const { onClose } = await renderSheet(await createAppWithNewObject());

  await pressButton('Delete');
  fireEvent.press(within(screen.getByLabelText('Delete “H-1”?')).getByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(onClose).toHaveBeenCalled());
});

test('shows why the last sync failed', async () => {
  const app = await createAppWithNewObject();
  await app.services.sync.run();

  await renderSheet(app);

  expect(screen.getByText('The server could not be reached. Check your connection.')).toBeVisible();
});

test('leads from a conflict to its resolution', async () => {
  const app = await createTestApp({ objects: [hydrant] });
  const object = await app.services.objects.get(hydrant.serverId);
  jest.spyOn(app.services.objects, 'get').mockResolvedValue({ ...object, syncState: 'conflict' });
  await renderSheet(app);

  await pressButton('Resolve conflict');

  expect(mockNavigate).toHaveBeenCalledWith('Conflict', { objectId: hydrant.serverId });
});

test('opens an object that links to this one', async () => {
  const geometry = {
    type: 'LineString',
    coordinates: [
      [11.1, 46.05],
      [11.101, 46.05],
    ],
  };
  const pipe = buildServerObject({ layerId: `${PROJECT_ID}.pipes`, geometry, attributes: { code: 'P-1' } });
  const relation = {
    serverId: 'relation-1',
    fromObjectId: hydrant.serverId,
    toObjectId: pipe.serverId,
    deleted: false,
  };
  const app = await createTestApp({ objects: [hydrant, pipe], relations: [relation] });
  const { onSelectObject } = await renderSheet(app, pipe.serverId);

  await pressButton(/H-1/);

  expect(onSelectObject).toHaveBeenCalledWith(hydrant.serverId);
});

describe("a colleague's photo", () => {
  async function renderOfflineSheet() {
    const app = await createTestApp({ objects: [{ ...hydrant, attachmentIds: ['photo-1'] }] });
    jest.spyOn(app.services.api, 'getAttachment').mockResolvedValue(JPEG_BYTES);
    app.store.setState({ isOnline: false });
    await renderSheet(app);
    return app;
  }

  test('is marked as not downloaded while offline', async () => {
    await renderOfflineSheet();

    expect(await screen.findByText('Not downloaded')).toBeVisible();
  });

  test('is stored on the device once it is online', async () => {
    const app = await renderOfflineSheet();

    act(() => app.store.setState({ isOnline: true }));
    await screen.findByTestId('photo-thumbnail');

    expect(await app.services.attachments.getLocalUri('photo-1')).not.toBeNull();
  });
});
