import { StyleSheet, View } from 'react-native';

import { colors, radius, shadows, spacing, TOUCH_TARGET } from '../../../config/theme';
import { AppText, Icon, Touchable, type IconName } from '../../common/components';

interface MapNoticeProps {
  icon: IconName;
  message: string;
  /** Makes the notice a button. */
  action?: { icon: IconName; label: string; onPress: () => void };
}

/** A pill over the map: dark for a state, and blue for one that a tap changes. */
export default function MapNotice({ icon, message, action }: MapNoticeProps) {
  const pill = (
    <View role={action ? undefined : 'status'} style={[styles.pill, action && styles.actionPill]}>
      <Icon name={icon} size={18} color={colors.onAccent} />
      <AppText variant="label" color={colors.onAccent} style={styles.message}>
        {message}
      </AppText>
      {action && <Icon name={action.icon} size={18} color={colors.onAccent} />}
    </View>
  );
  if (!action) return pill;
  return (
    <Touchable aria-label={`${message}. ${action.label}`} onPress={action.onPress} style={styles.target}>
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', alignSelf: 'center', justifyContent: 'center' },
  pill: {
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.text,
    pointerEvents: 'none',
    ...shadows.floating,
  },
  actionPill: { backgroundColor: colors.accent },
  message: { flexShrink: 1 },
});
