import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { buildHydrant, buildZone, HYDRANTS } from '../../../../tests/support/apiBuilders';
import { listMarkerIds, renderWorkspace } from '../../../../tests/support/renderWorkspace';
import { saveObject } from '../../../../tests/support/testAccount';
import { emitAppState, pressButton, tapMap } from '../../../../tests/support/userActions';

async function renderWithPendingHydrant() {
  const app = await renderWorkspace({}, ({ services }) => saveObject(services, buildHydrant('H-1', [20, 0])));
  await waitFor(() => expect(listMarkerIds()).toEqual(['object-marker', 'pending-badge']));
  app.markerSpy.mockClear();
  return app;
}

describe('object layer', () => {
  test('does not render again for a GPS fix', async () => {
    const { platform, markerSpy } = await renderWithPendingHydrant();

    act(() => platform.location.emitFix());

    expect(markerSpy.mock.calls).toEqual([['position-marker']]);
  });

  test('does not render again for a sync progress tick', async () => {
    const { store, services, markerSpy } = await renderWithPendingHydrant();
    const getScene = jest.spyOn(services.mapQueries, 'getScene');

    act(() => store.setState({ syncProgress: { step: 'creations', completedCount: 1, totalCount: 9 } }));
    act(() => services.changes.emit());
    await waitFor(() => expect(getScene).toHaveBeenCalled());
    await act(() => new Promise((resolve) => setTimeout(resolve, 50)));

    expect(markerSpy).not.toHaveBeenCalled();
  });

  test('shows an object as soon as it is saved', async () => {
    const { services } = await renderWorkspace();

    await act(() => saveObject(services, buildHydrant('H-1', [20, 0])));

    await waitFor(() => expect(listMarkerIds()).toEqual(['object-marker', 'pending-badge']));
  });
});

describe('taps', () => {
  const objects = [buildHydrant('H-1', [20, 0]), buildZone('Z-1', 40)];

  test('open the only object under them', async () => {
    await renderWorkspace({ objects });

    await tapMap([-30, 0]);

    expect(await screen.findByRole('heading', { name: 'Z-1' })).toBeTruthy();
  });

  test('list several objects', async () => {
    await renderWorkspace({ objects });

    await tapMap([20, 0]);

    expect(await screen.findByText('2 objects here')).toBeTruthy();
  });

  test('on empty ground close the sheet', async () => {
    await renderWorkspace({ objects });
    await tapMap([-30, 0]);
    await screen.findByTestId('object-sheet');

    await tapMap([120, 120]);

    await waitFor(() => expect(screen.queryByTestId('object-sheet')).not.toBeOnTheScreen());
  });
});

describe('toolbar', () => {
  test.each([
    ['Address', 'Address search needs a connection.'],
    ['Sync', 'Sync needs a connection. Your work is saved on this phone.'],
  ])('explains why %s is disabled offline', async (name, tooltip) => {
    await renderWorkspace({}, async ({ store }) => store.setState({ isOnline: false }));

    await pressButton(name);

    expect(await screen.findByText(tooltip)).toBeTruthy();
  });

  test('counts the pending changes', async () => {
    await renderWithPendingHydrant();

    expect(await screen.findByRole('button', { name: 'Sync, 1 change to sync' })).toBeOnTheScreen();
  });

  test('opens the sync center', async () => {
    const { navigation } = await renderWorkspace();

    await pressButton('Sync');

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('SyncCenter'));
  });

  test('adds nothing once the licence has expired', async () => {
    await renderWorkspace({}, async ({ store }) => store.setState({ isReadOnly: true }));

    await pressButton('Add');

    expect(screen.queryByTestId('layer-chooser')).toBeNull();
  });

  test('says which geometry types have no layer', async () => {
    await renderWorkspace({ layers: [HYDRANTS] });

    await pressButton('Add');

    expect(screen.getAllByText(/^This project has no (line|polygon) layer/)).toHaveLength(2);
  });

  test('shows a hidden layer again when drawing on it', async () => {
    await renderWorkspace({ objects: [buildHydrant('H-1', [20, 0])] }, ({ services }) =>
      services.keyValues.set('hiddenLayers/water', [HYDRANTS.id]),
    );

    await pressButton('Add');
    await pressButton('Hydrants');

    await waitFor(() => expect(listMarkerIds()).toContain('object-marker'));
  });
});

describe('GPS', () => {
  test.each([
    [2.2, 'GPS: ± 3 m'],
    [10.4, 'GPS: Weak · ± 11 m'],
    [0, 'GPS: Searching…'],
  ])('shows an accuracy of %d m as "%s"', async (accuracyMeters, name) => {
    const { platform } = await renderWorkspace();

    act(() => platform.location.emitFix({ accuracyMeters }));

    expect(screen.getByRole('button', { name })).toBeTruthy();
  });

  test.each([
    ['off', 'GPS: Location off'],
    ['approximate', 'GPS: Approximate position'],
    ['denied', 'GPS: Location not allowed'],
  ])('shows the availability %s', async (availability, name) => {
    await renderWorkspace({}, async ({ platform }) =>
      platform.location.requestAvailability.mockResolvedValue(availability),
    );

    expect(await screen.findByRole('button', { name })).toBeTruthy();
  });

  test('centres the map on the position', async () => {
    const { platform } = await renderWorkspace();
    act(() => platform.location.emitFix({ longitude: 11.101 }));

    await pressButton('Centre on my position');

    expect(platform.mapHandle.animateToRegion.mock.lastCall[0].longitude).toBeCloseTo(11.101, 6);
  });

  test('stops in the background', async () => {
    const { platform } = await renderWorkspace();

    await emitAppState('background');

    expect(platform.location.getWatcherCount()).toBe(0);
  });

  test('restarts in the foreground', async () => {
    const { platform } = await renderWorkspace();
    await emitAppState('background');

    await emitAppState('active');

    expect(platform.location.getWatcherCount()).toBe(1);
  });
});

test('closes the object list with the back button', async () => {
  await renderWorkspace();
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton('Object list');
  await screen.findByText('No objects yet');

  act(() => void addBackListener.mock.lastCall[1]());

  expect(screen.queryByTestId('search-overlay')).toBeNull();
});

test('retries a failed address search', async () => {
  const { services } = await renderWorkspace();
  const address = { label: 'Via Roma 1', longitude: 11.1, latitude: 46.05 };
  jest.spyOn(services.api, 'searchAddresses').mockRejectedValueOnce(new Error('timeout')).mockResolvedValue([address]);
  await pressButton('Address');
  fireEvent.changeText(screen.getByRole('searchbox'), 'roma');

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Via Roma 1')).toBeTruthy();
});
