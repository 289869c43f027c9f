import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { MAX_PHOTOS_PER_OBJECT } from '../../../config/limits';
import type { PickedPhotoUri } from '../../../platform/types';
import { AppError } from '../../../services/AppError';
import { useAccount, usePlatform } from '../../../store/hooks';

export type PhotoOrigin = 'camera' | 'gallery';
export type PhotoErrorCode = 'cameraDenied' | 'galleryDenied' | 'tooLarge' | 'unreadable' | 'addFailed';

interface PhotoPickerOptions {
  projectId: string;
  objectId: string;
  attachmentIds: string[];
  /** Whether the form was reopened from its recovery record. */
  isRecovered: boolean;
  /** Awaited before a picker opens, since the system can end the app behind it. */
  onOpen: () => Promise<void>;
  /** Called once the photos of a picker are added. */
  onClose: () => Promise<void>;
  onAdd: (attachmentId: string) => void;
}

export interface PhotoPicker {
  /** The picker that is open, or whose photos are being stored. */
  activeOrigin: PhotoOrigin | null;
  errorCode: PhotoErrorCode | null;
  addPhotos: (origin: PhotoOrigin) => Promise<void>;
}

/** Adds photos to a form. */
export function usePhotoPicker(options: PhotoPickerOptions): PhotoPicker {
  const { projectId, objectId, attachmentIds, isRecovered, onOpen, onClose, onAdd } = options;
  const { services } = useAccount();
  const { photoSource } = usePlatform();
  const [activeOrigin, setActiveOrigin] = useState<PhotoOrigin | null>(isRecovered ? 'camera' : null);
  const [errorCode, setErrorCode] = useState<PhotoErrorCode | null>(null);
  const isPickerOpen = useRef(false);
  const remainingCount = MAX_PHOTOS_PER_OBJECT - attachmentIds.length;

  const importPhotos = async (uris: PickedPhotoUri[]): Promise<void> => {
    // Some Android galleries ignore the selection limit.
    for (const uri of uris.slice(0, remainingCount)) {
      if (uri === null) {
        setErrorCode('unreadable');
        continue;
      }
      try {
        onAdd(await services.attachments.importPhoto(uri, { projectId, objectId }));
      } catch (error) {
        setErrorCode(error instanceof AppError && error.code === 'photoTooLarge' ? 'tooLarge' : 'addFailed');
      }
    }
  };

  const addPhotos = async (origin: PhotoOrigin): Promise<void> => {
    if (isPickerOpen.current) return;
    isPickerOpen.current = true;
    setActiveOrigin(origin);
    setErrorCode(null);
    try {
      await onOpen();
      const result = await (origin === 'camera' ? photoSource.takePhoto() : photoSource.pickPhotos(remainingCount));
      if (result.status === 'denied') setErrorCode(`${origin}Denied`);
      else await importPhotos(result.uris);
    } catch {
      setErrorCode('addFailed');
    }
    isPickerOpen.current = false;
    setActiveOrigin(null);
    await onClose().catch(console.warn);
  };

  const handlePendingPhotos = useEffectEvent(async (uris: PickedPhotoUri[]) => {
    await importPhotos(uris);
    await onClose();
  });

  useEffect(() => {
    if (!isRecovered) return;
    photoSource
      .getPendingPhotoUris()
      .then((uris) => handlePendingPhotos(uris))
      .catch(() => setErrorCode('addFailed'))
      .finally(() => setActiveOrigin(null));
  }, [isRecovered, photoSource]);

  return { activeOrigin, errorCode, addPhotos };
}
