import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Dimensions, Platform, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../../config/theme';
import { usePlatform } from '../../../store/hooks';
import type { TilePackage } from '../../../types/domain';
import { prepareGridTile } from '../services/gridTile';
import type { MapSize } from '../types';
import { getMaxCameraZoom } from '../utils/viewport';
import MapSurface, { type MapSurfaceProps } from './MapSurface';
import TileLayers from './TileLayers';

export interface OfflineMapProps extends Omit<MapSurfaceProps, 'size' | 'maxZoom'> {
  /** Null shows only the grid. */
  tiles: Pick<TilePackage, 'path' | 'zoomMax'> | null;
  /** Whether the parent extends under the status bar and the home bar. */
  isFullScreen?: boolean;
}

/** A map that fills its parent and draws only what is on the device. */
export default function OfflineMap({ tiles, isFullScreen = false, children, ...surfaceProps }: OfflineMapProps) {
  const { fileStorage } = usePlatform();
  const insets = useSafeAreaInsets();
  const [size, setSize] = useState<MapSize>(() => Dimensions.get('window'));
  const gridTile = useQuery({ queryKey: ['gridTile'], queryFn: () => prepareGridTile(fileStorage) });
  // Apple Maps centres its region on the safe area, which would put the reported centre beside the crosshair.
  const marginVertical = isFullScreen && Platform.OS === 'ios' ? Math.max(insets.top, insets.bottom) : 0;

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  };

  return (
    <View testID="map-frame" style={[styles.frame, { marginVertical }]} onLayout={handleLayout}>
      {!gridTile.isPending && (
        // A mounted tile layer cannot change its directory, so another package gets a new map.
        <MapSurface key={tiles?.path} {...surfaceProps} size={size} maxZoom={getMaxCameraZoom(tiles?.zoomMax)}>
          <TileLayers gridTileUri={gridTile.data} tilePath={tiles?.path} tileZoomMax={tiles?.zoomMax} />
          {children}
        </MapSurface>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.control },
});
