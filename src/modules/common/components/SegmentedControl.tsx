import { StyleSheet, View } from 'react-native';

import { colors, radius, shadows, spacing, tones, TOUCH_TARGET } from '../../../config/theme';
import AppText from './AppText';
import Touchable from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  /** Null selects no segment. */
  value: Value | null;
  onChange: (value: Value) => void;
  hasError?: boolean;
}

export default function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  hasError,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, hasError && styles.invalidTrack]}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && styles.selectedSegment,
              value === null && index > 0 && styles.dividedSegment,
            ]}
          >
            <AppText variant="label" color={isSelected ? colors.accent : colors.textSecondary}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.control,
    backgroundColor: colors.control,
  },
  invalidTrack: { borderColor: tones.error.color },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card - 2,
  },
  dividedSegment: { borderRadius: 0, borderLeftWidth: 2, borderLeftColor: colors.page },
  selectedSegment: { backgroundColor: colors.card, ...shadows.card },
});
