import { useEffect, useEffectEvent } from 'react';

import { useAccount, useAppStoreApi } from '../../../store/hooks';
import { hasChanges } from '../../drawing/rules/sessionOperations';
import { completeSketch } from '../../drawing/rules/sketchGeometry';
import type { DrawingSession } from '../../drawing/types/drawingSession';
import type { ObjectFormSnapshot, PlacedGeometry } from '../../objects/types/objectForm';

/** Returns the newest valid geometry of the open editor, or null if it has no valid change. */
function getEditedPlacement(editingSession: DrawingSession | null): PlacedGeometry | null {
  if (!editingSession || !hasChanges(editingSession)) return null;
  const changedSketches = [...editingSession.history.slice(1), editingSession];
  for (const { rings } of changedSketches.reverse()) {
    const result = completeSketch(editingSession.geometryType, rings);
    if (!('error' in result)) return result;
  }
  return null;
}

/** A 401 or a licence refusal removes an open form. This stores it, so that it reopens when its user is back. */
export function useSessionEndRecovery(hasUnsavedWork: boolean, getSnapshot: () => ObjectFormSnapshot): void {
  const store = useAppStoreApi();
  const { services } = useAccount();

  const storeSnapshot = useEffectEvent((editedPlacement: PlacedGeometry | null) => {
    if (!hasUnsavedWork && !editedPlacement) return;
    const snapshot = getSnapshot();
    services.recovery
      .set('form', { ...snapshot, placement: editedPlacement ?? snapshot.placement })
      .catch(console.warn);
  });

  useEffect(() => {
    // The listener runs inside the state change, so its write is queued before the database is closed.
    return store.subscribe(({ session }, previousState) => {
      if (previousState.session.status === 'signedIn' && session.status !== 'signedIn') {
        storeSnapshot(getEditedPlacement(previousState.editingSession));
      }
    });
  }, [store]);
}
