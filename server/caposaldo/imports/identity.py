"""Finds the rows whose key no longer names the object that the row describes."""

from collections import defaultdict
from typing import NamedTuple
from uuid import UUID

from caposaldo.exports.columns import build_unique_name
from caposaldo.imports.device_edits import DeviceEdit
from caposaldo.imports.matching import StoredObject, normalize_value
from caposaldo.imports.records import Records
from caposaldo.projects.fields import AttributeValue
from caposaldo.projects.models import Layer


class ExportedObject(NamedTuple):
    id: str
    version: int


def read_exported_objects(records: Records, layer: Layer) -> dict[int, ExportedObject]:
    """Return the object from which an export wrote each row, by row number. Other files give none."""
    keys = [field.key for field in layer.fields]
    cells_by_name = {column.name: column.cells for column in records.table.columns}
    ids, versions = (cells_by_name.get(build_unique_name(name, keys), []) for name in ("id", "version"))
    return {
        row_number: ExportedObject(str(object_id), int(str(version)))
        for row_number, object_id, version in zip(records.table.row_numbers, ids, versions, strict=False)
        if str(version).isdecimal()
    }


def get_exported_version(exported: ExportedObject | None, stored: StoredObject) -> int:
    """Return the version of `stored` that the row was exported with, or 0 if the row is not its export."""
    return exported.version if exported and exported.id == str(stored.id) else 0


def skip_removed_keys(
    records: Records,
    matches: list[StoredObject | None],
    edits: list[DeviceEdit],
    exported_objects: dict[int, ExportedObject],
    key: str,
) -> tuple[Records, list[StoredObject | None]]:
    """Return the rows and their matches, without the rows of objects that a device deleted or gave another key."""
    former_owner_ids: dict[AttributeValue, set[UUID]] = defaultdict(set)
    assigned_values: set[tuple[UUID, AttributeValue]] = set()
    for edit in edits:
        if edit.deleted or edit.has_changed_value(key):
            former_owner_ids[edit.get_old_value(key)].add(edit.object_id)
        if edit.has_changed_value(key):
            assigned_values.add((edit.object_id, normalize_value(edit.new_attributes.get(key))))

    def is_removed(row_number: int, value: AttributeValue, stored: StoredObject | None) -> bool:
        if value is None or value not in former_owner_ids:
            return False
        if stored is None:
            return True
        # A device can give the free key to another object, which the row describes only if it is that one's export.
        is_reassigned = (stored.id, value) in assigned_values and former_owner_ids[value] != {stored.id}
        return is_reassigned and get_exported_version(exported_objects.get(row_number), stored) == 0

    indexes = [
        index
        for index, stored in enumerate(matches)
        if not is_removed(records.table.row_numbers[index], records.attributes[index].get(key), stored)
    ]
    if skipped_count := len(matches) - len(indexes):
        records.table.notices.append(
            f"Skipped rows whose object a phone has deleted or given another key: {skipped_count}. "
            "With --overwrite-phone-edits, no row is skipped."
        )
    return records.select_rows(indexes), [matches[index] for index in indexes]


def reject_changed_keys(
    records: Records, stored_objects: list[StoredObject], exported_objects: dict[int, ExportedObject], key: str
) -> None:
    """Add an error to each exported row whose key differs from its object's, since it would reach another object."""
    stored_values = {str(stored.id): normalize_value(stored.attributes.get(key)) for stored in stored_objects}
    for index, row_number in enumerate(records.table.row_numbers):
        exported, value = exported_objects.get(row_number), records.attributes[index].get(key)
        if exported and value is not None and stored_values.get(exported.id, value) != value:
            records.table.add_error(
                index,
                records.field_columns[key].name,
                f"key {value!r} differs from the key {stored_values[exported.id]!r} of the row's object. "
                "An import cannot change a key: use the object's key, or clear the row's id to add another object",
            )
