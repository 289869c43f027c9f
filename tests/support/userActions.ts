import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildMapPressEvent } from './fakeMap';
import { buildPosition } from './geometryBuilders';

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function pressRadio(name) {
  const radio = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(radio));
}

export async function typeText(label, text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function emitAppState(status) {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter((_, index) => !results[index].value.remove.mock.calls.length)
    .map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener(status)));
}

/** Taps the map at each `[eastMeters, northMeters]` offset. */
export async function tapMap(...offsets) {
  const mapView = await screen.findByTestId('map-view');
  for (const offset of offsets) {
    await act(async () => fireEvent(mapView, 'press', buildMapPressEvent(buildPosition(...offset))));
  }
}
