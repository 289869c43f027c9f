import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, shadows, spacing, TOUCH_TARGET } from '../../../../config/theme';
import { AppText, IconButton } from '../../../common/components';

interface TopBarProps {
  title: string;
  onBack: () => void;
  onOpenLayers: () => void;
  onOpenObjectList: () => void;
  /** Notices, stacked under the title. */
  children: ReactNode;
}

export default function TopBar({ title, onBack, onOpenLayers, onOpenObjectList, children }: TopBarProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
      <IconButton variant="floating" icon="arrow-back" label={t('common.back')} onPress={onBack} />
      <View style={styles.center}>
        <View style={styles.title}>
          <AppText variant="bodyStrong" role="heading" numberOfLines={1}>
            {title}
          </AppText>
        </View>
        {children}
      </View>
      <View style={styles.actions}>
        <IconButton variant="floating" icon="layers" label={t('map.layers.open')} onPress={onOpenLayers} />
        <IconButton
          variant="floating"
          icon="format-list-bulleted"
          label={t('search.objects.open')}
          onPress={onOpenObjectList}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  center: { flex: 1, gap: spacing.sm, pointerEvents: 'box-none' },
  title: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  actions: { gap: spacing.sm, pointerEvents: 'box-none' },
});
