import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../../config/theme';
import Card from './Card';

const CARD_KEYS = ['first', 'second', 'third'];

export default function SkeletonCards() {
  const { t } = useTranslation();

  return (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.cards}>
      {CARD_KEYS.map((key) => (
        <Card key={key}>
          <View style={styles.row}>
            <View style={styles.disc} />
            <View style={styles.lines}>
              <View style={[styles.line, styles.titleLine]} />
              <View style={[styles.line, styles.subtitleLine]} />
            </View>
          </View>
          <View style={styles.line} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  disc: { width: 44, height: 44, borderRadius: radius.pill, backgroundColor: colors.control },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 14, borderRadius: radius.pill, backgroundColor: colors.control },
  titleLine: { width: '60%' },
  subtitleLine: { width: '35%' },
});
