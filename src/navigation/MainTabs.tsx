import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, spacing, textStyles } from '../config/theme';
import { Icon, KeepAwake, type IconName } from '../modules/common/components';
import { usePendingCounts } from '../modules/common/hooks/usePendingCounts';
import { useDrawingRecovery } from '../modules/drawing/hooks/useDrawingRecovery';
import { useFormRecovery } from '../modules/objects/hooks/useFormRecovery';
import ProjectListScreen from '../modules/projects/screens/ProjectListScreen';
import SettingsScreen from '../modules/settings/screens/SettingsScreen';
import SyncCenterScreen from '../modules/sync/screens/SyncCenterScreen';
import { useAppStore } from '../store/hooks';
import type { TabParamList } from '../types/navigation';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 60;

export default function MainTabs() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const pendingCount = usePendingCounts()?.total ?? 0;
  const isSyncing = useAppStore((state) => state.syncProgress !== null);
  useFormRecovery();
  useDrawingRecovery();

  return (
    <>
      {isSyncing && <KeepAwake />}
      <Tab.Navigator
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: colors.textSecondary,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: textStyles.captionStrong,
          tabBarBadgeStyle: styles.badge,
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        }}
      >
        <Tab.Screen
          name="Projects"
          component={ProjectListScreen}
          options={buildTabOptions(t('common.tabs.projects'), 'map')}
        />
        <Tab.Screen
          name="Sync"
          component={SyncCenterScreen}
          options={{ ...buildTabOptions(t('common.tabs.sync'), 'sync'), tabBarBadge: pendingCount || undefined }}
        />
        <Tab.Screen
          name="Settings"
          component={SettingsScreen}
          options={buildTabOptions(t('common.tabs.settings'), 'settings')}
        />
      </Tab.Navigator>
    </>
  );
}

function buildTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color }) => <Icon name={icon} color={color} /> };
}

const styles = StyleSheet.create({
  badge: {
    end: -spacing.sm,
    // The default height is fixed, and clips large text.
    height: 'auto',
    borderRadius: radius.pill,
    fontSize: textStyles.caption.fontSize,
    fontWeight: textStyles.captionStrong.fontWeight,
  },
});
