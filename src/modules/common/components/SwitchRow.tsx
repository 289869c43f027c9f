import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { spacing } from '../../../config/theme';
import ListRow from './ListRow';
import Touchable from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A list row that is one large switch. */
export default function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch value={value} />
    </View>
  );

  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      style={styles.row}
      onPress={() => onChange(!value)}
    >
      <ListRow {...rowProps} trailing={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  indicator: { pointerEvents: 'none' },
});
