"""Imports a file into a layer: all of its rows, or none."""

from collections.abc import Callable
from itertools import compress
from pathlib import Path
from uuid import uuid4

import numpy as np
import shapely
from sqlmodel import Session, func, select

from caposaldo.core.errors import InputError
from caposaldo.imports.conflicts import resolve_conflicts
from caposaldo.imports.device_edits import list_device_edits
from caposaldo.imports.errors import InvalidRowsError
from caposaldo.imports.identity import read_exported_objects, reject_changed_keys, skip_removed_keys
from caposaldo.imports.matching import (
    StoredObject,
    decode_stored_geometries,
    find_changed_values,
    get_key_field,
    is_same_position,
    list_stored_objects,
    match_stored_objects,
    reject_duplicate_rows,
)
from caposaldo.imports.records import Records, read_records
from caposaldo.imports.schemas import ImportOptions, ImportResult, ValueConflict
from caposaldo.imports.validation import add_validation_errors
from caposaldo.objects.writing import Author, ObjectWrite, write_objects
from caposaldo.projects.fields import Attributes
from caposaldo.tables import Layer, Project

# Read, validate, write.
STEP_COUNT = 3
IMPORT_AUTHOR = Author(name="Import")


def remove_empty_values(attributes: Attributes) -> Attributes:
    return {key: value for key, value in attributes.items() if value is not None}


def plan_writes(records: Records, layer: Layer, matches: list[StoredObject | None]) -> list[ObjectWrite]:
    """Return a write for each new or changed row, or raise InvalidRowsError."""
    stored_geometries = decode_stored_geometries(matches)
    keeps_geometry = shapely.is_missing(records.geometries) | is_same_position(stored_geometries, records.geometries)
    geometries = np.where(keeps_geometry, stored_geometries, records.geometries)
    changes = [
        find_changed_values(stored.attributes, attributes) if stored else remove_empty_values(attributes)
        for stored, attributes in zip(matches, records.attributes, strict=True)
    ]
    attribute_rows = [
        stored.attributes | change if stored else change for stored, change in zip(matches, changes, strict=True)
    ]

    add_validation_errors(records, layer, geometries, attribute_rows)
    if records.table.row_errors:
        raise InvalidRowsError(records.table.row_errors)
    if cleared_count := sum(None in change.values() for change in compress(changes, matches)):
        records.table.notices.append(f"Objects in which an empty cell clears a stored value: {cleared_count}.")

    # In ascending order, the ids fill the indexes page by page instead of at random.
    new_ids = iter(sorted((uuid4() for stored in matches if stored is None), key=lambda new_id: new_id.int))
    writes = []
    for stored, change, attributes, geometry, is_geometry_kept in zip(
        matches, changes, attribute_rows, geometries, keeps_geometry.tolist(), strict=True
    ):
        if stored is None:
            writes.append(ObjectWrite(next(new_ids), None, geometry, attributes))
        elif change or not is_geometry_kept:
            accuracy = stored.gps_accuracy_meters if is_geometry_kept else None
            writes.append(ObjectWrite(stored.id, stored.version, geometry, attributes, stored.attachment_ids, accuracy))
    return writes


def import_objects(
    session: Session,
    project: Project,
    layer: Layer,
    path: Path,
    options: ImportOptions,
    report_progress: Callable[[int, int], None],
) -> ImportResult:
    """Create an object for each row, or with a key field update the object that has the row's key. Does not commit."""
    if layer.archived:
        raise InputError(f"Layer {layer.key} is archived. Add it to the project file and apply that first.")
    if options.overwrite_phone_edits and not options.key_field:
        raise InputError("--overwrite-phone-edits needs --key-field. Without it, every row is a new object.")
    fields = [field for field in layer.fields if not field.archived]
    key = get_key_field(fields, options.key_field).key if options.key_field else None
    report_progress(1, STEP_COUNT)
    records = read_records(path, fields, (layer.key, layer.name), project.extent, options)
    records.require_geometry_type(layer.geometry_type)

    report_progress(2, STEP_COUNT)
    # Two imports at once would each miss the other's new objects, and both create them.
    session.exec(select(func.pg_advisory_xact_lock(func.hashtext(layer.id))))
    row_count = len(records.attributes)
    matches: list[StoredObject | None] = [None] * row_count
    conflicts: list[ValueConflict] = []
    stored_objects = list_stored_objects(session, layer)
    if key:
        records.require_columns([key])
        matches = match_stored_objects(records, stored_objects, key)
        edits = list_device_edits(session, layer)
        exported_objects = read_exported_objects(records, layer)
        if not options.overwrite_phone_edits:
            records, matches = skip_removed_keys(records, matches, edits, exported_objects, key)
        reject_changed_keys(records, stored_objects, exported_objects, key)
        conflicts = resolve_conflicts(
            records, layer, matches, edits, exported_objects, key, options.overwrite_phone_edits
        )
    elif stored_objects:
        reject_duplicate_rows(records, stored_objects)
        records.table.notices.append(
            f"Objects already in the layer: {len(stored_objects)}. Without --key-field, every row is a new object."
        )
    if matches and not any(matches):
        records.require_positions()
        records.require_columns([field.key for field in fields if field.required])

    writes = plan_writes(records, layer, matches)
    report_progress(3, STEP_COUNT)
    if writes and not options.dry_run:
        write_objects(session, layer, writes, IMPORT_AUTHOR)
    created_count = sum(stored is None for stored in matches)
    return ImportResult(
        created_count=created_count,
        updated_count=len(writes) - created_count,
        unchanged_count=row_count - len(writes),
        notices=records.table.notices,
        conflicts=conflicts,
    )
