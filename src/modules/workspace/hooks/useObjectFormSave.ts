import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAccount, useAppStoreApi } from '../../../store/hooks';
import { useFormat } from '../../common/hooks/useFormat';
import { showToast } from '../../common/toasts';
import { saveFormSession } from '../../objects/services/objectFormSession';
import type { ObjectFormSession, ObjectFormValues, PlacedGeometry } from '../../objects/types/objectForm';

export type SaveAction = 'save' | 'saveAndAddAnother';

interface ObjectFormSaveOptions {
  session: ObjectFormSession;
  form: UseFormReturn<ObjectFormValues>;
  placement: PlacedGeometry;
  onInvalid: () => void;
  onSaved: () => void;
}

interface ObjectFormSave {
  activeAction: SaveAction | null;
  saveError: unknown;
  saveObject: (action: SaveAction) => Promise<void>;
}

/** Validates and saves the form, then ends the drawing that led to it or starts the next one. */
export function useObjectFormSave({
  session,
  form,
  placement,
  onInvalid,
  onSaved,
}: ObjectFormSaveOptions): ObjectFormSave {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { services } = useAccount();
  const store = useAppStoreApi();
  const [activeAction, setActiveAction] = useState<SaveAction | null>(null);
  const [saveError, setSaveError] = useState<unknown>(null);
  // A second tap can arrive before the render that disables the buttons.
  const isSaving = useRef(false);

  const saveObject = async (action: SaveAction): Promise<void> => {
    if (isSaving.current) return;
    isSaving.current = true;
    Keyboard.dismiss();
    setSaveError(null);

    if (!(await form.trigger())) {
      isSaving.current = false;
      onInvalid();
      return;
    }

    setActiveAction(action);
    try {
      await saveFormSession(services, session, placement, form.getValues(), language);
    } catch (error) {
      isSaving.current = false;
      setActiveAction(null);
      setSaveError(error);
      return;
    }

    // The store belongs to the next user if the session ended during the save.
    if (store.getState().account?.services !== services) return;
    if (action === 'saveAndAddAnother') {
      store.getState().startDrawing(session.layer);
      showToast('success', t('form.savedAddNext'));
    } else if (!session.storedObject || session.isRecovered) {
      store.getState().clearDrawing();
    }
    onSaved();
  };

  return { activeAction, saveError, saveObject };
}
