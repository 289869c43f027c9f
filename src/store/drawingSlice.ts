import { createDrawingSession, createMeasuringSession } from '../modules/drawing/rules/sessionFactories';
import { pauseRecording } from '../modules/drawing/rules/sessionOperations';
import { replaceDrawingRecord } from '../modules/drawing/services/drawingRecovery';
import type { DrawingLayer, DrawingSession, SessionUpdater } from '../modules/drawing/types/drawingSession';
import type { SliceCreator } from './types';

export interface DrawingSlice {
  /** The workspace's drawing or measurement. A drawing stays here while its form is open. */
  drawingSession: DrawingSession | null;
  /** A copy of the open geometry editor's session, for the recovery record of the form under it. */
  editingSession: DrawingSession | null;
  startDrawing(layer: DrawingLayer): void;
  startMeasuring(): void;
  resumeDrawing(session: DrawingSession): void;
  updateDrawing(updater: SessionUpdater): void;
  /** Pauses and stores the drawing, so that it reopens after the user has signed in again. */
  interruptDrawing(): void;
  /** Keeps a recovery record of any drawing while the app is in the background, where the system can end it. */
  updateDrawingRecord(isInBackground: boolean): void;
  clearDrawing(): void;
  setEditingSession(session: DrawingSession | null): void;
}

export const createDrawingSlice: SliceCreator<DrawingSlice> = () => (set, get) => {
  const storeRecord = (session: DrawingSession | null): void => {
    const { account, drawingSession: previousSession } = get();
    // A failed write leaves the track in memory, and the next vertex writes all of it again.
    if (account) replaceDrawingRecord(account.services.recovery, previousSession, session).catch(console.warn);
  };

  const setSession = (drawingSession: DrawingSession | null): void => {
    storeRecord(drawingSession);
    set({ drawingSession });
  };

  return {
    drawingSession: null,
    editingSession: null,
    startDrawing: (layer) => setSession(createDrawingSession(layer)),
    startMeasuring: () => setSession(createMeasuringSession()),
    resumeDrawing: setSession,
    updateDrawing: (updater) => {
      const { drawingSession } = get();
      if (drawingSession) setSession(updater(drawingSession));
    },
    interruptDrawing: () => get().updateDrawing((session) => ({ ...pauseRecording(session), isInterrupted: true })),
    updateDrawingRecord: (isInBackground) => {
      const { drawingSession } = get();
      storeRecord(drawingSession && isInBackground ? { ...drawingSession, isInterrupted: true } : drawingSession);
    },
    clearDrawing: () => setSession(null),
    setEditingSession: (editingSession) => set({ editingSession }),
  };
};
