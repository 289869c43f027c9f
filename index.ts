import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import App from './App';
import { environment, requireHttpsUrl } from './src/config/environment';
import { createNativePlatform } from './src/platform/createNativePlatform';

const platform = createNativePlatform(requireHttpsUrl(environment.apiBaseUrl));

registerRootComponent(() => createElement(App, { platform }));
