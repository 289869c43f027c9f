import { createDrawingSession, createMeasuringSession } from '../modules/drawing/rules/sessionFactories';
import { replaceTrackRecord } from '../modules/drawing/services/trackRecovery';
import type { DrawingLayer, DrawingSession, SessionUpdater } from '../modules/drawing/types/drawingSession';
import type { SliceCreator } from './types';

export interface DrawingSlice {
  /** The workspace's drawing or measurement. A drawing stays here while its form is open. */
  drawingSession: DrawingSession | null;
  startDrawing(layer: DrawingLayer): void;
  startMeasuring(): void;
  resumeDrawing(session: DrawingSession): void;
  updateDrawing(updater: SessionUpdater): void;
  clearDrawing(): void;
}

export const createDrawingSlice: SliceCreator<DrawingSlice> = () => (set, get) => {
  const setSession = (drawingSession: DrawingSession | null): void => {
    const { account, drawingSession: previousSession } = get();
    set({ drawingSession });
    // A failed write leaves the track in memory, and the next vertex writes all of it again.
    if (account) replaceTrackRecord(account.services.recovery, previousSession, drawingSession).catch(console.warn);
  };

  return {
    drawingSession: null,
    startDrawing: (layer) => setSession(createDrawingSession(layer)),
    startMeasuring: () => setSession(createMeasuringSession()),
    resumeDrawing: setSession,
    updateDrawing: (updater) => {
      const { drawingSession } = get();
      if (drawingSession) setSession(updater(drawingSession));
    },
    clearDrawing: () => setSession(null),
  };
};
