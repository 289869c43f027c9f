import { useEffect, useEffectEvent } from 'react';

import { useAccount, useAppStoreApi } from '../../../store/hooks';
import type { ObjectFormSnapshot } from '../types/objectForm';

/** A 401 or a licence refusal removes an open form. This stores it, so that it reopens when its user is back. */
export function useSessionEndRecovery(hasUnsavedWork: boolean, getSnapshot: () => ObjectFormSnapshot): void {
  const store = useAppStoreApi();
  const { services } = useAccount();

  const storeSnapshot = useEffectEvent(() => {
    if (hasUnsavedWork) services.recovery.set('form', getSnapshot()).catch(console.warn);
  });

  useEffect(() => {
    // The listener runs inside the state change, so its write is queued before the database is closed.
    return store.subscribe(({ session }, { session: previousSession }) => {
      if (previousSession.status === 'signedIn' && session.status !== 'signedIn') storeSnapshot();
    });
  }, [store]);
}
