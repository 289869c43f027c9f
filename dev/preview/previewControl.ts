import type { CoordinatePair } from '../../src/utils/positions';
import { type DeviceState, useDeviceState } from './device/deviceState';
import { waitForIdleStorage } from './device/storageActivity';
import { getPointAt } from './map/camera';
import { getTopmostMap } from './map/mountedMaps';

/** Lets the control panel and the browser tests operate the simulated phone. */
export const previewControl = {
  waitForIdleStorage,

  setDevice(state: Partial<DeviceState>): void {
    useDeviceState.setState(state);
  },

  getCamera(): { center: CoordinatePair; zoom: number } {
    const map = getTopmostMap();
    const { lng, lat } = map.getCenter();
    return { center: [lng, lat], zoom: map.getZoom() };
  },

  /** Resolves when the camera has arrived. */
  setCamera([longitude, latitude]: CoordinatePair, zoom?: number): Promise<void> {
    const map = getTopmostMap();
    return new Promise((resolve) => {
      // The move can end inside the call, so the listener comes first.
      map.once('moveend', () => resolve()).flyTo([latitude, longitude], zoom, { duration: 0.001 });
    });
  },

  /** Returns the window coordinates of a position, and whether a tap there would reach the map. */
  getPixel([longitude, latitude]: CoordinatePair): { x: number; y: number; isTappable: boolean } {
    const map = getTopmostMap();
    const container = map.getContainer();
    const { left, top } = container.getBoundingClientRect();
    const { x, y } = getPointAt(map, [latitude, longitude]).add([left, top]);
    return { x, y, isTappable: container.contains(document.elementFromPoint(x, y)) };
  },
};

declare global {
  interface Window {
    previewControl: typeof previewControl;
  }
}
