"""The SQL of the write path: one statement, whose rows come from parameters or from a staging table."""

INCOMING_COLUMN_TYPES = {
    "position": "integer",
    "id": "uuid",
    "version": "integer",
    "wkb": "bytea",
    "attributes": "text",
    "attachment_ids": "uuid[]",
    "gps_accuracy_meters": "float8",
    "deleted": "boolean",
}

# Every row depends on `counter`, so all writers lock the project row before any object row and cannot deadlock.
# An id that the table lacks is inserted whatever its version: a device resends such objects after a restore.
# The statement returns the number of rows written, which is short if an object was not at its base version.
_WRITE = """
WITH incoming AS MATERIALIZED (
    -- The lookup ends before the first insert. Interleaved, it could scan the growing table once for each row.
    SELECT source.*, previous.layer_id AS previous_layer_id, previous.deleted AS was_deleted
    FROM ({source}) AS source LEFT JOIN feature_object previous USING (id)
),
counter AS (
    UPDATE project
    SET last_change_number = last_change_number + %(write_count)s::integer,
        object_count = object_count + (
            SELECT count(*) FILTER (WHERE NOT deleted) - count(*) FILTER (WHERE NOT was_deleted) FROM incoming
        )
    WHERE id = %(project_id)s
    RETURNING last_change_number - %(write_count)s::integer AS change_offset, clock_timestamp() AS write_time
),
inserted AS (
    INSERT INTO feature_object (
        id, project_id, layer_id, version, change_number, geometry, attributes, attachment_ids, gps_accuracy_meters,
        deleted, updated_by_id, updated_by_name, updated_at, created_by_name, created_at
    )
    SELECT id, %(project_id)s, %(layer_id)s, version, change_offset + position, ST_GeomFromWKB(wkb, 4326),
        attributes::jsonb, attachment_ids, gps_accuracy_meters,
        deleted, %(author_id)s::uuid, %(author_name)s, write_time, %(author_name)s, write_time
    FROM incoming, counter
    WHERE previous_layer_id IS NULL
    RETURNING id
),
updated AS (
    UPDATE feature_object
    SET version = incoming.version, change_number = change_offset + position, geometry = ST_GeomFromWKB(wkb, 4326),
        attributes = incoming.attributes::jsonb, attachment_ids = incoming.attachment_ids,
        gps_accuracy_meters = incoming.gps_accuracy_meters, deleted = incoming.deleted,
        updated_by_id = %(author_id)s::uuid, updated_by_name = %(author_name)s, updated_at = write_time
    FROM incoming, counter
    WHERE feature_object.id = incoming.id AND feature_object.version = incoming.version - 1
        AND previous_layer_id = %(layer_id)s
    RETURNING feature_object.id
),
superseded AS (
    -- All parts of a statement read one snapshot, so this copies the rows as they were before the update.
    INSERT INTO object_revision (
        object_id, version, geometry, attributes, attachment_ids, gps_accuracy_meters, deleted,
        updated_by_id, updated_by_name, updated_at
    )
    SELECT id, version, geometry, attributes, attachment_ids, gps_accuracy_meters, deleted,
        updated_by_id, updated_by_name, updated_at
    FROM feature_object JOIN updated USING (id)
)
SELECT (SELECT count(*) FROM updated) + (SELECT count(*) FROM inserted)
"""

_COLUMN_DEFINITIONS = ", ".join(f"{name} {sql_type}" for name, sql_type in INCOMING_COLUMN_TYPES.items())
_PARAMETER_COLUMNS = ", ".join(f"%({name})s::{sql_type} AS {name}" for name, sql_type in INCOMING_COLUMN_TYPES.items())

CREATE_STAGING = f"CREATE TEMPORARY TABLE staged_object ({_COLUMN_DEFINITIONS})"
COPY_INTO_STAGING = "COPY staged_object FROM STDIN (FORMAT binary)"
WRITE_FROM_STAGING = _WRITE.format(source="TABLE staged_object")
WRITE_FROM_PARAMETERS = _WRITE.format(source=f"SELECT {_PARAMETER_COLUMNS}")
