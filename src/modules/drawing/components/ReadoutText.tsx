import { StyleSheet, View } from 'react-native';

import { colors } from '../../../config/theme';
import { AppText } from '../../common/components';

interface ReadoutTextProps {
  title: string;
  detail: string;
  /** A measurement is set larger than a sentence. */
  isMeasurement?: boolean;
}

export default function ReadoutText({ title, detail, isMeasurement = false }: ReadoutTextProps) {
  return (
    <View testID="drawing-readout" aria-live="polite" style={styles.texts}>
      <AppText variant={isMeasurement ? 'heading' : 'subtitle'}>{title}</AppText>
      <AppText variant="detail" color={colors.textSecondary}>
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The height of a measurement, so that the panel does not jump at the second vertex.
  texts: { flex: 1, minHeight: 50, justifyContent: 'center' },
});
