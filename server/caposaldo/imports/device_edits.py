"""Protects work from devices against a file that is older than that work."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

import shapely
from psycopg.rows import class_row
from sqlmodel import Session

from caposaldo.core.database import get_driver_connection
from caposaldo.imports.matching import StoredObject, find_changed_values, is_same_position, normalize_value
from caposaldo.imports.records import Records
from caposaldo.projects.fields import Attributes, AttributeValue
from caposaldo.projects.models import Layer

# Only a write from a device has an updated_by_id.
DEVICE_EDITS_QUERY = """
    WITH edited AS (SELECT * FROM feature_object WHERE layer_id = %s AND version > 1),
    content AS (
        SELECT id AS object_id, version, geometry, attributes, deleted, updated_by_id FROM edited
        UNION ALL
        SELECT object_id, version, geometry, attributes, deleted, updated_by_id
        FROM object_revision WHERE object_id IN (SELECT id FROM edited)
    )
    SELECT new.object_id, old.attributes AS old_attributes, new.attributes AS new_attributes,
        ST_AsBinary(old.geometry) AS old_wkb, ST_AsBinary(new.geometry) AS new_wkb, new.deleted
    FROM content AS new JOIN content AS old ON old.object_id = new.object_id AND old.version = new.version - 1
    WHERE new.updated_by_id IS NOT NULL
"""


@dataclass(frozen=True, slots=True)
class DeviceEdit:
    """An object's content before and after one write from a device."""

    object_id: UUID
    old_attributes: Attributes
    new_attributes: Attributes
    old_wkb: bytes
    new_wkb: bytes
    deleted: bool

    def get_old_value(self, key: str) -> AttributeValue:
        return normalize_value(self.old_attributes.get(key))

    def has_changed_value(self, key: str) -> bool:
        return self.get_old_value(key) != normalize_value(self.new_attributes.get(key))


def list_device_edits(session: Session, layer: Layer) -> list[DeviceEdit]:
    with get_driver_connection(session).cursor(row_factory=class_row(DeviceEdit), binary=True) as cursor:
        return cursor.execute(DEVICE_EDITS_QUERY, [layer.id]).fetchall()


def discard_outdated_values(records: Records, index: int, stored: StoredObject, edits: list[DeviceEdit]) -> bool:
    """Remove from row `index` each value and position that one of `edits` replaced. Return whether it had any."""
    attributes = records.attributes[index]
    outdated_keys = [
        key
        for key, value in find_changed_values(stored.attributes, attributes).items()
        if any(edit.has_changed_value(key) and edit.get_old_value(key) == value for edit in edits)
    ]
    for key in outdated_keys:
        del attributes[key]

    geometry = records.geometries[index]
    replaced_geometries = shapely.from_wkb([edit.old_wkb for edit in edits if edit.old_wkb != edit.new_wkb])
    has_outdated_position = bool(
        is_same_position(replaced_geometries, geometry).any()
        and not is_same_position(shapely.from_wkb(stored.wkb), geometry)
    )
    if has_outdated_position:
        records.geometries[index] = None
    return bool(outdated_keys) or has_outdated_position


def keep_device_edits(
    session: Session, layer: Layer, records: Records, matches: list[StoredObject | None], key: str
) -> tuple[Records, list[StoredObject | None]]:
    """Return the rows and their matches without whatever would undo an edit or a delete from a device."""
    edits_by_object: dict[UUID, list[DeviceEdit]] = defaultdict(list)
    removed_key_values = set()
    for edit in list_device_edits(session, layer):
        edits_by_object[edit.object_id].append(edit)
        if edit.deleted or edit.has_changed_value(key):
            removed_key_values.add(edit.get_old_value(key))

    indexes, outdated_count = [], 0
    for index, stored in enumerate(matches):
        if stored is None and records.attributes[index].get(key) in removed_key_values:
            outdated_count += 1
            continue
        indexes.append(index)
        if stored and stored.id in edits_by_object:
            outdated_count += discard_outdated_values(records, index, stored, edits_by_object[stored.id])

    if outdated_count:
        records.table.notices.append(
            f"Rows that are older than an edit or a delete on a phone: {outdated_count}. The phones' work is kept; "
            "--overwrite-phone-edits replaces it."
        )
    return records.select_rows(indexes), [matches[index] for index in indexes]
