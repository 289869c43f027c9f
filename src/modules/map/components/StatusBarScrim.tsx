import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, withOpacity } from '../../../config/theme';

/** Keeps the status bar readable over a map that fills the screen. */
export default function StatusBarScrim() {
  const insets = useSafeAreaInsets();
  return <View style={[styles.scrim, { height: insets.top }]} />;
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: withOpacity(colors.card, 0.7) },
});
