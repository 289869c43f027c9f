import { selectionAsync } from 'expo-haptics';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors, radius, shadows, spacing } from '../../../config/theme';
import { AppText } from '../../common/components';
import type { MapMargins } from '../../map/types';
import { useCrosshairSnapTarget } from '../hooks/useCrosshairSnapTarget';
import type { DrawingViewProps } from '../types/drawingController';

const SIZE = 60;
const RING_RADIUS = 17;
const TICKS_PATH = 'M30 4V21M30 39V56M4 30H21M39 30H56';

interface CrosshairProps extends DrawingViewProps {
  mapMargins: MapMargins;
}

/** Marks the centre of the map, and says when a vertex placed there would snap. */
export default function Crosshair({ mapMargins, ...viewProps }: CrosshairProps) {
  const { t } = useTranslation();
  const snapTarget = useCrosshairSnapTarget(viewProps);
  // Sliding along an edge changes the position continuously, and should tick only once.
  const snapKey = snapTarget?.kind === 'vertex' ? String(snapTarget.position) : snapTarget?.kind;

  useEffect(() => {
    if (snapKey) void selectionAsync();
  }, [snapKey]);

  return (
    <View testID="crosshair" style={[styles.frame, mapMargins]}>
      <Svg width={SIZE} height={SIZE} fill="none" strokeLinecap="round">
        <Reticle color={colors.card} strokeWidth={5.5} hasRing={!snapTarget} />
        <Reticle color={colors.text} strokeWidth={2.5} hasRing={!snapTarget} />
        <Circle cx={SIZE / 2} cy={SIZE / 2} r={2} fill={colors.text} stroke={colors.card} />
      </Svg>
      {snapTarget && (
        <View style={styles.label}>
          <AppText variant="captionStrong" color={colors.snap}>
            {t(`drawing.snap.${snapTarget.kind}`)}
          </AppText>
        </View>
      )}
    </View>
  );
}

interface ReticleProps {
  color: string;
  strokeWidth: number;
  /** False while the marker of a snap target takes the ring's place. */
  hasRing: boolean;
}

function Reticle({ color, strokeWidth, hasRing }: ReticleProps) {
  return (
    <G stroke={color} strokeWidth={strokeWidth}>
      {hasRing && <Circle cx={SIZE / 2} cy={SIZE / 2} r={RING_RADIUS} />}
      <Path d={TICKS_PATH} />
    </G>
  );
}

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  label: {
    position: 'absolute',
    top: '50%',
    marginTop: SIZE / 2 + spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
});
