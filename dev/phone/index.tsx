import { registerRootComponent } from 'expo';

import App from '../../App';
import { createNativePlatform } from '../../src/platform/createNativePlatform';
import type { DevicePlatform } from '../../src/platform/types';
import TestAccountChooser from '../auth/TestAccountChooser';
import { requestTestIdToken } from '../auth/testSignIn';

const platform: DevicePlatform = {
  ...createNativePlatform(process.env.EXPO_PUBLIC_DEV_API_URL ?? 'http://127.0.0.1:8000'),
  googleTokenProvider: { requestIdToken: () => requestTestIdToken() },
};

function DevelopmentApp() {
  return (
    <>
      <App platform={platform} />
      <TestAccountChooser />
    </>
  );
}

registerRootComponent(DevelopmentApp);
