"""Decodes the positions of a table into two-dimensional, single-part geometries."""

from collections.abc import Callable
from functools import partial

import numpy as np
import shapely

from caposaldo.core.errors import InputError
from caposaldo.imports.cells import parse_column, parse_text
from caposaldo.imports.numbers import parse_number
from caposaldo.imports.position_columns import PositionColumns
from caposaldo.imports.schemas import DecimalSeparator
from caposaldo.imports.table import ABSENT, GeometryEncoding, SourceColumn, SourceTable
from caposaldo.objects.projection import GeometryArray

DECODERS: dict[GeometryEncoding, Callable[..., GeometryArray]] = {
    "wkb": shapely.from_wkb,
    "wkt": shapely.from_wkt,
    "geojson": shapely.from_geojson,
}


def build_points(
    table: SourceTable, columns: list[SourceColumn], separators: dict[SourceColumn, DecimalSeparator | None]
) -> GeometryArray:
    axes = [parse_column(table, column, partial(parse_number, separator=separators[column])) for column in columns]
    coordinates = np.array([[None if value is ABSENT else value for value in axis] for axis in axes], dtype=float).T
    is_complete = ~np.isnan(coordinates).any(axis=1)
    for index in np.flatnonzero(~is_complete).tolist():
        for column, axis, other_axis in zip(columns, axes, reversed(axes), strict=True):
            if axis[index] is None and other_axis[index] is not None:
                table.add_error(index, column.name, "the coordinate is missing")
    return np.where(is_complete, shapely.points(np.nan_to_num(coordinates)), np.array(None))


def decode_column(table: SourceTable, column: SourceColumn) -> GeometryArray:
    if column is table.geometry_column:
        decode, cells = DECODERS[table.geometry_encoding], column.cells
    else:
        decode = DECODERS["wkt"]
        cells = [None if text is ABSENT else text for text in parse_column(table, column, parse_text)]
    try:
        geometries = decode(np.array(cells, dtype=object), on_invalid="ignore")
    except NotImplementedError:
        raise InputError(f"Column {column.name} has curves. Convert them with Densify by interval in QGIS.") from None
    for index in np.flatnonzero(shapely.is_missing(geometries)).tolist():
        if cells[index] is not None:
            try:
                decode(cells[index])
            except shapely.errors.ShapelyError as error:
                table.add_error(index, column.name, f"the geometry is unreadable ({str(error).strip()})")
    return geometries


def normalize_geometries(table: SourceTable, geometries: GeometryArray, column_name: str) -> None:
    """Unwrap one-part collections and drop Z and M, in place."""
    geometries[shapely.is_empty(geometries)] = None
    is_collection = shapely.get_type_id(geometries) >= shapely.GeometryType.MULTIPOINT
    part_counts = shapely.get_num_geometries(geometries)
    for index in np.flatnonzero(part_counts > 1).tolist():
        cause = f"the geometry has {part_counts[index]} parts; split it with Multipart to singleparts in QGIS"
        table.add_error(index, column_name, cause)
    geometries[is_collection] = shapely.get_geometry(geometries[is_collection], 0)

    has_extra_dimension = shapely.get_coordinate_dimension(geometries) > 2
    if has_extra_dimension.any():
        table.notices.append(f"Dropped the Z or M values of {has_extra_dimension.sum()} geometries.")
        geometries[has_extra_dimension] = shapely.force_2d(geometries[has_extra_dimension])


def read_geometries(
    table: SourceTable, columns: PositionColumns, separators: dict[SourceColumn, DecimalSeparator | None]
) -> GeometryArray:
    """Return a geometry or None for each row, in the file's coordinate system."""
    if columns.geometry:
        geometries = decode_column(table, columns.geometry)
        normalize_geometries(table, geometries, columns.name)
        return geometries
    if columns.coordinates:
        return build_points(table, columns.coordinates, separators)
    return np.full(len(table.row_numbers), None)
