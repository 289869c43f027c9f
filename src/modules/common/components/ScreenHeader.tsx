import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../../config/theme';
import AppText from './AppText';
import IconButton from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Without it the header is the large one of a tab. */
  onBack?: () => void;
  backIcon?: 'arrow-back' | 'close';
  headerAction?: ReactNode;
}

export default function ScreenHeader({
  title,
  subtitle,
  onBack,
  backIcon = 'arrow-back',
  headerAction,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const backLabel = backIcon === 'close' ? t('common.close') : t('common.back');

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      {onBack && <IconButton icon={backIcon} label={backLabel} onPress={onBack} />}
      <View style={[styles.texts, !onBack && styles.tabTexts]}>
        <AppText variant={onBack ? 'subtitle' : 'heading'} role="heading" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant={onBack ? 'caption' : 'detail'} color={colors.textSecondary} numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {headerAction}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  texts: { flex: 1 },
  tabTexts: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
