import { ADD_NEW_CHOICES, CHOICE_SCHEMA, REMOVE_OLD_CHOICES } from './choiceSchema';
import { ANY_CHOICE, buildCenter, buildClusterUpdate, CLUSTER_SCHEMA, IS_OLD_LAYER_INDEXED } from './clusterSchema';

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

const ADD_NEW_ROW = `
  ${buildClusterUpdate('NEW', { choice: `'${ANY_CHOICE}'`, ...buildCenter('NEW') })}
  ${ADD_NEW_CHOICES}
  INSERT INTO object_terms SELECT value, NEW.row_id FROM json_each(NEW.search_terms);`;

const REMOVE_OLD_ROW = `
  ${buildClusterUpdate('OLD', { choice: `'${ANY_CHOICE}'`, ...buildCenter('OLD') })}
  ${REMOVE_OLD_CHOICES}
  DELETE FROM object_terms WHERE term IN (SELECT value FROM json_each(OLD.search_terms)) AND row_id = OLD.row_id;`;

/**
 * The spatial, cluster, choice and search indexes of `objects`. The device's SQLite has no R*Tree, so they are plain
 * tables that triggers keep in step. Objects awaiting deletion are left out. `INSERT OR REPLACE` on `objects` would skip
 * the delete trigger and must not be used.
 */
export const INDEX_SCHEMA = `
  CREATE INDEX objects_by_cell ON objects (layer_id, cell_code);
  CREATE INDEX shapes_by_cell ON objects (layer_id, size_level, cell_code) WHERE size_level IS NOT NULL;
  CREATE INDEX unsynced_objects_by_cell ON objects (layer_id, cell_code) WHERE sync_state <> 'synced';

  ${CLUSTER_SCHEMA}
  ${CHOICE_SCHEMA}

  CREATE TABLE object_terms (
    term TEXT NOT NULL,
    row_id INTEGER NOT NULL,
    PRIMARY KEY (term, row_id)
  ) WITHOUT ROWID;

  CREATE TRIGGER index_inserted_object AFTER INSERT ON objects WHEN NEW.sync_state <> 'deleted'
  BEGIN ${ADD_NEW_ROW} END;

  CREATE TRIGGER unindex_deleted_object AFTER DELETE ON objects
  WHEN OLD.sync_state <> 'deleted' AND ${IS_OLD_LAYER_INDEXED}
  BEGIN ${REMOVE_OLD_ROW} END;

  CREATE TRIGGER unindex_updated_object BEFORE UPDATE ON objects WHEN OLD.sync_state <> 'deleted'
  BEGIN ${REMOVE_OLD_ROW} END;

  CREATE TRIGGER index_updated_object AFTER UPDATE ON objects WHEN NEW.sync_state <> 'deleted'
  BEGIN ${ADD_NEW_ROW} END;`;
