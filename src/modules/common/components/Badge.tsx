import { StyleSheet, View } from 'react-native';

import { radius, spacing, tones, type Tone } from '../../../config/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export default function Badge({ label, tone, icon }: BadgeProps) {
  const { color, background } = tones[tone];

  return (
    <View style={[styles.pill, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
