"""Geometry rules. The functions take many geometries at once, because an import checks 100,000."""

from collections.abc import Sequence

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely import LineString, Point, Polygon
from shapely.geometry.base import BaseGeometry

from caposaldo.core.errors import CodedError
from caposaldo.core.limits import MAX_VERTEX_COUNT
from caposaldo.objects.schemas import GeoJsonGeometry, Position
from caposaldo.projects.models import GeometryType

COORDINATE_DECIMALS = 9
MIN_LINE_VERTICES = 2
MIN_RING_VERTICES = 3
GEOJSON_TYPES: dict[GeometryType, str] = {"point": "Point", "line": "LineString", "polygon": "Polygon"}

Geometries = Sequence[BaseGeometry] | NDArray[np.object_]


def parse_geometry(geometry: GeoJsonGeometry) -> BaseGeometry:
    """Convert GeoJSON, refusing the shapes that shapely would reject or silently repair."""
    if geometry.type == "Point":
        return Point(geometry.coordinates)
    if geometry.type == "LineString":
        _require_distinct_vertices(geometry.coordinates, MIN_LINE_VERTICES)
        return LineString(geometry.coordinates)
    rings = geometry.coordinates or [[]]
    for ring in rings:
        _require_distinct_vertices(ring, MIN_RING_VERTICES)
        if ring[0] != ring[-1]:
            raise CodedError("unclosedRing")
    return Polygon(rings[0], rings[1:])


def round_coordinates(geometries: Geometries) -> NDArray[np.object_]:
    """Return the geometries as they are stored: two-dimensional, at about 0.1 mm."""
    return shapely.transform(geometries, lambda coordinates: coordinates.round(COORDINATE_DECIMALS))


def find_geometry_errors(geometries: Geometries, geometry_type: GeometryType) -> dict[int, CodedError]:
    """Return the error of each geometry that a layer of `geometry_type` cannot store, by index."""
    with np.errstate(invalid="ignore", over="ignore"):
        rounded = round_coordinates(geometries)
        has_type = shapely.get_type_id(rounded) == shapely.GeometryType[GEOJSON_TYPES[geometry_type].upper()]
        has_allowed_size = shapely.get_num_coordinates(rounded) <= MAX_VERTEX_COUNT
        is_in_range = (np.abs(shapely.bounds(rounded)) <= (180, 90, 180, 90)).all(axis=1)
        is_accepted = has_type & has_allowed_size & is_in_range
        is_accepted[is_accepted] = shapely.is_valid(rounded[is_accepted])
    return {int(index): _explain_rejection(rounded[index], geometry_type) for index in np.flatnonzero(~is_accepted)}


def _explain_rejection(geometry: BaseGeometry, geometry_type: GeometryType) -> CodedError:
    if geometry.geom_type != GEOJSON_TYPES[geometry_type]:
        return CodedError("geometryTypeMismatch", actual=geometry.geom_type, expected=GEOJSON_TYPES[geometry_type])
    coordinates = shapely.get_coordinates(geometry)
    if len(coordinates) > MAX_VERTEX_COUNT:
        return CodedError("tooManyVertices", count=len(coordinates), max=MAX_VERTEX_COUNT)
    if isinstance(geometry, Point) or not (np.abs(coordinates) <= (180, 90)).all():
        return CodedError("invalidCoordinate")
    if not isinstance(geometry, Polygon):
        return CodedError("tooFewVertices", min=MIN_LINE_VERTICES)
    for ring in [geometry.exterior, *geometry.interiors]:
        if len(set(ring.coords)) < MIN_RING_VERTICES:
            return CodedError("tooFewVertices", min=MIN_RING_VERTICES)
        if not Polygon(ring).is_valid:
            return CodedError("selfIntersection", cause=shapely.is_valid_reason(Polygon(ring)))
    return CodedError("invalidHole", cause=shapely.is_valid_reason(geometry))


def _require_distinct_vertices(positions: list[Position], min_count: int) -> None:
    if len(set(positions)) < min_count:
        raise CodedError("tooFewVertices", min=min_count)
