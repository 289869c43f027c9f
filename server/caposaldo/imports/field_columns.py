"""Finds the column of a file that holds each field."""

from collections.abc import Callable, Sequence
from functools import cache

from caposaldo.core.errors import InputError
from caposaldo.core.text import normalize_name
from caposaldo.imports.position_columns import is_position_name
from caposaldo.imports.readers.selection import TableSelector
from caposaldo.imports.schemas import ImportOptions
from caposaldo.imports.table import SourceColumn, SourceTable
from caposaldo.projects.fields import FieldDefinition

SHAPEFILE_NAME_LENGTH = 10
# GDAL tells apart two names with the same first 10 characters by writing "_1" after the first 8 of the second.
SHAPEFILE_STEM_LENGTH = 8

NameTest = Callable[[str, FieldDefinition], bool]


def get_field_names(field: FieldDefinition) -> tuple[str, ...]:
    return field.key, field.label.it, field.label.en


def is_exact_key(name: str, field: FieldDefinition) -> bool:
    return name == field.key


def is_key(name: str, field: FieldDefinition) -> bool:
    return normalize_name(name) == normalize_name(field.key)


def is_key_or_label(name: str, field: FieldDefinition) -> bool:
    return normalize_name(name) in set(map(normalize_name, get_field_names(field))) - {""}


def is_truncated_name(name: str, field: FieldDefinition) -> bool:
    stem, _, suffix = name.rpartition("_")
    prefix = stem if len(stem) == SHAPEFILE_STEM_LENGTH and suffix.isdigit() else name
    return any(
        normalize_name(full_name[:SHAPEFILE_NAME_LENGTH]) == normalize_name(name)
        or (prefix != name and normalize_name(full_name).startswith(normalize_name(prefix)))
        for full_name in get_field_names(field)
        if len(full_name) > SHAPEFILE_NAME_LENGTH
    )


def match_field_columns(table: SourceTable, fields: Sequence[FieldDefinition]) -> dict[str, SourceColumn]:
    """Return the columns by field key. The order of precedence is key, label, truncated name."""
    name_tests: list[NameTest] = [is_exact_key, is_key, is_key_or_label]
    if table.has_truncated_names:
        name_tests.append(is_truncated_name)
    # An export names a system column _version if the layer has a field called version.
    candidates = [column for column in table.columns if not column.name.startswith("_")]
    columns: dict[str, SourceColumn] = {}
    for name_test in name_tests:
        pairs = [
            (field.key, column)
            for field in fields
            for column in candidates
            if field.key not in columns and column not in columns.values() and name_test(column.name, field)
        ]
        for key, column in pairs:
            conflicts = [pair for pair in pairs if pair[0] == key or pair[1] is column]
            if len(conflicts) > 1:
                descriptions = ", ".join(f"column {item.name!r} as field {item_key}" for item_key, item in conflicts)
                raise InputError(
                    f"Ambiguous column names: {descriptions}. Keep one column for each field, named by its key."
                )
        columns.update(pairs)
    return columns


def build_table_selector(
    fields: Sequence[FieldDefinition], destination_names: Sequence[str], options: ImportOptions
) -> TableSelector:
    names = [name for field in fields for name in get_field_names(field)]
    names += [name for name in (options.x_field, options.y_field, options.wkt_field) if name]
    known_names = set(map(normalize_name, names)) - {""}

    @cache
    def is_known_column(name: str) -> bool:
        return normalize_name(name) in known_names or is_position_name(name)

    return TableSelector(is_known_column, destination_names, options.source_layer)
