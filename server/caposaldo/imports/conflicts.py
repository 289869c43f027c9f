"""Settles the rows of a file that contradict work from devices.

A device's value stays, unless the row was exported with that value or the caller asks to overwrite it.
"""

from collections import defaultdict
from uuid import UUID

import shapely
from shapely import Geometry, Point

from caposaldo.exports.columns import build_unique_name
from caposaldo.imports.device_edits import DeviceEdit
from caposaldo.imports.matching import StoredObject, find_changed_values, is_same_position
from caposaldo.imports.records import Records
from caposaldo.imports.schemas import ValueConflict
from caposaldo.projects.fields import AttributeValue
from caposaldo.projects.models import Layer


def read_exported_versions(records: Records, layer: Layer) -> dict[tuple[int, str], int]:
    """Return the version at which an export wrote each row, by row index and object id. Other files give none."""
    keys = [field.key for field in layer.fields]
    cells_by_name = {column.name: column.cells for column in records.table.columns}
    ids, versions = (cells_by_name.get(build_unique_name(name, keys), []) for name in ("id", "version"))
    return {
        (index, str(object_id)): int(str(version))
        for index, (object_id, version) in enumerate(zip(ids, versions, strict=False))
        if str(version).isdecimal()
    }


def describe_value(value: AttributeValue) -> str:
    return "(empty)" if value is None else repr(value)


def describe_geometry(geometry: Geometry) -> str:
    if isinstance(geometry, Point):
        return f"({geometry.x:.8f}, {geometry.y:.8f})"
    return f"a shape of {shapely.get_num_coordinates(geometry)} vertices"


def resolve_row_conflicts(
    records: Records, index: int, stored: StoredObject, edits: list[DeviceEdit], key: str, replaceable_version: int
) -> list[ValueConflict]:
    """Remove from row `index` what would replace the work of an edit that is newer than `replaceable_version`."""
    conflicts = []
    attributes = records.attributes[index]
    row = records.table.row_numbers[index], describe_value(stored.attributes.get(key))

    for field_key, file_value in find_changed_values(stored.attributes, attributes).items():
        stored_value = stored.attributes.get(field_key)
        if versions := [edit.version for edit in edits if edit.has_set_value(field_key, stored_value)]:
            is_kept = max(versions) > replaceable_version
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
    key: str,
    overwrite: bool,
) -> list[ValueConflict]:
    """Return each value from a device that differs from the file, and remove from `records` what must not apply."""
    edits_by_object: dict[UUID, list[DeviceEdit]] = defaultdict(list)
    for edit in edits:
        edits_by_object[edit.object_id].append(edit)
    exported_versions = read_exported_versions(records, layer)

    conflicts = []
    for index, stored in enumerate(matches):
        if stored and stored.id in edits_by_object:
            replaceable_version = stored.version if overwrite else exported_versions.get((index, str(stored.id)), 0)
            conflicts += resolve_row_conflicts(
                records, index, stored, edits_by_object[stored.id], key, replaceable_version
            )
    return conflicts


def skip_removed_keys(
    records: Records, matches: list[StoredObject | None], edits: list[DeviceEdit], key: str
) -> tuple[Records, list[StoredObject | None]]:
    """Return the rows and their matches, without those that would create again what a device deleted or renamed."""
    removed_values = {edit.get_old_value(key) for edit in edits if edit.deleted or edit.has_changed_value(key)} - {None}
    indexes = [
        index
        for index, stored in enumerate(matches)
        if stored or records.attributes[index].get(key) not in removed_values
    ]
    if skipped_count := len(matches) - len(indexes):
        records.table.notices.append(
            f"Skipped rows whose object a phone has deleted or given another key: {skipped_count}. "
            "--overwrite-phone-edits adds them as new objects."
        )
    return records.select_rows(indexes), [matches[index] for index in indexes]
