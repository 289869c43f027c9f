import { useImperativeHandle, useRef, type Ref, type RefObject } from 'react';

import type { MapViewHandle } from '../../../platform/types';
import { computeBounds } from '../../../utils/bounds';
import type { MapCamera, Viewport } from '../types';
import {
  computeScreenDistance,
  convertViewportToRegion,
  createViewport,
  fitViewportAbovePanel,
  isUnderPanel,
  STREET_ZOOM,
} from '../utils/viewport';

const ANIMATION_DURATION_MS = 350;
/** In density-independent pixels. */
const MIN_PAN_DISTANCE = 1;
const MIN_ZOOM_CHANGE = 0.01;

function isCameraMove(current: Viewport, target: Viewport): boolean {
  const panDistance = computeScreenDistance(current.center, target.center, current);
  return panDistance >= MIN_PAN_DISTANCE || Math.abs(target.zoom - current.zoom) >= MIN_ZOOM_CHANGE;
}

/** Exposes a `MapCamera` through `cameraRef`, and returns the ref to put on the native map. */
export function useMapCamera(
  cameraRef: Ref<MapCamera> | undefined,
  viewportRef: RefObject<Viewport>,
  maxZoom: number,
): RefObject<MapViewHandle | null> {
  const mapRef = useRef<MapViewHandle>(null);

  useImperativeHandle(cameraRef, () => {
    const animateTo = (viewport: Viewport) => {
      // iOS mutes region events until the animation ends, so one that never starts would hide the user's next pan.
      if (!isCameraMove(viewportRef.current, viewport)) return;
      mapRef.current?.animateToRegion(convertViewportToRegion(viewport), ANIMATION_DURATION_MS);
    };
    const getZoom = (minZoom: number) => Math.min(maxZoom, Math.max(minZoom, viewportRef.current.zoom));
    return {
      centerOn: (position, minZoom = 0) => animateTo(createViewport(position, getZoom(minZoom), viewportRef.current)),
      revealPosition: (position, coveredBottomRatio) => {
        const viewport = viewportRef.current;
        if (!isUnderPanel(position, viewport, coveredBottomRatio)) return;
        animateTo(fitViewportAbovePanel(computeBounds([position]), viewport, coveredBottomRatio, viewport.zoom));
      },
      showBounds: (bounds, coveredBottomRatio = 0) =>
        animateTo(fitViewportAbovePanel(bounds, viewportRef.current, coveredBottomRatio, getZoom(STREET_ZOOM))),
    };
  }, [maxZoom, viewportRef]);

  return mapRef;
}
