import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { PRESSED_OPACITY } from '../../../config/theme';
import { showTooltip } from '../toasts';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'disabled'> {
  onPress: () => void;
  disabled?: boolean;
  /** Why the control is disabled. A tap shows it as a tooltip. */
  disabledHint?: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, pressed feedback and the tooltip of a disabled action. */
export default function Touchable({ onPress, disabled = false, disabledHint, style, ...props }: TouchableProps) {
  const tooltip = disabled ? disabledHint : undefined;

  return (
    <Pressable
      role="button"
      accessibilityHint={tooltip}
      {...props}
      disabled={disabled && !tooltip}
      onPress={tooltip ? () => showTooltip(tooltip) : () => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
});
