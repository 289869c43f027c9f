"""The columns under which an object leaves the server, in files and through OGC API Features."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import Literal

from psycopg import sql

from caposaldo.projects.fields import FieldDefinition, FieldType

ColumnType = FieldType | Literal["timestamp"]

SQL_TYPES: dict[FieldType, str] = {"number": "numeric", "integer": "bigint", "boolean": "boolean"}
SYSTEM_COLUMNS: dict[str, tuple[ColumnType, str]] = {
    "version": ("integer", "version"),
    "created_by": ("text", "created_by_name"),
    "created_at": ("timestamp", "created_at"),
    "updated_by": ("text", "updated_by_name"),
    "updated_at": ("timestamp", "updated_at"),
    "placed_by_gps": ("boolean", "gps_accuracy_meters IS NOT NULL"),
    "gps_accuracy_m": ("number", "gps_accuracy_meters::text::numeric"),
    "photo_count": ("integer", "cardinality(attachment_ids)"),
}


@dataclass(frozen=True)
class Column:
    name: str
    type: ColumnType
    expression: sql.Composable
    """SQL over one row of feature_object. A date is YYYY-MM-DD text, and a number is numeric."""


def build_unique_name(name: str, taken_names: Iterable[str]) -> str:
    """Prefix `name` with underscores until it is free. GeoPackage and Excel ignore the case of a column name."""
    taken = {taken_name.casefold() for taken_name in taken_names}
    while name.casefold() in taken:
        name = f"_{name}"
    return name


def build_field_column(field: FieldDefinition) -> Column:
    if field.type in SQL_TYPES:
        template = sql.SQL(f"nullif(attributes -> {{}}, 'null')::{SQL_TYPES[field.type]}")
    else:
        template = sql.SQL("attributes ->> {}")
    return Column(field.key, field.type, template.format(field.key))


def build_columns(fields: list[FieldDefinition]) -> list[Column]:
    """Return a column for each field, then the system columns. A field keeps its key if the two collide."""
    keys = [field.key for field in fields]
    return [build_field_column(field) for field in fields] + [
        Column(build_unique_name(name, keys), column_type, sql.SQL(expression))
        for name, (column_type, expression) in SYSTEM_COLUMNS.items()
    ]
