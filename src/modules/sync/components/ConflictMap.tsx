import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, layerColors, radius, spacing } from '../../../config/theme';
import type { ConflictDetails, ConflictSide, LayerColor } from '../../../types/domain';
import { computeBounds, getOutline } from '../../../utils/bounds';
import { AppText } from '../../common/components';
import GeometryShape from '../../map/components/GeometryShape';
import MapAttribution from '../../map/components/MapAttribution';
import OfflineMap from '../../map/components/OfflineMap';
import { useTilePackage } from '../../map/hooks/useTilePackage';

const SIDES: { side: ConflictSide; color: LayerColor }[] = [
  { side: 'server', color: 'orange' },
  { side: 'mine', color: 'purple' },
];

interface ConflictMapProps {
  details: ConflictDetails;
}

/** Both geometries on the project's tiles. The local one is dashed, as pending shapes are on the main map. */
export default function ConflictMap({ details }: ConflictMapProps) {
  const { t } = useTranslation();
  const { projectId, mine, server } = details;
  const tiles = useTilePackage(projectId);
  const bounds = computeBounds([...getOutline(mine.geometry), ...getOutline(server.geometry)]);

  return (
    <View style={styles.frame}>
      {tiles !== undefined && (
        <OfflineMap tiles={tiles} initialBounds={bounds} isInteractive={false}>
          {SIDES.map(({ side, color }) => (
            <GeometryShape key={side} geometry={details[side].geometry} color={color} isDashed={side === 'mine'} />
          ))}
        </OfflineMap>
      )}
      <View style={styles.attribution}>{tiles && <MapAttribution text={tiles.attribution} />}</View>
      <View style={styles.legend}>
        {SIDES.map(({ side, color }) => (
          <View key={side} style={styles.legendEntry}>
            <View style={[styles.swatch, { backgroundColor: layerColors[color] }]} />
            <AppText variant="captionStrong">{t(`conflicts.side.${side}`)}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 168, borderRadius: radius.input, backgroundColor: colors.control, overflow: 'hidden' },
  attribution: { position: 'absolute', right: 0, bottom: 0 },
  legend: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row-reverse',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 10, height: 10, borderRadius: radius.pill },
});
