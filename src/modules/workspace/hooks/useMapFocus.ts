import type { Position } from 'geojson';
import { useState, type RefObject } from 'react';

import type { Address } from '../../../services/api';
import { useAccount, useAppStoreApi } from '../../../store/hooks';
import { computeBounds, getOutline } from '../../../utils/bounds';
import type { MapCamera } from '../../map/types';
import { findNearestPosition } from '../../map/utils/geometryDistance';
import { STREET_ZOOM } from '../../map/utils/viewport';
import { OBJECT_SHEET_HEIGHT_RATIO } from '../../objects/components/ObjectSheet';
import { useMapObject, type MapObject } from './useMapObject';

/** The share of the map that the guidance card and the map's controls cover. */
const GUIDANCE_COVERED_RATIO = 0.3;

/** The map's selection, navigation target and address. Each action also brings its subject into view. */
export interface MapFocus {
  selectedObjectId: string | null;
  selection: MapObject | null;
  navigationTarget: MapObject | null;
  address: Address | null;
  /** Opens an object's sheet. With the position of a tap, the map keeps its zoom. */
  selectObject(objectId: string, tapPosition?: Position): void;
  clearSelection(): void;
  startNavigation(): void;
  stopNavigation(): void;
  showAddress(address: Address): void;
  clearAddress(): void;
}

export function useMapFocus(cameraRef: RefObject<MapCamera | null>): MapFocus {
  const { objects } = useAccount().services;
  const store = useAppStoreApi();
  const [selectedObjectId, setSelectedObjectId] = useState<string | null>(null);
  const [navigationTargetId, setNavigationTargetId] = useState<string | null>(null);
  const [address, setAddress] = useState<Address | null>(null);
  const selection = useMapObject(selectedObjectId);
  const navigationTarget = useMapObject(navigationTargetId);

  const showObject = async (objectId: string) => {
    const object = await objects.get(objectId);
    if (object) cameraRef.current?.showBounds(computeBounds(getOutline(object.geometry)), OBJECT_SHEET_HEIGHT_RATIO);
  };

  return {
    selectedObjectId,
    selection,
    navigationTarget,
    address,

    selectObject: (objectId, tapPosition) => {
      setSelectedObjectId(objectId);
      if (tapPosition) cameraRef.current?.revealPosition(tapPosition, OBJECT_SHEET_HEIGHT_RATIO);
      else void showObject(objectId);
    },
    clearSelection: () => setSelectedObjectId(null),

    startNavigation: () => {
      setNavigationTargetId(selectedObjectId);
      setSelectedObjectId(null);
      setAddress(null);
      const fix = store.getState().gpsFix;
      if (!fix || !selection) return;
      const origin = [fix.longitude, fix.latitude];
      const destination = findNearestPosition(selection.object.geometry, origin);
      cameraRef.current?.showBounds(computeBounds([origin, destination]), GUIDANCE_COVERED_RATIO);
    },
    stopNavigation: () => setNavigationTargetId(null),

    showAddress: (foundAddress) => {
      setAddress(foundAddress);
      setSelectedObjectId(null);
      cameraRef.current?.centerOn([foundAddress.longitude, foundAddress.latitude], STREET_ZOOM);
    },
    clearAddress: () => setAddress(null),
  };
}
