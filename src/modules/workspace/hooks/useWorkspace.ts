import type { Position } from 'geojson';
import { useRef, useState, type RefObject } from 'react';

import { useAppStore } from '../../../store/hooks';
import type { Layer, Project } from '../../../types/domain';
import { useLayerVisibility } from '../../map/hooks/useVisibleLayers';
import type { MapCamera, ObjectFilter, ObjectSummary, Viewport } from '../../map/types';
import { NO_FILTER, toObjectFilter, type ListFilter } from '../utils/listFilter';
import { useMapFocus, type MapFocus } from './useMapFocus';

/** The sheet or search page that is open over the map. */
export type WorkspacePanel =
  | { kind: 'layers' | 'layerChooser' | 'objectList' | 'addressSearch' }
  | { kind: 'tappedObjects'; objects: ObjectSummary[]; position: Position };

export interface Workspace {
  project: Project;
  layers: Layer[];
  focus: MapFocus;
  viewport: Viewport | null;
  setViewport(viewport: Viewport): void;
  panel: WorkspacePanel | null;
  setPanel(panel: WorkspacePanel | null): void;
  listFilter: ListFilter;
  setListFilter(filter: ListFilter): void;
  mapFilter: ObjectFilter;
  handleObjectsPress(objects: ObjectSummary[], position: Position): void;
  startDrawing(layer: Layer): void;
  startMeasuring(): void;
  showProject(): void;
}

/** The state of the map screen, and the ref to put on its map. */
export function useWorkspace(project: Project): [Workspace, RefObject<MapCamera | null>] {
  const cameraRef = useRef<MapCamera>(null);
  const focus = useMapFocus(cameraRef);
  const { layers = [], visibleLayers, setLayerVisible } = useLayerVisibility(project.id);
  const startDrawingSession = useAppStore((state) => state.startDrawing);
  const startMeasuringSession = useAppStore((state) => state.startMeasuring);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [panel, setPanel] = useState<WorkspacePanel | null>(null);
  const [listFilter, setListFilter] = useState(NO_FILTER);

  const workspace: Workspace = {
    project,
    layers,
    focus,
    viewport,
    setViewport,
    panel,
    setPanel,
    listFilter,
    setListFilter,
    mapFilter: toObjectFilter(listFilter, layers, visibleLayers),

    handleObjectsPress: (objects, position) => {
      const [firstObject] = objects;
      if (firstObject && objects.length === 1) focus.selectObject(firstObject.localId, position);
      else focus.clearSelection();
      if (objects.length > 1) setPanel({ kind: 'tappedObjects', objects, position });
    },

    startDrawing: (layer) => {
      // Nothing may hide the new object once it is saved, or the objects that its vertices snap to.
      setLayerVisible(layer.id, true);
      setListFilter(NO_FILTER);
      focus.clearSelection();
      startDrawingSession(layer);
    },

    startMeasuring: () => {
      focus.clearSelection();
      startMeasuringSession();
    },

    showProject: () => cameraRef.current?.showBounds(project.extent),
  };
  return [workspace, cameraRef];
}
