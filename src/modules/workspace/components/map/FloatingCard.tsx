import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, shadows, spacing } from '../../../../config/theme';
import { IconButton } from '../../../common/components';

interface FloatingCardProps {
  children: ReactNode;
  closeLabel: string;
  onClose: () => void;
  testID: string;
}

/** A row above the toolbar that leaves the map usable. */
export default function FloatingCard({ children, closeLabel, onClose, testID }: FloatingCardProps) {
  return (
    <View testID={testID} style={styles.card}>
      {children}
      <IconButton icon="close" color={colors.textSecondary} label={closeLabel} onPress={onClose} style={styles.close} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.xs,
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  close: { marginHorizontal: -spacing.sm },
});
