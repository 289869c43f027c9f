import { BackHandler, type HardwareBackPressEvent } from 'react-native';

type BackListener = (event: HardwareBackPressEvent) => boolean | null | undefined;

/**
 * Makes the Escape key Android's back button; the `BackHandler` of react-native-web only logs an error.
 * React Navigation and Paper do not subscribe in a browser, so Escape closes neither a screen nor a dialog.
 */
export function installBackButton(): void {
  const listeners = new Set<BackListener>();

  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  };

  // A text input of react-native-web stops the propagation of its key events, so this listens in the capture phase.
  window.addEventListener(
    'keydown',
    ({ key, timeStamp }) => {
      if (key !== 'Escape') return;
      // As on Android, the newest listener comes first, and one that returns true consumes the event.
      for (const listener of [...listeners].reverse()) {
        if (listener({ type: 'hardwareBackPress', timeStamp })) return;
      }
    },
    { capture: true },
  );
}
