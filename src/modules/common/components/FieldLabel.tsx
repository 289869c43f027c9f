import { StyleSheet, View } from 'react-native';

import { colors, spacing, tones } from '../../../config/theme';
import AppText from './AppText';

interface FieldLabelProps {
  label: string;
  isRequired?: boolean;
  /** A limit or a count, at the end of the row. */
  hint?: string;
}

export default function FieldLabel({ label, isRequired = false, hint }: FieldLabelProps) {
  return (
    <View style={styles.row}>
      <AppText variant="label" style={styles.label}>
        {label}
        {isRequired && (
          <AppText variant="label" color={tones.error.color}>
            {'\u00a0*'}
          </AppText>
        )}
      </AppText>
      {hint !== undefined && (
        <AppText variant="caption" color={colors.textSecondary}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { flex: 1 },
});
