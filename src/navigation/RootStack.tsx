import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';

import PhotoViewerScreen from '../modules/attachments/screens/PhotoViewerScreen';
import DownloadScreen from '../modules/projects/screens/DownloadScreen';
import ConflictScreen from '../modules/sync/screens/ConflictScreen';
import PendingListScreen from '../modules/sync/screens/PendingListScreen';
import SyncCenterScreen from '../modules/sync/screens/SyncCenterScreen';
import TeamScreen from '../modules/sync/screens/TeamScreen';
import GeometryEditorScreen from '../modules/workspace/screens/GeometryEditorScreen';
import LinkPickerScreen from '../modules/workspace/screens/LinkPickerScreen';
import ObjectFormScreen from '../modules/workspace/screens/ObjectFormScreen';
import WorkspaceScreen from '../modules/workspace/screens/WorkspaceScreen';
import type { RootStackParamList } from '../types/navigation';
import MainTabs from './MainTabs';

const Stack = createStackNavigator<RootStackParamList>();

export default function RootStack() {
  return (
    // Android rebuilds a native map, with all its children, each time that its screen is detached.
    <Stack.Navigator detachInactiveScreens={false} screenOptions={{ headerShown: false, cardStyle: styles.card }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Download" component={DownloadScreen} />
      <Stack.Screen name="Workspace" component={WorkspaceScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="ObjectForm" component={ObjectFormScreen} />
      <Stack.Screen name="GeometryEditor" component={GeometryEditorScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="LinkPicker" component={LinkPickerScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{ gestureEnabled: false, animation: 'fade' }}
      />
      <Stack.Screen name="SyncCenter" component={SyncCenterScreen} />
      <Stack.Screen name="PendingList" component={PendingListScreen} />
      <Stack.Screen name="Conflict" component={ConflictScreen} />
      <Stack.Screen name="Team" component={TeamScreen} />
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
