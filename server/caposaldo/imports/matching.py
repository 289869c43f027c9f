"""Pairs the rows of a file with a layer's stored objects."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

import numpy as np
import shapely
from numpy.typing import NDArray
from psycopg.rows import class_row
from shapely import Geometry
from sqlmodel import Session

from caposaldo.core.database import get_driver_connection
from caposaldo.core.errors import InputError
from caposaldo.imports.cells import parse_text
from caposaldo.imports.field_columns import is_exact_key, is_key_or_label
from caposaldo.imports.records import Records
from caposaldo.objects.geometry import round_coordinates
from caposaldo.objects.projection import GeometryArray
from caposaldo.projects.fields import Attributes, AttributeValue, FieldDefinition
from caposaldo.projects.models import Layer

# About 5 mm, which exceeds the error of a conversion to another datum and back.
SAME_POSITION_TOLERANCE_DEGREES = 5e-8
STORED_OBJECTS_QUERY = """
    SELECT id, version, ST_AsBinary(geometry) AS wkb, attributes, attachment_ids, gps_accuracy_meters
    FROM feature_object WHERE layer_id = %s AND NOT deleted
"""


@dataclass(frozen=True, slots=True)
class StoredObject:
    id: UUID
    version: int
    wkb: bytes
    attributes: Attributes
    attachment_ids: list[UUID]
    gps_accuracy_meters: float | None


def get_key_field(fields: list[FieldDefinition], name: str) -> FieldDefinition:
    for name_test in (is_exact_key, is_key_or_label):
        matches = [field for field in fields if name_test(name, field)]
        if len(matches) == 1:
            return matches[0]
    raise InputError(f"--key-field {name!r} is not a field of the layer: {', '.join(field.key for field in fields)}.")


def normalize_value(value: AttributeValue) -> AttributeValue:
    """Clean stored text as the import cleans a cell, so that the two compare equal."""
    return (parse_text(value.strip()) or None) if isinstance(value, str) else value


def find_changed_values(stored_attributes: Attributes, attributes: Attributes) -> Attributes:
    return {key: value for key, value in attributes.items() if value != normalize_value(stored_attributes.get(key))}


def is_same_position(first: GeometryArray | Geometry, second: GeometryArray | Geometry) -> NDArray[np.bool_]:
    return np.asarray(shapely.equals_exact(first, second, SAME_POSITION_TOLERANCE_DEGREES))


def list_stored_objects(session: Session, layer: Layer) -> list[StoredObject]:
    with get_driver_connection(session).cursor(row_factory=class_row(StoredObject), binary=True) as cursor:
        return cursor.execute(STORED_OBJECTS_QUERY, [layer.id]).fetchall()


def reject_duplicate_rows(records: Records, stored_objects: list[StoredObject]) -> None:
    """Refuse a file that repeats stored objects, because no command deletes the copies."""
    attribute_rows_by_wkb = defaultdict(list)
    for stored in stored_objects:
        attribute_rows_by_wkb[stored.wkb].append(stored.attributes)
    wkb_values = shapely.to_wkb(round_coordinates(records.geometries))
    duplicate_row_numbers = [
        row_number
        for row_number, wkb, attributes in zip(records.table.row_numbers, wkb_values, records.attributes, strict=True)
        if any(not find_changed_values(stored, attributes) for stored in attribute_rows_by_wkb.get(wkb, []))
    ]
    if duplicate_row_numbers:
        raise InputError(
            "Nothing was imported. Rows that the layer already has, with the same position and values: "
            f"{len(duplicate_row_numbers)}, from row {duplicate_row_numbers[0]}. Pass --key-field, or remove them."
        )


def match_stored_objects(records: Records, stored_objects: list[StoredObject], key: str) -> list[StoredObject | None]:
    """Return the stored object of each row, or None for a new one. A missing or repeated key is a row error."""
    stored_by_value: dict[AttributeValue, list[StoredObject]] = defaultdict(list)
    for stored in stored_objects:
        stored_by_value[normalize_value(stored.attributes.get(key))].append(stored)

    table, column_name = records.table, records.field_columns[key].name
    unreadable_row_numbers = {error.row_number for error in table.row_errors if error.column == column_name}
    first_indexes: dict[AttributeValue, int] = {}
    matches: list[StoredObject | None] = []
    for index, attributes in enumerate(records.attributes):
        value = attributes.get(key)
        candidates = [] if value is None else stored_by_value.get(value, [])
        if value is None:
            if table.row_numbers[index] not in unreadable_row_numbers:
                table.add_error(index, column_name, "the key field has no value")
        elif first_indexes.setdefault(value, index) != index:
            table.add_error(
                index, column_name, f"key {value!r} is also in row {table.row_numbers[first_indexes[value]]}"
            )
        elif len(candidates) > 1:
            object_ids = ", ".join(str(stored.id) for stored in candidates)
            table.add_error(index, column_name, f"key {value!r} belongs to several stored objects: {object_ids}")
        matches.append(candidates[0] if candidates else None)
    return matches


def decode_stored_geometries(matches: list[StoredObject | None]) -> GeometryArray:
    return shapely.from_wkb([stored.wkb if stored else None for stored in matches])
