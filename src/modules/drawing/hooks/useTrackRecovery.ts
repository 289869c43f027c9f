import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAccount, useAppStoreApi } from '../../../store/hooks';
import { readRecoveredTrack } from '../services/trackRecovery';
import type { DrawingSession } from '../types/drawingSession';

/** Reopens the store's drawing, or the track being walked when the process ended. Call it from the first screen. */
export function useTrackRecovery(): void {
  const navigation = useNavigation();
  const { services } = useAccount();
  const store = useAppStoreApi();

  const reopenDrawing = useEffectEvent((session: DrawingSession | null) => {
    if (!session?.layer) return;
    const workspaceRoute = {
      key: 'recovered-track',
      name: 'Workspace',
      params: { projectId: session.layer.projectId },
    };
    store.getState().resumeDrawing(session);
    // The track's form may have been recovered too, and has to stay in front of the map.
    navigation.dispatch((state) => {
      const upperRoutes = state.routes.slice(1).filter((route) => route.name !== 'Workspace');
      const routes = [...state.routes.slice(0, 1), workspaceRoute, ...upperRoutes];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  });

  useEffect(() => {
    // The store outlives the navigator, which starts again after a crash or when Android recreates the activity.
    const { drawingSession, clearDrawing } = store.getState();
    if (drawingSession?.purpose === 'measure') clearDrawing();
    void readRecoveredTrack(services.recovery).then((track) => reopenDrawing(drawingSession ?? track));
  }, [services, store]);
}
