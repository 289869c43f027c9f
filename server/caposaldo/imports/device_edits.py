"""Reads what devices have written to a layer, which an import must not undo unnoticed."""

from dataclasses import dataclass
from uuid import UUID

from psycopg.rows import class_row
from sqlmodel import Session

from caposaldo.core.database import get_driver_connection
from caposaldo.imports.matching import normalize_value
from caposaldo.projects.fields import Attributes, AttributeValue
from caposaldo.projects.models import Layer

# Only a write from a device has an updated_by_id.
DEVICE_EDITS_QUERY = """
    WITH edited AS (SELECT * FROM feature_object WHERE layer_id = %s AND (version > 1 OR updated_by_id IS NOT NULL)),
    content AS (
        SELECT id AS object_id, version, geometry, attributes, deleted, updated_by_id FROM edited
        UNION ALL
        SELECT object_id, version, geometry, attributes, deleted, updated_by_id
        FROM object_revision WHERE object_id IN (SELECT id FROM edited)
    )
    SELECT new.object_id, new.version,
        coalesce(old.attributes, '{}') AS old_attributes, new.attributes AS new_attributes,
        ST_AsBinary(old.geometry) AS old_wkb, ST_AsBinary(new.geometry) AS new_wkb, new.deleted
    FROM content AS new LEFT JOIN content AS old ON old.object_id = new.object_id AND old.version = new.version - 1
    WHERE new.updated_by_id IS NOT NULL
"""


@dataclass(frozen=True, slots=True)
class DeviceEdit:
    """An object's content before and after one write from a device. Before a creation, it is empty."""

    object_id: UUID
    version: int
    old_attributes: Attributes
    new_attributes: Attributes
    old_wkb: bytes | None
    new_wkb: bytes
    deleted: bool

    def get_old_value(self, key: str) -> AttributeValue:
        return normalize_value(self.old_attributes.get(key))

    def has_changed_value(self, key: str) -> bool:
        return self.get_old_value(key) != normalize_value(self.new_attributes.get(key))

    def has_set_value(self, key: str, value: AttributeValue) -> bool:
        return self.has_changed_value(key) and normalize_value(self.new_attributes.get(key)) == normalize_value(value)

    def has_set_geometry(self, wkb: bytes) -> bool:
        return self.old_wkb != self.new_wkb and self.new_wkb == wkb


def list_device_edits(session: Session, layer: Layer) -> list[DeviceEdit]:
    with get_driver_connection(session).cursor(row_factory=class_row(DeviceEdit), binary=True) as cursor:
        return cursor.execute(DEVICE_EDITS_QUERY, [layer.id]).fetchall()
