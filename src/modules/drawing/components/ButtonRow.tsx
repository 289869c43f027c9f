import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../config/theme';

interface ButtonRowProps {
  children: ReactNode;
}

/** Shares the width between buttons, giving more of it to the longer label. */
export default function ButtonRow({ children }: ButtonRowProps) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={styles.cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
});
