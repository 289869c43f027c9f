import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../../config/theme';
import AppText from './AppText';

interface SectionTitleProps {
  title: string;
}

export default function SectionTitle({ title }: SectionTitleProps) {
  return (
    <AppText variant="label" role="heading" color={colors.textSecondary} style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs, marginBottom: -spacing.xs },
});
