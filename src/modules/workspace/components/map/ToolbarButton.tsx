import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../../../config/theme';
import { AppText, Icon, Touchable, type IconName } from '../../../common/components';

const MAX_BADGE_COUNT = 99;

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  /** Disables the button, and shows on a tap. */
  disabledHint?: string;
  badge?: { count: number; label: string };
}

export default function ToolbarButton({
  icon,
  label,
  onPress,
  color = colors.text,
  disabledHint,
  badge,
}: ToolbarButtonProps) {
  const isDisabled = disabledHint !== undefined;
  const contentColor = isDisabled ? colors.disabled : color;

  return (
    <Touchable
      aria-label={badge ? `${label}, ${badge.label}` : label}
      disabled={isDisabled}
      disabledHint={disabledHint}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} color={contentColor} />
      <AppText variant="captionStrong" color={contentColor} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
      {badge && (
        <View style={styles.badge}>
          <AppText variant="captionStrong" color={colors.onAccent} maxFontSizeMultiplier={1.3}>
            {badge.count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badge.count}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '56%',
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
});
