import { StyleSheet } from 'react-native';

import { colors, spacing, withOpacity } from '../../../config/theme';
import { AppText } from '../../common/components';

interface MapAttributionProps {
  text: string;
}

export default function MapAttribution({ text }: MapAttributionProps) {
  if (text === '') return null;
  return (
    <AppText variant="caption" color={colors.textSecondary} numberOfLines={2} style={styles.text}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: {
    alignSelf: 'flex-end',
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: withOpacity(colors.card, 0.85),
    pointerEvents: 'none',
  },
});
