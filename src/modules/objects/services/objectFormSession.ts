import type { AccountServices } from '../../../services/createAccountServices';
import type { Attributes, Language, Layer } from '../../../types/domain';
import type {
  ObjectFormSession,
  ObjectFormSnapshot,
  ObjectFormSource,
  ObjectFormValues,
  PlacedGeometry,
} from '../types/objectForm';
import { getDefaultAttributes, getToday } from '../utils/attributeDefaults';
import { applyFieldInputs, toFieldInputs } from '../utils/fieldInputs';

/** Reads what the form of `objectId` starts from and locks the object. Returns null if it no longer exists. */
export async function openFormSession(
  services: AccountServices,
  objectId: string,
  source: ObjectFormSource,
  language: Language,
): Promise<ObjectFormSession | null> {
  const storedObject = await services.objects.openForEditing(objectId);

  if (source.mode === 'recover') {
    const layer = await services.layers.get(source.snapshot.layerId);
    if (layer) return { layer, storedObject, initialSnapshot: source.snapshot, isRecovered: true };
    // A record without its layer can never be saved, and would reopen at every launch.
    await services.recovery.delete('form');
    return null;
  }

  const origin = source.mode === 'create' ? source : storedObject;
  const layer = origin && (await services.layers.get(origin.layerId));
  if (!origin || !layer) return null;

  const attributes = storedObject?.attributes ?? (await readDefaultAttributes(services, layer));
  const initialSnapshot: ObjectFormSnapshot = {
    objectId,
    layerId: layer.id,
    placement: { geometry: origin.geometry, gpsAccuracyMeters: origin.gpsAccuracyMeters },
    values: {
      inputs: toFieldInputs(layer.fields, attributes, language),
      attachmentIds: storedObject?.attachmentIds ?? [],
      addedLinkObjectIds: [],
      removedRelationIds: [],
    },
  };
  return { layer, storedObject, initialSnapshot, isRecovered: false };
}

/** Stores the form's valid `values`. A new object's values become the last values of its layer. */
export async function saveFormSession(
  services: AccountServices,
  { layer, storedObject, initialSnapshot }: ObjectFormSession,
  placement: PlacedGeometry,
  { inputs, ...photosAndLinks }: ObjectFormValues,
  language: Language,
): Promise<void> {
  const attributes = applyFieldInputs(layer.fields, inputs, storedObject?.attributes ?? {}, language);
  // Written first, so that a rejection always means that the object is not saved.
  if (!storedObject) await services.keyValues.set(getLastValuesKey(layer), attributes);
  await services.objects.save({
    localId: initialSnapshot.objectId,
    projectId: layer.projectId,
    layerId: layer.id,
    attributes,
    ...placement,
    ...photosAndLinks,
  });
}

async function readDefaultAttributes(services: AccountServices, layer: Layer): Promise<Attributes> {
  const lastAttributes = await services.keyValues.get<Attributes>(getLastValuesKey(layer));
  return getDefaultAttributes(layer.fields, lastAttributes ?? {}, getToday());
}

function getLastValuesKey(layer: Layer): string {
  return `lastValues:${layer.id}`;
}
