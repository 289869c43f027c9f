import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAppStore } from '../../../store/hooks';

/** Runs the GPS while the caller is mounted and the app is in the foreground, so it stays locked under a form. */
export function useGpsWatch(): void {
  const watchGps = useAppStore((state) => state.watchGps);
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => setIsInBackground(status === 'background'));
    return () => subscription.remove();
  }, []);

  useEffect(() => (isInBackground ? undefined : watchGps()), [isInBackground, watchGps]);
}
