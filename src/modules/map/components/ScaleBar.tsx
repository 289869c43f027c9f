import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, spacing, withOpacity } from '../../../config/theme';
import { METERS_PER_KILOMETER } from '../../../utils/Formatter';
import { AppText } from '../../common/components';
import { useFormat } from '../../common/hooks/useFormat';
import { computeScaleBar } from '../utils/scaleBar';

interface ScaleBarProps {
  metersPerPoint: number;
}

export default function ScaleBar({ metersPerPoint }: ScaleBarProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { meters, width } = computeScaleBar(metersPerPoint);
  const distance =
    meters < METERS_PER_KILOMETER
      ? format.formatLength(meters)
      : `${format.formatNumber(meters / METERS_PER_KILOMETER)} km`;
  const path = `M3 2V8H${width + 3}V2`;

  return (
    <View accessible role="img" aria-label={t('map.scale', { distance })} style={styles.bar}>
      <AppText variant="captionStrong" style={styles.label}>
        {distance}
      </AppText>
      <Svg width={width + 6} height={11}>
        <Path d={path} fill="none" stroke={colors.text} strokeWidth={2} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { padding: 2, borderRadius: spacing.xs, backgroundColor: withOpacity(colors.card, 0.85), pointerEvents: 'none' },
  label: { marginLeft: spacing.sm, marginBottom: -spacing.xs },
});
