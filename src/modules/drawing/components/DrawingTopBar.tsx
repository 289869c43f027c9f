import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layerColors, radius, shadows, spacing, TOUCH_TARGET } from '../../../config/theme';
import { AppText, Banner, Icon, IconButton } from '../../common/components';
import { GEOMETRY_ICONS } from '../../common/geometryIcons';
import { useDrawingNotice } from '../hooks/useDrawingNotice';
import type { DrawingViewProps } from '../types/drawingController';

interface DrawingTopBarProps extends DrawingViewProps {
  onClosePress: () => void;
  onToolsPress: () => void;
}

export default function DrawingTopBar({ controller, session, onClosePress, onToolsPress }: DrawingTopBarProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const notice = useDrawingNotice({ controller, session });
  const { layer } = session;

  return (
    <View style={[styles.frame, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.row}>
        <IconButton
          variant="floating"
          icon="close"
          label={t(`drawing.close.${session.purpose}`)}
          onPress={onClosePress}
        />
        <View style={styles.pill}>
          <Icon
            size={20}
            name={layer ? GEOMETRY_ICONS[layer.geometryType] : 'straighten'}
            color={layer ? layerColors[layer.color] : colors.accent}
          />
          <AppText variant="bodyStrong" role="heading" numberOfLines={1} style={styles.title}>
            {layer?.name ?? t('drawing.measureTitle')}
          </AppText>
        </View>
        <IconButton
          variant="floating"
          icon="tune"
          label={t('drawing.tools.title')}
          disabled={controller.isAveraging}
          onPress={onToolsPress}
        />
      </View>
      {notice && (
        <View style={styles.notice}>
          <Banner {...notice} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.sm, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  pill: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  title: { flexShrink: 1 },
  notice: { borderRadius: radius.card, pointerEvents: 'none', ...shadows.floating },
});
