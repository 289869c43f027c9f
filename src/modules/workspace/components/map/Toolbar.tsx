import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../../../config/theme';
import { useAppStore, useIsReadOnly } from '../../../../store/hooks';
import { usePendingCounts } from '../../../common/hooks/usePendingCounts';
import { showTooltip } from '../../../common/toasts';
import ToolbarButton from './ToolbarButton';

interface ToolbarProps {
  projectId: string;
  onLayout: (event: LayoutChangeEvent) => void;
  onAdd: () => void;
  onSearchAddress: () => void;
  onSync: () => void;
}

export default function Toolbar({ projectId, onLayout, onAdd, onSearchAddress, onSync }: ToolbarProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useAppStore((state) => state.isOnline);
  const isReadOnly = useIsReadOnly();
  const pendingCount = usePendingCounts(projectId)?.total ?? 0;

  return (
    <View role="toolbar" style={[styles.toolbar, { paddingBottom: insets.bottom }]} onLayout={onLayout}>
      <ToolbarButton
        icon="add-location-alt"
        label={t('map.toolbar.add')}
        color={colors.accent}
        disabledHint={isReadOnly ? t('common.readOnly') : undefined}
        onPress={onAdd}
      />
      {/* Selecting is what a tap on the map does whenever nothing is being drawn. */}
      <ToolbarButton
        icon="touch-app"
        label={t('map.toolbar.select')}
        onPress={() => showTooltip(t('map.toolbar.selectHint'))}
      />
      <ToolbarButton
        icon="search"
        label={t('map.toolbar.address')}
        disabledHint={isOnline ? undefined : t('map.toolbar.addressOffline')}
        onPress={onSearchAddress}
      />
      <ToolbarButton
        icon="sync"
        label={t('map.toolbar.sync')}
        disabledHint={isOnline ? undefined : t('map.toolbar.syncOffline')}
        badge={
          pendingCount > 0
            ? { count: pendingCount, label: t('map.toolbar.pendingCount', { count: pendingCount }) }
            : undefined
        }
        onPress={onSync}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
});
