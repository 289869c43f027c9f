"""Buildings along the edges of a block: terraces in the old town, detached houses around it."""

import math
from dataclasses import dataclass
from random import Random

import shapely
from shapely import LineString, Point, Polygon, affinity

from dev.server.town.shapes import get_line_angle, list_polygons


@dataclass(frozen=True)
class BuildingStyle:
    setback: float
    width_range: tuple[float, float]
    depth_range: tuple[float, float]
    gap_range: tuple[float, float]
    row_spacing: float


TERRACES = BuildingStyle(setback=6, width_range=(9, 21), depth_range=(12, 19), gap_range=(0, 0.3), row_spacing=24)
HOUSES = BuildingStyle(setback=8.5, width_range=(10, 21), depth_range=(9, 15), gap_range=(5, 14), row_spacing=25)
WAREHOUSES = BuildingStyle(setback=12, width_range=(30, 62), depth_range=(22, 36), gap_range=(9, 16), row_spacing=48)

_ROW_COUNT = 2
_MIN_BUILDING_AREA = 55


def generate_buildings(block: Polygon, style: BuildingStyle, random: Random) -> list[Polygon]:
    buildings: list[Polygon] = []
    for row_index in range(_ROW_COUNT):
        inset = style.setback + row_index * style.row_spacing
        for plot in list_polygons(block.buffer(-inset, join_style="mitre")):
            _fill_plot_edge(shapely.orient_polygons(plot), style, random, buildings)
    return buildings


def _fill_plot_edge(plot: Polygon, style: BuildingStyle, random: Random, buildings: list[Polygon]) -> None:
    edge = LineString(plot.exterior.coords)
    allowed_area = plot.buffer(1.5)
    shapely.prepare(allowed_area)
    distance = 0.0
    while distance < edge.length:
        width = random.uniform(*style.width_range)
        footprint = _build_footprint(width, random.uniform(*style.depth_range), random)
        angle = get_line_angle(edge, distance + width / 2)
        building = _move_footprint(footprint, edge.interpolate(distance + width / 2), angle)
        clearance = building.buffer(style.gap_range[0] * 0.7 - 0.6, join_style="mitre")
        is_free = not shapely.intersects(clearance, buildings).any()
        if is_free and building.area > _MIN_BUILDING_AREA and allowed_area.contains(building):
            buildings.append(building)
            distance += width + random.uniform(*style.gap_range)
        else:
            distance += 3


def _build_footprint(width: float, depth: float, random: Random) -> Polygon:
    """Return a rectangle or an L shape whose front is centred on the origin."""
    left, right = -width / 2, width / 2
    if random.random() < 0.55:
        return shapely.box(left, 0, right, depth)
    wing_x, body_depth = random.uniform(-0.15, 0.15) * width, depth * random.uniform(0.6, 0.8)
    shape = Polygon([(left, 0), (right, 0), (right, depth), (wing_x, depth), (wing_x, body_depth), (left, body_depth)])
    return affinity.scale(shape, xfact=random.choice((-1, 1)), origin=(0, 0))


def _move_footprint(footprint: Polygon, position: Point, angle: float) -> Polygon:
    cosine, sine = math.cos(angle), math.sin(angle)
    return affinity.affine_transform(footprint, [cosine, -sine, sine, cosine, position.x, position.y])
