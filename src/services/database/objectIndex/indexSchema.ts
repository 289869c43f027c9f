import { MAX_CELL_LEVEL } from '../../../utils/quadtree';

/** The quadtree levels that `object_clusters` holds. A level in between is summed from the next deeper one. */
export const CLUSTER_LEVELS = [10, 12, 14, 16, 18, 20] as const;

/**
 * Column definitions for `objects`. `cell_code` is the deepest quadtree cell that contains the centre of the bounding
 * box. `size_level` is the deepest level whose cells are as large as that box, and null for a point.
 */
export const INDEX_COLUMN_DEFINITIONS = `
  min_longitude REAL NOT NULL,
  min_latitude REAL NOT NULL,
  max_longitude REAL NOT NULL,
  max_latitude REAL NOT NULL,
  cell_code INTEGER NOT NULL,
  size_level INTEGER,
  search_terms TEXT NOT NULL`;

type TriggerRow = 'NEW' | 'OLD';

function buildAncestorCode(row: TriggerRow, level: number): string {
  return `${row}.cell_code >> ${2 * (MAX_CELL_LEVEL - level)}`;
}

function buildClusterUpdate(row: TriggerRow, increment: 1 | -1): string {
  const longitude = `${increment} * (${row}.min_longitude + ${row}.max_longitude) / 2`;
  const latitude = `${increment} * (${row}.min_latitude + ${row}.max_latitude) / 2`;
  const values = CLUSTER_LEVELS.map(
    (level) => `(${row}.layer_id, ${level}, ${buildAncestorCode(row, level)}, ${increment}, ${longitude}, ${latitude})`,
  );
  return `
    INSERT INTO object_clusters VALUES ${values.join(', ')}
    ON CONFLICT DO UPDATE SET
      object_count = object_count + excluded.object_count,
      longitude_sum = longitude_sum + excluded.longitude_sum,
      latitude_sum = latitude_sum + excluded.latitude_sum;`;
}

const ADD_NEW_ROW = `
  ${buildClusterUpdate('NEW', 1)}
  INSERT INTO object_terms SELECT value, NEW.row_id FROM json_each(NEW.search_terms);`;

const REMOVE_OLD_ROW = `
  ${buildClusterUpdate('OLD', -1)}
  DELETE FROM object_terms WHERE term IN (SELECT value FROM json_each(OLD.search_terms)) AND row_id = OLD.row_id;`;

/**
 * The spatial, cluster and search indexes of `objects`. The device's SQLite has no R*Tree, so they are plain tables
 * that triggers keep in step. Objects awaiting deletion are left out. `INSERT OR REPLACE` on `objects` would skip the
 * delete trigger and must not be used.
 */
export const INDEX_SCHEMA = `
  CREATE INDEX objects_by_cell ON objects (layer_id, cell_code);
  CREATE INDEX shapes_by_cell ON objects (layer_id, size_level, cell_code) WHERE size_level IS NOT NULL;
  CREATE INDEX unsynced_objects_by_cell ON objects (layer_id, cell_code) WHERE sync_state <> 'synced';

  CREATE TABLE object_clusters (
    layer_id TEXT NOT NULL,
    level INTEGER NOT NULL,
    cell_code INTEGER NOT NULL,
    object_count INTEGER NOT NULL,
    longitude_sum REAL NOT NULL,
    latitude_sum REAL NOT NULL,
    PRIMARY KEY (layer_id, level, cell_code)
  ) WITHOUT ROWID;

  CREATE TABLE object_terms (
    term TEXT NOT NULL,
    row_id INTEGER NOT NULL,
    PRIMARY KEY (term, row_id)
  ) WITHOUT ROWID;

  CREATE TRIGGER index_inserted_object AFTER INSERT ON objects WHEN NEW.sync_state <> 'deleted'
  BEGIN ${ADD_NEW_ROW} END;

  CREATE TRIGGER unindex_deleted_object AFTER DELETE ON objects WHEN OLD.sync_state <> 'deleted'
  BEGIN ${REMOVE_OLD_ROW} END;

  CREATE TRIGGER unindex_updated_object BEFORE UPDATE ON objects WHEN OLD.sync_state <> 'deleted'
  BEGIN ${REMOVE_OLD_ROW} END;

  CREATE TRIGGER index_updated_object AFTER UPDATE ON objects WHEN NEW.sync_state <> 'deleted'
  BEGIN ${ADD_NEW_ROW} END;

  CREATE TRIGGER delete_empty_cluster AFTER UPDATE ON object_clusters WHEN NEW.object_count = 0
  BEGIN
    DELETE FROM object_clusters WHERE layer_id = NEW.layer_id AND level = NEW.level AND cell_code = NEW.cell_code;
  END;`;
