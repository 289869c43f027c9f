import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAccount, useAppStore } from '../../../store/hooks';
import { readRecoveredTrack } from '../services/trackRecovery';
import type { DrawingSession } from '../types/drawingSession';

/** Reopens the track that was being walked when the process ended. Call it once, from the stack's first screen. */
export function useTrackRecovery(): void {
  const navigation = useNavigation();
  const { services } = useAccount();
  const resumeDrawing = useAppStore((state) => state.resumeDrawing);

  const reopenTrack = useEffectEvent((session: DrawingSession | null) => {
    if (!session?.layer) return;
    const workspaceRoute = {
      key: 'recovered-track',
      name: 'Workspace',
      params: { projectId: session.layer.projectId },
    };
    resumeDrawing(session);
    // The track's form may have been recovered too, and has to stay in front of the map.
    navigation.dispatch((state) => {
      const upperRoutes = state.routes.slice(1).filter((route) => route.name !== 'Workspace');
      const routes = [...state.routes.slice(0, 1), workspaceRoute, ...upperRoutes];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  });

  useEffect(() => {
    void readRecoveredTrack(services.recovery).then(reopenTrack);
  }, [services]);
}
