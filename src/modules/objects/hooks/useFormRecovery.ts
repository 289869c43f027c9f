import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAccount } from '../../../store/hooks';
import type { ObjectFormSnapshot } from '../types/objectForm';

/** Reopens a form that was interrupted: the system ended the app behind a photo picker, or the session ended. */
export function useFormRecovery(): void {
  const navigation = useNavigation();
  const { services } = useAccount();

  useEffect(() => {
    void services.recovery.get<ObjectFormSnapshot>('form').then((snapshot) => {
      if (snapshot) navigation.navigate('ObjectForm', { mode: 'recover', objectId: snapshot.objectId, snapshot });
    });
  }, [navigation, services]);
}
