import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Dimensions, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { colors } from '../../../config/theme';
import { usePlatform } from '../../../store/hooks';
import type { TilePackage } from '../../../types/domain';
import { prepareGridTile } from '../services/gridTile';
import type { MapMargins, MapSize } from '../types';
import { getMaxCameraZoom } from '../utils/viewport';
import MapSurface, { type MapSurfaceProps } from './MapSurface';
import TileLayers from './TileLayers';

export interface OfflineMapProps extends Omit<MapSurfaceProps, 'size' | 'maxZoom'> {
  /** Null shows only the grid. */
  tiles: Pick<TilePackage, 'path' | 'zoomMax'> | null;
  margins?: MapMargins;
}

/** A map that fills its parent and draws only what is on the device. */
export default function OfflineMap({ tiles, margins, children, ...surfaceProps }: OfflineMapProps) {
  const { fileStorage } = usePlatform();
  const [size, setSize] = useState<MapSize>(() => Dimensions.get('window'));
  const gridTile = useQuery({ queryKey: ['gridTile'], queryFn: () => prepareGridTile(fileStorage) });

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  };

  return (
    <View testID="map-frame" style={[styles.frame, margins]} onLayout={handleLayout}>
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
