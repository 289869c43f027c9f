"""Curves and polygon subdivision shared by the town and its countryside."""

import math
from collections.abc import Callable, Sequence
from itertools import pairwise
from random import Random

import numpy as np
import shapely
from shapely import LineString, Point, Polygon
from shapely.geometry.base import BaseGeometry
from shapely.ops import nearest_points, split

Coordinate = tuple[float, float]


def build_curve(control_points: Sequence[Coordinate], iteration_count: int = 3) -> LineString:
    """Round the corners of a polyline with Chaikin's algorithm, keeping its end points."""
    points = np.array(control_points, dtype=float)
    for _ in range(iteration_count):
        starts, ends = points[:-1], points[1:]
        cuts = np.stack([0.75 * starts + 0.25 * ends, 0.25 * starts + 0.75 * ends], axis=1).reshape(-1, 2)
        points = np.vstack([points[0], cuts[1:-1], points[-1]])
    return LineString(points)


def build_irregular_circle(center: Coordinate, radius: float, random: Random, vertex_count: int = 11) -> Polygon:
    angles = [math.tau * index / vertex_count for index in range(vertex_count)]
    points = [move_point(center, angle, radius * random.uniform(0.55, 1.25)) for angle in angles]
    return Polygon(build_curve([*points, points[0]], iteration_count=2).coords)


def move_point(origin: Coordinate, angle: float, distance: float) -> Coordinate:
    return origin[0] + distance * math.cos(angle), origin[1] + distance * math.sin(angle)


def get_line_angle(line: LineString, distance: float, window: float = 4) -> float:
    """Return the direction of `line` around `distance`, in radians."""
    start, end = line.interpolate(max(distance - window, 0)), line.interpolate(distance + window)
    return math.atan2(end.y - start.y, end.x - start.x)


def get_offset_point(line: LineString, distance: float, left_offset: float) -> Point:
    point = line.interpolate(distance)
    return Point(move_point((point.x, point.y), get_line_angle(line, distance) + math.pi / 2, left_offset))


def offset_line(line: LineString, left_offset: float) -> LineString:
    """Return a parallel line with as few vertices as a survey would have."""
    return max(list_lines(line.offset_curve(left_offset).simplify(0.7)), key=lambda part: part.length)


def snap_line_ends(line: LineString, targets: Sequence[LineString], tolerance: float) -> LineString:
    """Move each end of `line` onto the nearest of `targets` that is within `tolerance`."""
    coordinates = list(line.coords)
    network = shapely.MultiLineString(targets)
    for index in (0, -1):
        end = Point(coordinates[index])
        if end.distance(network) <= tolerance:
            coordinates[index] = nearest_points(network, end)[0].coords[0]
    return LineString(coordinates)


def list_polygons(geometry: BaseGeometry) -> list[Polygon]:
    return [part for part in shapely.get_parts(geometry) if isinstance(part, Polygon) and not part.is_empty]


def list_lines(geometry: BaseGeometry) -> list[LineString]:
    return [part for part in shapely.get_parts(geometry) if isinstance(part, LineString) and not part.is_empty]


def subdivide_polygons(
    polygons: Sequence[Polygon], get_max_area: Callable[[Polygon], float], max_bend: float, random: Random
) -> tuple[list[Polygon], list[LineString]]:
    """Cut each polygon across its long axis until it is small enough. Return the parts and the cuts, in order."""
    parts: list[Polygon] = []
    cuts: list[LineString] = []
    queue = list(polygons)
    while queue:
        polygon = queue.pop(0)
        if polygon.area <= get_max_area(polygon):
            parts.append(polygon)
            continue
        cut = _build_cut(polygon, max_bend, random)
        queue += list_polygons(split(polygon, cut))
        cuts += list_lines(cut.intersection(polygon))
    return parts, cuts


def _build_cut(polygon: Polygon, max_bend: float, random: Random) -> LineString:
    corners = shapely.get_coordinates(polygon.minimum_rotated_rectangle)[:3]
    short_side, long_side = sorted(
        (end - start for start, end in pairwise(corners)), key=lambda side: math.hypot(*side)
    )
    long_length, short_length = math.hypot(*long_side), math.hypot(*short_side)
    axis_angle = math.atan2(long_side[1], long_side[0])
    center = move_point((polygon.centroid.x, polygon.centroid.y), axis_angle, long_length * random.uniform(-0.1, 0.1))
    cut_angle = axis_angle + math.pi / 2 + random.uniform(-max_bend, max_bend)
    control_points = [
        move_point(
            move_point(center, cut_angle, step * short_length * 0.4),
            axis_angle,
            short_length * random.uniform(-max_bend, max_bend) * 0.5,
        )
        for step in (-4, -1, 0, 1, 4)
    ]
    return build_curve(control_points) if max_bend > 0 else LineString([control_points[0], control_points[-1]])
