import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { MAX_PHOTOS_PER_OBJECT } from '../../../config/limits';
import type { PickedPhotoUri } from '../../../platform/types';
import { AppError } from '../../../services/AppError';
import { useAccount, useAppStoreApi, usePlatform } from '../../../store/hooks';

export type PhotoOrigin = 'camera' | 'gallery';
export type PhotoProblem = 'cameraDenied' | 'galleryDenied' | 'tooLarge' | 'unreadable' | 'addFailed';

interface PhotoPickerOptions {
  projectId: string;
  objectId: string;
  attachmentIds: string[];
  /** Whether the form was reopened from its recovery record. */
  isRecovered: boolean;
  /** Returns the JSON value that reopens the form if the system ends the app while a picker is open. */
  getRecoveryRecord: () => unknown;
  onAdd: (attachmentId: string) => void;
}

export interface PhotoPicker {
  /** The picker that is open, or whose photos are being stored. */
  activeOrigin: PhotoOrigin | null;
  problem: PhotoProblem | null;
  addPhotos: (origin: PhotoOrigin) => Promise<void>;
}

/** Adds photos to a form. When the form closes, deletes the files that no saved object lists. */
export function usePhotoPicker(options: PhotoPickerOptions): PhotoPicker {
  const { projectId, objectId, attachmentIds, isRecovered, getRecoveryRecord, onAdd } = options;
  const { services } = useAccount();
  const store = useAppStoreApi();
  const { photoSource } = usePlatform();
  const [activeOrigin, setActiveOrigin] = useState<PhotoOrigin | null>(isRecovered ? 'camera' : null);
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  const listedIds = useRef(new Set(attachmentIds));
  const isPickerOpen = useRef(false);
  const remainingCount = MAX_PHOTOS_PER_OBJECT - attachmentIds.length;

  const importPhotos = async (uris: PickedPhotoUri[]): Promise<void> => {
    // Some Android galleries ignore the selection limit.
    for (const uri of uris.slice(0, remainingCount)) {
      if (uri === null) {
        setProblem('unreadable');
        continue;
      }
      try {
        const attachmentId = await services.attachments.importPhoto(uri, { projectId, objectId });
        listedIds.current.add(attachmentId);
        onAdd(attachmentId);
      } catch (error) {
        setProblem(error instanceof AppError && error.code === 'photoTooLarge' ? 'tooLarge' : 'addFailed');
      }
    }
  };

  const addPhotos = async (origin: PhotoOrigin): Promise<void> => {
    if (isPickerOpen.current) return;
    isPickerOpen.current = true;
    setActiveOrigin(origin);
    setProblem(null);
    try {
      await services.recovery.set('form', getRecoveryRecord());
      const result = await (origin === 'camera' ? photoSource.takePhoto() : photoSource.pickPhotos(remainingCount));
      if (result.status === 'denied') setProblem(`${origin}Denied`);
      else await importPhotos(result.uris);
    } catch {
      setProblem('addFailed');
    }
    isPickerOpen.current = false;
    setActiveOrigin(null);
    if (store.getState().session.status === 'signedIn') await services.recovery.delete('form');
  };

  const handlePendingPhotos = useEffectEvent(importPhotos);

  useEffect(() => {
    if (!isRecovered) return;
    photoSource
      .getPendingPhotoUris()
      .then((uris) => handlePendingPhotos(uris))
      .catch(() => setProblem('addFailed'))
      .finally(() => setActiveOrigin(null));
  }, [isRecovered, photoSource]);

  useEffect(() => {
    const ids = listedIds.current;
    return () => {
      // The record and its photos have to outlive an unmount that the user did not choose:
      // Android destroying the activity behind a picker, or the end of the session.
      if (isPickerOpen.current || store.getState().session.status !== 'signedIn') return;
      services.recovery
        .delete('form')
        .then(() => services.attachments.removeUnsaved([...ids]))
        .catch(console.warn);
    };
  }, [services, store]);

  return { activeOrigin, problem, addPhotos };
}
