import { StyleSheet } from 'react-native';

import { colors, radius, shadows, TOUCH_TARGET } from '../../../config/theme';
import Icon, { type IconName } from './Icon';
import Touchable, { type TouchableProps } from './Touchable';

interface IconButtonProps extends Pick<TouchableProps, 'onPress' | 'disabled' | 'disabledHint' | 'style' | 'testID'> {
  icon: IconName;
  label: string;
  /** `floating` is for buttons over the map. */
  variant?: 'plain' | 'tonal' | 'floating';
  color?: string;
}

export default function IconButton({ icon, label, variant = 'plain', color, style, ...props }: IconButtonProps) {
  const enabledColor = color ?? (variant === 'floating' ? colors.text : colors.accent);

  return (
    <Touchable {...props} aria-label={label} style={[styles.button, styles[variant], style]}>
      <Icon name={icon} color={props.disabled ? colors.disabled : enabledColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  plain: { backgroundColor: colors.transparent },
  tonal: { backgroundColor: colors.accentSoft },
  floating: { backgroundColor: colors.card, ...shadows.floating },
});
