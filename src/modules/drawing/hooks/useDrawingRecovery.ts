import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import { useAccount, useAppStoreApi, useIsCrashLooping, useIsReadOnly } from '../../../store/hooks';
import { readRecoveredDrawing } from '../services/drawingRecovery';
import type { DrawingSession } from '../types/drawingSession';

/** Reopens the store's drawing, or else the one in the recovery record. Call it from the first screen. */
export function useDrawingRecovery(): void {
  const navigation = useNavigation();
  const { services } = useAccount();
  const store = useAppStoreApi();
  const isReadOnly = useIsReadOnly();
  const isCrashLooping = useIsCrashLooping();
  const hasRecoveredRef = useRef(false);

  const reopenDrawing = useEffectEvent((session: DrawingSession | null) => {
    if (!session?.layer) return;
    const workspaceRoute = {
      key: 'recovered-drawing',
      name: 'Workspace',
      params: { projectId: session.layer.projectId },
    };
    store.getState().resumeDrawing(session);
    // The drawing's form may have been recovered too, and has to stay in front of the map.
    navigation.dispatch((state) => {
      const upperRoutes = state.routes.slice(1).filter((route) => route.name !== 'Workspace');
      const routes = [...state.routes.slice(0, 1), workspaceRoute, ...upperRoutes];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  });

  useEffect(() => {
    if (isCrashLooping) return;
    // The store outlives the navigator, which starts again after a crash or when Android recreates the activity.
    const { drawingSession, clearDrawing } = store.getState();
    // The record waits for a licence that allows saving it.
    if (hasRecoveredRef.current || (isReadOnly && !drawingSession)) return;
    hasRecoveredRef.current = true;
    if (drawingSession?.purpose === 'measure') clearDrawing();
    void readRecoveredDrawing(services.recovery).then((recovered) =>
      reopenDrawing(drawingSession?.layer ? drawingSession : recovered),
    );
  }, [isCrashLooping, isReadOnly, services, store]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      store.getState().updateDrawingRecord(status === 'background'),
    );
    return () => subscription.remove();
  }, [store]);
}
