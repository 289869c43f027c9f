"""Reads a file into attribute values and WGS 84 geometries. Object and address import share this step."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from pathlib import Path
from typing import cast

import shapely

from caposaldo.core.errors import InputError
from caposaldo.imports.cells import build_cell_parser, parse_column
from caposaldo.imports.dates import infer_date_order
from caposaldo.imports.field_columns import build_table_selector, match_field_columns
from caposaldo.imports.geometries import read_geometries
from caposaldo.imports.georeferencing import georeference_geometries
from caposaldo.imports.numbers import infer_decimal_separators
from caposaldo.imports.position_columns import PositionColumns, find_position_columns
from caposaldo.imports.readers import read_table
from caposaldo.imports.schemas import DecimalSeparator, ImportOptions
from caposaldo.imports.table import ABSENT, SourceColumn, SourceTable
from caposaldo.objects.geometry import GEOJSON_TYPES
from caposaldo.objects.projection import GeometryArray
from caposaldo.projects.fields import Attributes, FieldDefinition
from caposaldo.projects.models import GeometryType


@dataclass(frozen=True)
class Records:
    """The rows of a file. A row's attributes lack the fields that the file lacks and the cells that have an error."""

    table: SourceTable
    field_columns: dict[str, SourceColumn]
    position_columns: PositionColumns
    attributes: list[Attributes]
    geometries: GeometryArray

    def select_rows(self, indexes: list[int]) -> "Records":
        return replace(
            self,
            table=replace(self.table, row_numbers=[self.table.row_numbers[index] for index in indexes]),
            attributes=[self.attributes[index] for index in indexes],
            geometries=self.geometries[indexes],
        )

    def require_positions(self) -> None:
        if not self.position_columns.name:
            raise InputError(
                f"No position among the columns {self.table.format_column_names()}. "
                "Pass --x-field and --y-field for points, or --wkt-field for any geometry."
            )

    def require_geometry_type(self, geometry_type: GeometryType) -> None:
        """Refuse a file meant for another layer with one message, instead of one for each row."""
        type_ids = shapely.get_type_id(self.geometries[~shapely.is_missing(self.geometries)])
        expected_name = GEOJSON_TYPES[geometry_type]
        if len(type_ids) and shapely.GeometryType[expected_name.upper()] not in type_ids:
            actual_name = shapely.GeometryType(type_ids[0]).name.lower()
            raise InputError(f"The file holds {actual_name} geometries, but the destination needs {geometry_type}s.")

    def require_columns(self, keys: Sequence[str]) -> None:
        if missing_keys := [key for key in keys if key not in self.field_columns]:
            raise InputError(
                f"No column for the field {', '.join(missing_keys)} among {self.table.format_column_names()}. "
                "Name a column with the field's key or label."
            )


def combine_values(values_by_key: dict[str, list[object]], row_count: int) -> list[Attributes]:
    rows: list[dict[str, object]] = [{} for _ in range(row_count)]
    for key, values in values_by_key.items():
        for row, value in zip(rows, values, strict=True):
            if value is not ABSENT:
                row[key] = value
    return cast(list[Attributes], rows)


def read_records(
    path: Path,
    fields: Sequence[FieldDefinition],
    destination_names: Sequence[str],
    extent: Sequence[float],
    options: ImportOptions,
) -> Records:
    table = read_table(path, build_table_selector(fields, destination_names, options))
    if not table.row_numbers:
        raise InputError("The file has no rows to import.")
    field_columns = match_field_columns(table, fields)
    position_columns = find_position_columns(table, field_columns.values(), options)
    matches = [(field, field_columns[field.key]) for field in fields if field.key in field_columns]

    used_columns = [
        *field_columns.values(),
        *position_columns.coordinates,
        position_columns.geometry,
        position_columns.crs,
    ]
    if ignored_names := [column.name for column in table.columns if column not in used_columns]:
        table.notices.append(f"Ignored columns that match no field: {', '.join(ignored_names)}.")

    numeric_columns = [column for field, column in matches if field.type in ("number", "integer")]
    numeric_columns += position_columns.coordinates
    separators: dict[SourceColumn, DecimalSeparator | None] = (
        dict.fromkeys(numeric_columns, options.decimal_separator)
        if options.decimal_separator
        else infer_decimal_separators(numeric_columns, table.delimiter)
    )
    date_cells = (cell for field, column in matches if field.type == "date" for cell in column.cells)
    date_order = options.date_order or infer_date_order(date_cells)

    values_by_key = {
        field.key: parse_column(table, column, build_cell_parser(field, separators.get(column), date_order))
        for field, column in matches
    }
    source_geometries = read_geometries(table, position_columns, separators)
    return Records(
        table=table,
        field_columns=field_columns,
        position_columns=position_columns,
        attributes=combine_values(values_by_key, len(table.row_numbers)),
        geometries=georeference_geometries(table, source_geometries, position_columns, extent, options),
    )
