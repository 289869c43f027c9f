import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, TOUCH_TARGET } from '../../../config/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to whether the row has `onPress`. Set it when the card around the row takes the tap. */
  hasChevron?: boolean;
}

export default function ListRow({ title, subtitle, leading, trailing, onPress, hasChevron = !!onPress }: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="detail" color={colors.textSecondary}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color={colors.disabled} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
