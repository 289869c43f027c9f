import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing, TOUCH_TARGET } from '../../../config/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
}

/** A filter toggle. The pill is smaller than its touch target. */
export default function Chip({ label, isSelected, onPress, icon }: ChipProps) {
  const color = isSelected ? colors.accent : colors.text;
  const visibleIcon = isSelected ? 'check' : icon;

  return (
    <Touchable role="checkbox" aria-checked={isSelected} aria-label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {visibleIcon && <Icon name={visibleIcon} size={18} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedPill: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  label: { flexShrink: 1 },
});
