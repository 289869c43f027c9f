import { NavigationContainer } from '@react-navigation/native';

import { navigationTheme } from '../config/libraryThemes';
import RootStack from './RootStack';

export default function AppNavigator() {
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <RootStack />
    </NavigationContainer>
  );
}
