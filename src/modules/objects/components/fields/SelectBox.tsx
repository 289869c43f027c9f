import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { colors, INPUT_HEIGHT, radius, spacing, tones } from '../../../../config/theme';
import { AppText, Icon, Touchable, type IconName } from '../../../common/components';

interface SelectBoxProps {
  label: string;
  valueText: string | null;
  placeholder: string;
  icon: IconName;
  hasError: boolean;
  onPress: () => void;
  /** A second control inside the box. */
  action?: ReactNode;
}

/** Looks like a text input and opens a picker. */
export default function SelectBox({ label, valueText, placeholder, icon, hasError, onPress, action }: SelectBoxProps) {
  const handlePress = (): void => {
    Keyboard.dismiss();
    onPress();
  };

  return (
    <View style={[styles.box, hasError && styles.invalidBox]}>
      <Touchable
        aria-label={label}
        aria-valuetext={valueText ?? placeholder}
        onPress={handlePress}
        style={styles.button}
      >
        <AppText color={valueText === null ? colors.textSecondary : colors.text} style={styles.value}>
          {valueText ?? placeholder}
        </AppText>
        <Icon name={icon} color={colors.textSecondary} />
      </Touchable>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: INPUT_HEIGHT,
    flexDirection: 'row',
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  invalidBox: { borderWidth: 2, borderColor: tones.error.color },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  value: { flex: 1 },
  action: { justifyContent: 'center', borderLeftWidth: 1, borderLeftColor: colors.border },
});
