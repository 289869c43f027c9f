import type { Control } from 'react-hook-form';

import type { FeatureObject, Layer, ObjectContent } from '../../../types/domain';

export type PlacedGeometry = Pick<ObjectContent, 'geometry' | 'gpsAccuracyMeters'>;

/** What a control holds. A number stays text until it is saved. */
export type FieldInput = string | boolean | null;
/** Keyed by `getInputKey`. */
export type FieldInputs = Record<string, FieldInput>;

export interface ObjectFormValues {
  inputs: FieldInputs;
  attachmentIds: string[];
  addedLinkObjectIds: string[];
  removedRelationIds: string[];
}

export type ObjectFormControl = Control<ObjectFormValues>;

/** Everything needed to open a form as it was. The recovery record holds one. */
export interface ObjectFormSnapshot {
  objectId: string;
  layerId: string;
  placement: PlacedGeometry;
  values: ObjectFormValues;
}

export interface ObjectFormSession {
  layer: Layer;
  /** Null while the object is being created. */
  storedObject: FeatureObject | null;
  initialSnapshot: ObjectFormSnapshot;
  isRecovered: boolean;
}

export type ObjectFormSource =
  | ({ mode: 'create'; layerId: string } & PlacedGeometry)
  | { mode: 'edit'; objectId: string }
  | { mode: 'recover'; objectId: string; snapshot: ObjectFormSnapshot };

/** What the geometry editor and the link picker merge into the params of the form under them. */
export interface ObjectFormResults {
  editedGeometry?: PlacedGeometry;
  pickedObject?: { localId: string };
}
