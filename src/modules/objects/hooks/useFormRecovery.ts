import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAccount, useIsCrashLooping, useIsReadOnly } from '../../../store/hooks';
import type { ObjectFormSnapshot } from '../types/objectForm';

/** Reopens the form in the recovery record, as soon as the licence allows saving it. */
export function useFormRecovery(): void {
  const navigation = useNavigation();
  const { services } = useAccount();
  const isReadOnly = useIsReadOnly();
  const isCrashLooping = useIsCrashLooping();

  useEffect(() => {
    if (isReadOnly || isCrashLooping) return;
    void services.recovery.get<ObjectFormSnapshot>('form').then((snapshot) => {
      const isFormOpen = navigation.getState()?.routes.some((route) => route.name === 'ObjectForm');
      if (snapshot && !isFormOpen)
        navigation.navigate('ObjectForm', { mode: 'recover', objectId: snapshot.objectId, snapshot });
    });
  }, [isCrashLooping, isReadOnly, navigation, services]);
}
