import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../config/theme';
import IconButton from './IconButton';

interface StepperProps {
  value: number;
  min: number;
  max: number;
  decreaseLabel: string;
  increaseLabel: string;
  disabled?: boolean;
  onChange: (value: number) => void;
  /** Shows the value between the two buttons. */
  children: ReactNode;
}

export default function Stepper({
  value,
  min,
  max,
  decreaseLabel,
  increaseLabel,
  disabled,
  onChange,
  children,
}: StepperProps) {
  return (
    <View style={styles.row}>
      <IconButton
        variant="tonal"
        icon="remove"
        label={decreaseLabel}
        disabled={disabled || value <= min}
        onPress={() => onChange(value - 1)}
      />
      {children}
      <IconButton
        variant="tonal"
        icon="add"
        label={increaseLabel}
        disabled={disabled || value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
