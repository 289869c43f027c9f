import { StyleSheet } from 'react-native';

import { colors, INPUT_HEIGHT, radius, spacing } from '../../../config/theme';
import AppText from './AppText';
import RadioIcon from './RadioIcon';
import Touchable from './Touchable';

interface OptionRowProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export default function OptionRow({ label, isSelected, onPress }: OptionRowProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <RadioIcon isSelected={isSelected} />
      <AppText variant={isSelected ? 'bodyStrong' : 'body'} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: INPUT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedRow: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  label: { flex: 1 },
});
