import { useCallback, useEffect, useRef, useState } from 'react';
import { createStore } from 'zustand';

import type { CameraState, DrawingController } from '../types/drawingController';
import type { DrawingCamera } from '../types/drawingSession';

const THROTTLE_INTERVAL_MS = 100;

export function useCameraStore(): Pick<DrawingController, 'cameraStore' | 'handleCameraChange'> {
  const [cameraStore] = useState(() => createStore<CameraState>(() => ({ camera: null, throttledCamera: null })));
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(
    () => () => {
      clearTimeout(timerRef.current);
      timerRef.current = undefined;
    },
    [],
  );

  const handleCameraChange = useCallback(
    (camera: DrawingCamera) => {
      cameraStore.setState((state) => ({ camera, throttledCamera: state.throttledCamera ?? camera }));
      timerRef.current ??= setTimeout(() => {
        timerRef.current = undefined;
        cameraStore.setState((state) => ({ throttledCamera: state.camera }));
      }, THROTTLE_INTERVAL_MS);
    },
    [cameraStore],
  );

  return { cameraStore, handleCameraChange };
}
