import { INDEX_COLUMN_DEFINITIONS, INDEX_SCHEMA } from '../objectIndex/indexSchema';

const PROJECT_TABLES = `
  CREATE TABLE projects (
    id TEXT PRIMARY KEY,
    org_id TEXT NOT NULL,
    name TEXT NOT NULL,
    description TEXT NOT NULL,
    extent TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    object_count INTEGER NOT NULL,
    object_bytes INTEGER NOT NULL,
    has_access INTEGER NOT NULL DEFAULT 1,
    downloaded INTEGER NOT NULL DEFAULT 0,
    last_sync_at TEXT,
    epoch TEXT,
    pull_cursor TEXT
  );

  CREATE TABLE layers (
    id TEXT PRIMARY KEY,
    project_id TEXT NOT NULL REFERENCES projects,
    position INTEGER NOT NULL,
    definition TEXT NOT NULL
  );

  CREATE TABLE tile_packages (
    project_id TEXT PRIMARY KEY REFERENCES projects,
    zoom_min INTEGER NOT NULL,
    zoom_max INTEGER NOT NULL,
    tile_count INTEGER NOT NULL,
    size_bytes INTEGER NOT NULL,
    path TEXT NOT NULL,
    attribution TEXT NOT NULL,
    downloaded_at TEXT NOT NULL
  );`;

// ObjectRecord documents the columns of `objects`. A deletion that failed to send stays 'deleted', and so hidden.
const OBJECT_TABLES = `
  CREATE TABLE objects (
    row_id INTEGER PRIMARY KEY,
    local_id TEXT NOT NULL UNIQUE,
    project_id TEXT NOT NULL,
    layer_id TEXT NOT NULL,
    geometry TEXT NOT NULL,
    attributes TEXT NOT NULL,
    attachment_ids TEXT NOT NULL,
    gps_accuracy_meters REAL,
    created_by TEXT,
    updated_by_name TEXT,
    updated_at TEXT NOT NULL,
    server_version INTEGER,
    pending_operation TEXT,
    local_revision INTEGER NOT NULL,
    layer_version INTEGER,
    base_content TEXT,
    server_copy TEXT,
    request TEXT,
    is_forced INTEGER NOT NULL,
    has_conflict INTEGER NOT NULL,
    failure TEXT,
    sync_state TEXT GENERATED ALWAYS AS (
      CASE
        WHEN pending_operation IS NULL THEN 'synced'
        WHEN has_conflict THEN 'conflict'
        WHEN pending_operation = 'delete' THEN 'deleted'
        WHEN failure IS NOT NULL THEN 'error'
        WHEN pending_operation = 'create' THEN 'new'
        ELSE 'modified'
      END
    ) STORED,
    ${INDEX_COLUMN_DEFINITIONS}
  );
  CREATE INDEX pending_objects ON objects (project_id) WHERE pending_operation IS NOT NULL;
  CREATE INDEX objects_with_server_copy ON objects (local_id) WHERE server_copy IS NOT NULL;

  -- A relation can arrive before its objects and outlives their deletion, so its ends are no foreign keys.
  CREATE TABLE relations (
    local_id TEXT PRIMARY KEY,
    project_id TEXT NOT NULL,
    from_object_id TEXT NOT NULL,
    to_object_id TEXT NOT NULL,
    pending_operation TEXT,
    is_outstanding INTEGER NOT NULL DEFAULT 0,
    failure TEXT
  );
  CREATE INDEX relations_by_source ON relations (from_object_id);
  CREATE INDEX relations_by_target ON relations (to_object_id);
  CREATE INDEX pending_relations ON relations (project_id) WHERE pending_operation IS NOT NULL;

  CREATE TABLE attachments (
    local_id TEXT PRIMARY KEY,
    project_id TEXT NOT NULL,
    object_id TEXT NOT NULL,
    file_path TEXT NOT NULL,
    mime_type TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    sha256 TEXT NOT NULL,
    remote_key TEXT,
    upload_state TEXT NOT NULL,
    was_reported_missing INTEGER NOT NULL DEFAULT 0,
    failure TEXT
  );
  CREATE INDEX unsent_attachments ON attachments (project_id) WHERE upload_state IN ('pending', 'failed');`;

const SYNC_TABLES = `
  CREATE TABLE sync_runs (
    id TEXT PRIMARY KEY,
    started_at TEXT NOT NULL,
    finished_at TEXT,
    sent INTEGER NOT NULL DEFAULT 0,
    failed INTEGER NOT NULL DEFAULT 0,
    conflicts INTEGER NOT NULL DEFAULT 0,
    status TEXT NOT NULL,
    interruption TEXT
  );

  CREATE TABLE key_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  CREATE TABLE recovery_records (key TEXT PRIMARY KEY, value TEXT NOT NULL);`;

const SERVER_RESTORE_TABLES = `
  -- The ids that the device knew when the project's epoch changed and that no pull has listed since.
  CREATE TABLE unconfirmed_ids (
    project_id TEXT NOT NULL,
    local_id TEXT NOT NULL,
    PRIMARY KEY (project_id, local_id)
  ) WITHOUT ROWID;

  -- The last request of this device that the server acknowledged for each object. It outlives a deleted object.
  CREATE TABLE acknowledged_requests (local_id TEXT PRIMARY KEY, project_id TEXT NOT NULL, request TEXT NOT NULL);

  -- The relations that this device has unlinked. Both a response and a pull can acknowledge an unlink.
  CREATE TABLE acknowledged_unlinks (
    local_id TEXT PRIMARY KEY,
    project_id TEXT NOT NULL,
    from_object_id TEXT NOT NULL,
    to_object_id TEXT NOT NULL
  );
  CREATE TRIGGER store_acknowledged_unlink AFTER DELETE ON relations WHEN old.pending_operation = 'delete' BEGIN
    REPLACE INTO acknowledged_unlinks VALUES (old.local_id, old.project_id, old.from_object_id, old.to_object_id);
  END;`;

export const INITIAL_SCHEMA = [PROJECT_TABLES, OBJECT_TABLES, INDEX_SCHEMA, SYNC_TABLES, SERVER_RESTORE_TABLES].join(
  '\n',
);
