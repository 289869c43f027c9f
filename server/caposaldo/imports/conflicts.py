"""Settles the rows of a file that contradict work from devices.

A device's value stays, unless the row was exported with that value or the caller asks to overwrite it.
"""

from collections import defaultdict
from uuid import UUID

import shapely
from shapely import Geometry, Point

from caposaldo.imports.device_edits import DeviceEdit
from caposaldo.imports.identity import ExportedObject, get_exported_version
from caposaldo.imports.matching import StoredObject, find_changed_values, is_same_position
from caposaldo.imports.records import Records
from caposaldo.imports.schemas import ValueConflict
from caposaldo.projects.fields import AttributeValue
from caposaldo.projects.models import Layer


def describe_value(value: AttributeValue) -> str:
    return "(empty)" if value is None else repr(value)


def describe_geometry(geometry: Geometry) -> str:
    if isinstance(geometry, Point):
        return f"({geometry.x:.8f}, {geometry.y:.8f})"
    return f"a shape of {shapely.get_num_coordinates(geometry)} vertices"


def resolve_row_conflicts(
    records: Records,
    index: int,
    stored: StoredObject,
    edits: list[DeviceEdit],
    key: str,
    replaceable_version: int,
    required_keys: set[str],
) -> list[ValueConflict]:
    """Remove from row `index` what would replace the work of an edit that is newer than `replaceable_version`."""
    conflicts = []
    attributes = records.attributes[index]
    row = records.table.row_numbers[index], describe_value(stored.attributes.get(key))

    for field_key, file_value in find_changed_values(stored.attributes, attributes).items():
        stored_value = stored.attributes.get(field_key)
        if versions := [edit.version for edit in edits if edit.has_set_value(field_key, stored_value)]:
            is_valid = stored_value is not None or field_key not in required_keys
            is_kept = is_valid and max(versions) > replaceable_version
            values = describe_value(stored_value), describe_value(file_value)
            conflicts.append(ValueConflict(*row, records.field_columns[field_key].name, *values, is_kept))
            if is_kept:
                del attributes[field_key]

    file_geometry = records.geometries[index]
    versions = [edit.version for edit in edits if edit.has_set_geometry(stored.wkb)]
    if versions and file_geometry is not None:
        stored_geometry = shapely.from_wkb(stored.wkb)
        if not is_same_position(stored_geometry, file_geometry):
            is_kept = max(versions) > replaceable_version
            values = describe_geometry(stored_geometry), describe_geometry(file_geometry)
            conflicts.append(ValueConflict(*row, records.position_columns.name, *values, is_kept))
            if is_kept:
                records.geometries[index] = None
    return conflicts


def resolve_conflicts(
    records: Records,
    layer: Layer,
    matches: list[StoredObject | None],
    edits: list[DeviceEdit],
    exported_objects: dict[int, ExportedObject],
    key: str,
    overwrite: bool,
) -> list[ValueConflict]:
    """Return each value from a device that differs from the file, and remove from `records` what must not apply."""
    edits_by_object: dict[UUID, list[DeviceEdit]] = defaultdict(list)
    for edit in edits:
        edits_by_object[edit.object_id].append(edit)
    required_keys = {field.key for field in layer.fields if field.required}

    conflicts = []
    for index, stored in enumerate(matches):
        if stored and stored.id in edits_by_object:
            exported = exported_objects.get(records.table.row_numbers[index])
            replaceable_version = stored.version if overwrite else get_exported_version(exported, stored)
            conflicts += resolve_row_conflicts(
                records, index, stored, edits_by_object[stored.id], key, replaceable_version, required_keys
            )
    return conflicts
