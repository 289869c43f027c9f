import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radius, spacing, tones, TOUCH_TARGET } from '../../../config/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable, { type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { color: colors.onAccent, background: colors.accent },
  tonal: tones.info,
  neutral: { color: colors.text, background: colors.control },
  danger: tones.error,
  text: { color: colors.accent, background: colors.transparent },
};
const DISABLED_COLORS = { color: colors.disabled, background: colors.control };

interface ButtonProps extends Pick<TouchableProps, 'onPress' | 'disabled' | 'disabledHint' | 'style' | 'testID'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANT_COLORS;
  isCompact?: boolean;
  isBusy?: boolean;
}

export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  disabled = false,
  style,
  ...touchableProps
}: ButtonProps) {
  const { color, background } = disabled ? DISABLED_COLORS : VARIANT_COLORS[variant];

  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: background }, style]}
    >
      {isBusy ? <ActivityIndicator color={color} /> : icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant={isCompact ? 'label' : 'bodyStrong'} color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  compact: { minHeight: TOUCH_TARGET, gap: spacing.xs },
  label: { flexShrink: 1, textAlign: 'center' },
});
