import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../config/theme';
import AppText from './AppText';
import Card from './Card';
import Icon, { type IconName } from './Icon';

interface StatTilesProps {
  tiles: readonly { label: string; value: string; icon?: IconName }[];
  onPress?: () => void;
}

/** A card of figures, side by side. */
export default function StatTiles({ tiles, onPress }: StatTilesProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      {tiles.map(({ label, value, icon }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.tile}>
          {icon && <Icon name={icon} size={20} color={colors.accent} />}
          <AppText variant="title" style={styles.centered}>
            {value}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary} style={styles.centered}>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingHorizontal: spacing.sm },
  tile: { flexGrow: 1, alignItems: 'center' },
  centered: { textAlign: 'center' },
});
