import { MAX_CELL_LEVEL } from '../../../utils/quadtree';

/** The quadtree levels that `object_clusters` holds. A level in between is summed from the next deeper one. */
export const CLUSTER_LEVELS = [10, 12, 14, 16, 18, 20] as const;

/** The `choice` of the totals that count every object. */
export const ANY_CHOICE = '';

/** False in a delete trigger only after `unindexProject`, since every indexed object is counted in some total. */
export const IS_OLD_LAYER_INDEXED = 'EXISTS (SELECT 1 FROM object_clusters WHERE layer_id = OLD.layer_id)';

export type TriggerRow = 'NEW' | 'OLD';

/** SQL expressions for the object that a trigger counts. */
interface ClusterMember {
  choice: string;
  longitude: string;
  latitude: string;
}

/** Returns the SQL of the centre of the bounding box of an `objects` row. */
export function buildCenter(row: string): Omit<ClusterMember, 'choice'> {
  return {
    longitude: `(${row}.min_longitude + ${row}.max_longitude) / 2`,
    latitude: `(${row}.min_latitude + ${row}.max_latitude) / 2`,
  };
}

/** Returns the trigger statement that adds the NEW row to the totals of its cells, or subtracts the OLD one. */
export function buildClusterUpdate(row: TriggerRow, { choice, longitude, latitude }: ClusterMember): string {
  const sign = row === 'NEW' ? 1 : -1;
  const values = CLUSTER_LEVELS.map((level) => {
    const cellCode = `${row}.cell_code >> ${2 * (MAX_CELL_LEVEL - level)}`;
    return `(${row}.layer_id, ${choice}, ${level}, ${cellCode}, ${sign}, ${sign} * ${longitude}, ${sign} * ${latitude})`;
  });
  return `
    INSERT INTO object_clusters VALUES ${values.join(', ')}
    ON CONFLICT DO UPDATE SET
      object_count = object_count + excluded.object_count,
      longitude_sum = longitude_sum + excluded.longitude_sum,
      latitude_sum = latitude_sum + excluded.latitude_sum;`;
}

/** The totals of each quadtree cell: of all its objects, and of those with each choice. */
export const CLUSTER_SCHEMA = `
  CREATE TABLE object_clusters (
    layer_id TEXT NOT NULL,
    choice TEXT NOT NULL,
    level INTEGER NOT NULL,
    cell_code INTEGER NOT NULL,
    object_count INTEGER NOT NULL,
    longitude_sum REAL NOT NULL,
    latitude_sum REAL NOT NULL,
    PRIMARY KEY (layer_id, choice, level, cell_code)
  ) WITHOUT ROWID;

  CREATE TRIGGER delete_empty_cluster AFTER UPDATE ON object_clusters WHEN NEW.object_count = 0
  BEGIN
    DELETE FROM object_clusters
    WHERE layer_id = NEW.layer_id AND choice = NEW.choice AND level = NEW.level AND cell_code = NEW.cell_code;
  END;`;
