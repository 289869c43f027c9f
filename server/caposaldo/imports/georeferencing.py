"""Converts a table's geometries to WGS 84, and checks that they land near the project."""

from collections.abc import Sequence

import numpy as np
import shapely
from numpy.typing import NDArray
from pyproj import Geod

from caposaldo.core.errors import InputError
from caposaldo.imports.position_columns import PositionColumns
from caposaldo.imports.schemas import ImportOptions
from caposaldo.imports.table import SourceTable
from caposaldo.objects.projection import WGS84, GeometryArray, Projection

# The app warns beyond the first distance. A wrong zone or axis order moves a position far beyond the second.
NOTICE_DISTANCE_KILOMETERS = 1
MAX_DISTANCE_KILOMETERS = 10
CRS_EXAMPLES = "EPSG:3003 or EPSG:3004 (Gauss-Boaga), EPSG:32632 or EPSG:32633 (UTM)"
SWAPPED_AXES_CAUSE = "x and y are swapped; x is the longitude or easting, and y the latitude or northing"


def find_declared_crs(table: SourceTable, columns: PositionColumns, options: ImportOptions) -> str | None:
    if not columns.crs:
        return options.crs or table.crs
    definitions = {str(cell).strip() for cell in columns.crs.cells if isinstance(cell, str | int)} - {""}
    if len(definitions) > 1:
        raise InputError(f"Column {columns.crs.name} names several coordinate systems. Import one system at a time.")
    return definitions.pop() if definitions else None


def compute_distances(geometries: GeometryArray, extent: Sequence[float]) -> NDArray[np.float64]:
    """Return the kilometres from each bounding box to `extent`: NaN without geometry, infinite off the globe."""
    west, south, east, north = shapely.bounds(geometries).T
    distances = np.where(shapely.is_missing(geometries), np.nan, 0.0)
    is_outside = (east < extent[0]) | (north < extent[1]) | (west > extent[2]) | (south > extent[3])
    longitudes = np.clip(extent[0], west[is_outside], east[is_outside])
    latitudes = np.clip(extent[1], south[is_outside], north[is_outside])
    nearest = np.clip(longitudes, extent[0], extent[2]), np.clip(latitudes, extent[1], extent[3])
    meters = Geod(ellps="WGS84").inv(longitudes, latitudes, *nearest)[2]
    distances[is_outside] = np.where(np.isfinite(meters), meters / 1000, np.inf)
    return distances


def describe_distance(kilometers: float) -> str:
    return f"{kilometers:.0f} km from the project" if np.isfinite(kilometers) else "not on the globe"


def georeference_geometries(
    table: SourceTable,
    source_geometries: GeometryArray,
    columns: PositionColumns,
    extent: Sequence[float],
    options: ImportOptions,
) -> GeometryArray:
    bounds = shapely.bounds(source_geometries[~shapely.is_missing(source_geometries)])
    if len(bounds) == 0:
        return source_geometries
    declared_crs = find_declared_crs(table, columns, options)
    projection = Projection(declared_crs or WGS84)
    example = f"{bounds[0][0]:.10g}, {bounds[0][1]:.10g}"
    if projection.crs.is_geographic and (np.abs(bounds[:, :2]).max(axis=1) > 360).all():
        cause = f"do not fit {projection.crs.name}" if declared_crs else "come without a coordinate system"
        raise InputError(f"Coordinates such as {example} are not degrees and {cause}. Pass --crs: {CRS_EXAMPLES}.")

    geometries = projection.convert_to_wgs84(source_geometries)
    distances = compute_distances(geometries, extent)
    far_indexes = np.flatnonzero(distances > (np.inf if options.allow_outside_extent else MAX_DISTANCE_KILOMETERS))
    swapped = shapely.transform(source_geometries[far_indexes], np.fliplr)
    is_swapped = compute_distances(projection.convert_to_wgs84(swapped), extent) <= MAX_DISTANCE_KILOMETERS

    if len(far_indexes) == len(bounds):
        if is_swapped.all():
            remedy = "Exchange the columns with --x-field and --y-field" if columns.x else "Swap X and Y in QGIS"
            raise InputError(f"In every row {SWAPPED_AXES_CAUSE}. {remedy}.")
        raise InputError(
            f"Read as {projection.crs.name}, no position is near the project: {example} is "
            f"{describe_distance(distances[far_indexes[0]])}. Pass the right --crs, such as {CRS_EXAMPLES}, "
            "or --allow-outside-extent if the positions are right."
        )
    for index, is_row_swapped in zip(far_indexes.tolist(), is_swapped, strict=True):
        cause = f"the position is {describe_distance(distances[index])}"
        if np.isfinite(distances[index]):
            cause += "; correct it, or pass --allow-outside-extent"
        table.add_error(index, columns.name, SWAPPED_AXES_CAUSE if is_row_swapped else cause)
    if outside_count := np.count_nonzero(distances > NOTICE_DISTANCE_KILOMETERS):
        table.notices.append(f"Rows more than {NOTICE_DISTANCE_KILOMETERS} km outside the project: {outside_count}.")
    return geometries
