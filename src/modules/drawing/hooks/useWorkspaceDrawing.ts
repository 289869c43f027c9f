import { useAppStore } from '../../../store/hooks';
import type { DrawingController, DrawingHost } from '../types/drawingController';
import { useDrawingController } from './useDrawingController';

/** Controls the drawing or measurement that the store holds. */
export function useWorkspaceDrawing(host: DrawingHost): DrawingController {
  const session = useAppStore((state) => state.drawingSession);
  const updateSession = useAppStore((state) => state.updateDrawing);
  const onClose = useAppStore((state) => state.clearDrawing);

  return useDrawingController({ ...host, session, updateSession, onClose });
}
