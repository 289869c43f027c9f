import type { ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';

import { paperTheme } from '../config/libraryThemes';
import { Icon, type IconName } from '../modules/common/components';
import type { DevicePlatform } from '../platform/types';
import { PlatformContext, StoreContext } from '../store/contexts';
import type { AppStore } from '../store/createAppStore';
import ToastHost from './ToastHost';

const PAPER_SETTINGS = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Icon name={name as IconName} size={size} color={color} />
  ),
};

interface AppProvidersProps {
  platform: DevicePlatform;
  store: AppStore;
  children: ReactNode;
}

export default function AppProviders({ platform, store, children }: AppProvidersProps) {
  return (
    <PlatformContext value={platform}>
      <StoreContext value={store}>
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
          {children}
        </PaperProvider>
        <ToastHost />
      </StoreContext>
    </PlatformContext>
  );
}
