import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useEffect } from 'react';

import App from '../../../App';
import TestAccountChooser from '../../auth/TestAccountChooser';
import { useDeviceState } from '../device/deviceState';
import { previewPlatform } from '../previewPlatform';

function SystemBars() {
  const isOnline = useDeviceState((state) => state.isOnline);
  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar">
        <span className="clock" />
        <MaterialIcons name={isOnline ? 'signal-cellular-4-bar' : 'airplanemode-active'} size={15} />
        <MaterialIcons name="battery-full" size={15} />
      </div>
      <div className="home-indicator" />
    </div>
  );
}

/** The app under a simulated status bar and home indicator. */
export default function PhoneScreen() {
  const fontScale = useDeviceState((state) => state.fontScale);
  useEffect(() => document.body.style.setProperty('--font-scale', `${fontScale * 100}%`), [fontScale]);

  return (
    <>
      <App platform={previewPlatform} />
      <TestAccountChooser />
      <SystemBars />
    </>
  );
}
