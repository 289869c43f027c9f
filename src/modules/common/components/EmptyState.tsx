import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, tones, type Tone } from '../../../config/theme';
import AppText from './AppText';
import type { IconName } from './Icon';
import IconAvatar from './IconAvatar';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The next step, usually a button. */
  children?: ReactNode;
}

export default function EmptyState({ icon, title, message, tone = 'info', children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconAvatar icon={icon} color={tones[tone].color} size={72} />
      <View style={styles.texts}>
        <AppText variant="subtitle" role="heading" style={styles.centered}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color={colors.textSecondary} style={styles.centered}>
            {message}
          </AppText>
        )}
      </View>
      {children ? <View style={styles.action}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.xxl },
  texts: { gap: spacing.sm },
  action: { minWidth: 160, maxWidth: '100%', marginTop: spacing.xs },
  centered: { textAlign: 'center' },
});
