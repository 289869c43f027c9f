import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, withOpacity } from '../../../config/theme';
import type { Basemap } from '../../../services/api';
import { useAccount, usePlatform } from '../../../store/hooks';
import type { Project } from '../../../types/domain';
import { expandBounds } from '../../../utils/bounds';
import MapAttribution from '../../map/components/MapAttribution';
import OfflineMap from '../../map/components/OfflineMap';
import { selectZoomLevels } from '../utils/downloadEstimate';

const HEIGHT_RATIO = 0.29;
const EXTENT_MARGIN_RATIO = 0.07;

type OverviewTiles = { path: string; zoomMax: number };

interface ExtentMapProps {
  project: Project;
  /** Undefined while it loads. */
  basemap: Basemap | undefined;
}

/** The project's extent on a few temporary tiles: the native map cannot send the session token to fetch its own. */
function ExtentMap({ project, basemap }: ExtentMapProps) {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const { Polygon } = usePlatform().map;
  const tiles = useOverviewTiles(project.id, basemap);
  const [west, south, east, north] = project.extent;
  const corners = [
    { longitude: west, latitude: south },
    { longitude: east, latitude: south },
    { longitude: east, latitude: north },
    { longitude: west, latitude: north },
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={t('download.extent')}
      style={[styles.frame, { height: windowHeight * HEIGHT_RATIO }]}
    >
      {tiles === undefined ? (
        <ActivityIndicator color={colors.accent} />
      ) : (
        <OfflineMap
          tiles={tiles}
          initialBounds={expandBounds(project.extent, EXTENT_MARGIN_RATIO)}
          isInteractive={false}
        >
          <Polygon
            coordinates={corners}
            strokeColor={colors.accent}
            strokeWidth={2}
            fillColor={withOpacity(colors.accent, 0.08)}
          />
        </OfflineMap>
      )}
      {tiles && basemap && (
        <View style={styles.attribution}>
          <MapAttribution text={basemap.attribution} />
        </View>
      )}
    </View>
  );
}

// The screen renders again for each downloaded tile.
export default memo(ExtentMap);

/** Returns undefined while loading, and null if there are no tiles to show. */
function useOverviewTiles(projectId: string, basemap: Basemap | undefined): OverviewTiles | null | undefined {
  const { tilePackages } = useAccount().services;
  const [tiles, setTiles] = useState<OverviewTiles | null>();

  useEffect(() => {
    if (!basemap) return undefined;
    const abortController = new AbortController();
    const download = tilePackages
      .downloadOverview(projectId, selectZoomLevels(basemap), abortController.signal)
      .catch(() => null);
    void download.then((overview) => abortController.signal.aborted || setTiles(overview));
    return () => {
      abortController.abort();
      void download.then((overview) => overview && tilePackages.deleteFiles(overview.path));
    };
  }, [tilePackages, projectId, basemap]);

  return tiles;
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', backgroundColor: colors.control },
  attribution: { position: 'absolute', right: 0, bottom: 0 },
});
