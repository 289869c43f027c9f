import type { Database } from '../../../services/database';
import type { Geometry, Layer, SyncState } from '../../../types/domain';
import type { BadgeState, SceneObject } from '../types';
import type { SummaryRow } from './objectSql';
import { buildSql, selectRows, type SqlFragment } from './sqlFragment';

export function getBadgeState(syncState: SyncState): BadgeState | null {
  if (syncState === 'synced') return null;
  return syncState === 'conflict' || syncState === 'error' ? syncState : 'pending';
}

/** Reads what the map needs to draw the objects that `clauses`, starting with a source, select from `layers`. */
export async function selectSceneObjects(
  database: Database,
  layers: Layer[],
  clauses: SqlFragment,
): Promise<SceneObject[]> {
  const rows = await selectRows<Omit<SummaryRow, 'attributes'>>(
    database,
    buildSql`SELECT o.local_id AS localId, o.layer_id AS layerId, o.sync_state AS syncState, o.geometry FROM ${clauses}`,
  );
  return layers.flatMap(({ id, color }) =>
    rows
      .filter((row) => row.layerId === id)
      .map((row) => ({
        localId: row.localId,
        geometry: JSON.parse(row.geometry) as Geometry,
        color,
        badge: getBadgeState(row.syncState),
      })),
  );
}
