import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '../../../config/limits';
import { colors, radius, spacing } from '../../../config/theme';
import { AppText, Badge, Card, Stepper } from '../../common/components';

const ZOOMS = Array.from({ length: MAX_TILE_ZOOM - MIN_TILE_ZOOM + 1 }, (_item, index) => MIN_TILE_ZOOM + index);

interface ZoomCardProps {
  zoomMax: number;
  /** The zooms that the basemap has, ascending. */
  availableZooms: number[];
  disabled: boolean;
  onChange: (zoomMax: number) => void;
}

export default function ZoomCard({ zoomMax, availableZooms, disabled, onChange }: ZoomCardProps) {
  const { t } = useTranslation();
  const zoomMin = Math.min(...availableZooms);

  return (
    <Card>
      <View style={styles.heading}>
        <AppText variant="bodyStrong" style={styles.title}>
          {t('download.mapDetail')}
        </AppText>
        <Badge tone="info" label={t('download.zoomRange', { zoomMin, zoomMax })} />
      </View>
      <Stepper
        value={zoomMax}
        min={zoomMin}
        max={Math.max(...availableZooms)}
        decreaseLabel={t('download.lessDetail')}
        increaseLabel={t('download.moreDetail')}
        disabled={disabled}
        onChange={onChange}
      >
        <View style={styles.scale}>
          {ZOOMS.map((zoom) => (
            <View key={zoom} style={[styles.step, zoom <= zoomMax && styles.includedStep]} />
          ))}
        </View>
      </Stepper>
      <AppText variant="detail" color={colors.textSecondary}>
        {t(`download.detail.${getDetailLevel(zoomMax)}`)}
      </AppText>
    </Card>
  );
}

function getDetailLevel(zoomMax: number): 'towns' | 'mainRoads' | 'streets' | 'full' {
  if (zoomMax <= 12) return 'towns';
  if (zoomMax <= 14) return 'mainRoads';
  return zoomMax <= 16 ? 'streets' : 'full';
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  scale: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, height: 8, borderRadius: radius.pill, backgroundColor: colors.border },
  includedStep: { backgroundColor: colors.accent },
});
