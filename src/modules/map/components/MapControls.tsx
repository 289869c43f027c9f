import type { Position } from 'geojson';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../config/theme';
import { useMapScene } from '../hooks/useMapScene';
import { useTilePackage } from '../hooks/useTilePackage';
import type { ObjectFilter, Viewport } from '../types';
import GpsChip from './GpsChip';
import LocateButton from './LocateButton';
import MapAttribution from './MapAttribution';
import MapNotice from './MapNotice';
import ScaleBar from './ScaleBar';

/** The bottom left corner, in which the native map draws Google's logo, or Apple's logo and legal link. */
const PROVIDER_CREDITS_SIZE = { width: 104, height: 28 };

interface MapControlsProps {
  projectId: string;
  /** The filter and last settled viewport of the `ProjectMap` below. */
  filter: ObjectFilter;
  viewport: Viewport | null;
  onLocate: (position: Position) => void;
  /** Cards to show between the controls and the map's credits. */
  children?: ReactNode;
}

/** The controls along the bottom edge of a `ProjectMap`. */
export default function MapControls({ projectId, filter, viewport, onLocate, children }: MapControlsProps) {
  const { t } = useTranslation();
  const tiles = useTilePackage(projectId);
  const { scene, hasFailed, retry } = useMapScene(filter, viewport);

  return (
    <View style={styles.controls}>
      {hasFailed && (
        <MapNotice
          icon="error-outline"
          message={t('map.objectsFailed')}
          action={{ icon: 'refresh', label: t('common.retry'), onPress: retry }}
        />
      )}
      {scene.hasOmittedShapes && <MapNotice icon="zoom-in" message={t('map.omittedShapes')} />}
      <View style={styles.row}>
        <View style={styles.status}>
          {viewport && <ScaleBar metersPerPoint={viewport.metersPerPoint} />}
          <GpsChip />
        </View>
        <LocateButton onLocate={onLocate} />
      </View>
      {children}
      <View style={styles.credits}>{tiles && <MapAttribution text={tiles.attribution} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, padding: spacing.xs, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  credits: {
    minHeight: PROVIDER_CREDITS_SIZE.height,
    justifyContent: 'flex-end',
    paddingLeft: PROVIDER_CREDITS_SIZE.width,
    pointerEvents: 'none',
  },
  status: { flexShrink: 1, alignItems: 'flex-start', gap: spacing.xs, pointerEvents: 'box-none' },
});
