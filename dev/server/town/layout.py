"""The town plan: streets, and the use of each block."""

from dataclasses import dataclass
from random import Random

import shapely
from shapely import LineString, Point, Polygon

from dev.server.town.shapes import build_curve, list_polygons
from dev.server.town.streets import Street, generate_streets

TOWN_NAME = "Borgo Serena"
SQUARE_NAME = "Piazza dell'Unità"
SQUARE = Polygon([(-38, -36), (40, -24), (36, 38), (-44, 26)])

_RANDOM_SEED = 11
_MAX_PLOT_DEPTH_METERS = 62
_PARK_POSITIONS = {
    "Giardini Pubblici": Point(-95, 120),
    "Parco del Fiume": Point(340, -130),
    "Parco dei Tigli": Point(-170, -400),
    "Parco Belvedere": Point(-270, 470),
    "Giardino San Rocco": Point(110, -170),
    "Parco della Pace": Point(90, 440),
    "Bosco Urbano": Point(-560, -180),
    "Parco del Ponte": Point(620, 190),
}


@dataclass(frozen=True)
class Park:
    name: str
    area: Polygon
    paths: list[LineString]


@dataclass(frozen=True)
class TownLayout:
    streets: list[Street]
    built_blocks: list[Polygon]
    parks: list[Park]


def generate_layout() -> TownLayout:
    random = Random(_RANDOM_SEED)
    streets, blocks = generate_streets(random)
    parks = []
    for name, position in _PARK_POSITIONS.items():
        block = min(blocks, key=position.distance)
        blocks.remove(block)
        parks.append(_build_park(name, block, random))
    # Leaving some outer blocks to the fields gives the town an irregular edge.
    built_blocks = [block for block in blocks if block.centroid.distance(Point(0, 0)) < 600 or random.random() < 0.7]
    frontage = shapely.union_all([street.line.buffer(_MAX_PLOT_DEPTH_METERS, quad_segs=2) for street in streets])
    plots = [plot for block in built_blocks for plot in list_polygons(block.intersection(frontage))]
    return TownLayout(streets, plots, parks)


def _build_park(name: str, block: Polygon, random: Random) -> Park:
    lawn = block.buffer(-6, join_style="mitre").difference(SQUARE.buffer(3, join_style="mitre"))
    area = max(list_polygons(lawn.simplify(0.8)), key=lambda part: part.area)
    paths = []
    for start_fraction in (0.05, 0.3):
        start, end = (area.exterior.interpolate(start_fraction + step, normalized=True) for step in (0, 0.5))
        middle = (area.centroid.x + random.uniform(-28, 28), area.centroid.y + random.uniform(-28, 28))
        paths.append(shapely.simplify(build_curve([(start.x, start.y), middle, (end.x, end.y)]), 0.1))
    return Park(name, area, paths)
