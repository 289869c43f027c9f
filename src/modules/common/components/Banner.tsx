import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, tones, type Tone } from '../../../config/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  title?: string;
  /** Shown under the message, such as a button or technical details. */
  children?: ReactNode;
}

export default function Banner({ tone, icon, title, message, children }: BannerProps) {
  const { color, background } = tones[tone];

  return (
    <View role="alert" style={[styles.banner, { backgroundColor: background }]}>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.content}>
        {title !== undefined && (
          <AppText variant="label" color={color}>
            {title}
          </AppText>
        )}
        <AppText variant="detail" color={color}>
          {message}
        </AppText>
        {children ? <View style={styles.footer}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: radius.card },
  content: { flex: 1, gap: spacing.xs },
  footer: { gap: spacing.xs, marginTop: spacing.xs },
});
