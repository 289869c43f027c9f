import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useAccount, useAppStoreApi, useIsReadOnly } from '../../../store/hooks';
import { showToast } from '../../common/toasts';
import { findLastValidEdit } from '../../drawing/rules/sketchGeometry';
import type { DrawingSession } from '../../drawing/types/drawingSession';
import { FormRecoveryRecord, type FormInterruption } from '../../objects/services/FormRecoveryRecord';
import type { ObjectFormSession, ObjectFormSnapshot } from '../../objects/types/objectForm';

interface FormRecoveryOptions {
  session: ObjectFormSession;
  hasUnsavedWork: boolean;
  getSnapshot: () => ObjectFormSnapshot;
}

interface FormRecovery {
  record: FormRecoveryRecord;
  /** Whether the licence expired under the form, so that closing it keeps its work for after the renewal. */
  isKeptOnClose: boolean;
}

/** Stores a form whenever it can disappear without its user's choice, and cleans up once the user has left it. */
export function useFormRecoveryRecord({ session, hasUnsavedWork, getSnapshot }: FormRecoveryOptions): FormRecovery {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key: routeKey } = useRoute();
  const store = useAppStoreApi();
  const { services } = useAccount();
  const isReadOnly = useIsReadOnly();
  const isKeptOnClose = isReadOnly && hasUnsavedWork;

  const [record] = useState(() => new FormRecoveryRecord(services.recovery, getSnapshot, session.isRecovered));
  useEffect(() => record.setSnapshotGetter(getSnapshot), [record, getSnapshot]);

  const storeWork = useEffectEvent((interruption: FormInterruption, editingSession: DrawingSession | null) => {
    const editorPlacement = editingSession && findLastValidEdit(editingSession);
    if (!hasUnsavedWork && !editorPlacement && !record.isPickerOpen) return;
    record.beginInterruption(interruption, editorPlacement).catch(console.warn);
  });

  const isInStack = () => navigation.getState()?.routes.some((route) => route.key === routeKey);

  // A removed form stays mounted during its closing animation, in which it must not be stored again.
  const handleBlur = useEffectEvent(() => {
    if (!isInStack() && !isKeptOnClose) record.close().catch(console.warn);
  });
  useEffect(() => navigation.addListener('blur', () => handleBlur()), [navigation]);

  const handleUnmount = useEffectEvent(() => {
    const { session: accountSession, editingSession } = store.getState();
    if (accountSession.status !== 'signedIn') return;
    // A crash, or Android recreating the activity, unmounts the form and leaves its route in the stack.
    if (isInStack()) return storeWork('unmount', editingSession);
    if (isKeptOnClose) {
      showToast('info', t('form.keptForRenewal'));
      return storeWork('unmount', null);
    }
    record
      .close()
      .then(() => services.attachments.removeUnsaved(session.initialSnapshot.objectId))
      .then(() => services.objects.adoptDeferredCopies())
      .catch(console.warn);
  });

  useEffect(() => {
    // The listener runs inside the state change, so its write is queued before the database is closed.
    const unsubscribe = store.subscribe((state, previousState) => {
      if (previousState.session.status === 'signedIn' && state.session.status !== 'signedIn') {
        storeWork('sessionEnd', previousState.editingSession);
      }
    });
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') storeWork('background', store.getState().editingSession);
      if (status === 'active') record.endInterruption('background').catch(console.warn);
    });
    return () => {
      unsubscribe();
      subscription.remove();
      handleUnmount();
    };
  }, [record, store]);

  return { record, isKeptOnClose };
}
