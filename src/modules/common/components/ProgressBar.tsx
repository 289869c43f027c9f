import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../../../config/theme';

interface ProgressBarProps {
  label: string;
  completedCount: number;
  totalCount: number;
}

export default function ProgressBar({ label, completedCount, totalCount }: ProgressBarProps) {
  const percent = totalCount > 0 ? Math.min(100, Math.round((100 * completedCount) / totalCount)) : 0;

  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.pill, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.accent },
});
