"""The valley around the town: fields nearby, and villages, roads and streams for the low zoom levels."""

import math
from dataclasses import dataclass
from random import Random

import shapely
from shapely import LineString, Point, Polygon

from dev.server.town.shapes import (
    build_curve,
    build_irregular_circle,
    get_offset_point,
    list_lines,
    list_polygons,
    move_point,
    offset_line,
    subdivide_polygons,
)
from dev.server.town.streets import RIVER, Street

_REGION_RADIUS_METERS = 44_000
_FIELD_RADIUS_METERS = 4_500
_VILLAGE_NAMES = [
    *["Pradalago", "San Vigilio al Ponte", "Roverè Alto", "Maso Serena", "Castelfaggio", "Pian dei Meli"],
    *["Villa Rivalta", "Molinello", "Sant'Orsola Bassa", "Campodoro", "Valbruna", "Ponte Larice"],
]


@dataclass(frozen=True)
class Countryside:
    open_land: list[Polygon]
    fields: list[Polygon]
    tracks: list[LineString]
    streams: list[LineString]
    roads: list[LineString]
    villages: list[Polygon]
    village_names: list[tuple[str, Point]]


def generate_countryside(streets: list[Street], blocks: list[Polygon], random: Random) -> Countryside:
    streams = _generate_streams(random)
    valley_areas = [RIVER.buffer(900), Point(-100, 0).buffer(900)]
    for line, radius in [(RIVER, 1250), *[(stream, 480) for stream in streams]]:
        for distance in range(0, int(line.length), radius):
            point = line.interpolate(distance)
            valley_areas.append(build_irregular_circle((point.x, point.y), radius, random, vertex_count=17))
    for _ in range(90):
        center = move_point((-100, 0), random.uniform(0, math.tau), random.uniform(950, 1_500))
        valley_areas.append(build_irregular_circle(center, random.uniform(60, 190), random))
    valley = shapely.union_all(valley_areas).buffer(70).buffer(-70)

    nearby_land = valley.intersection(Point(0, 0).buffer(_FIELD_RADIUS_METERS))
    barriers = [
        RIVER.buffer(45),
        *[street.line.buffer(8) for street in streets if street.street_class != "residential"],
    ]
    farmland = nearby_land.difference(shapely.union_all(barriers))
    fields, field_edges = subdivide_polygons(list_polygons(farmland), _get_max_field_area, 0, random)
    town_area = shapely.union_all([block.buffer(4) for block in blocks])
    tracks = [track for edge in field_edges if edge.length > 330 for track in list_lines(edge.difference(town_area))]

    village_centers = _locate_villages(streets, streams, random)
    return Countryside(
        open_land=list_polygons(valley) + _generate_pastures(random),
        fields=fields,
        tracks=tracks,
        streams=streams,
        roads=[*_build_valley_roads(streets[0].line), *[offset_line(stream, 190) for stream in streams]],
        villages=[build_irregular_circle((c.x, c.y), random.uniform(200, 420), random) for c in village_centers],
        village_names=list(zip(_VILLAGE_NAMES, village_centers, strict=False)),
    )


def _get_max_field_area(field: Polygon) -> float:
    return 9_000 + 16 * field.centroid.distance(Point(0, 0))


def _generate_streams(random: Random) -> list[LineString]:
    streams = []
    for index, distance in enumerate(range(2_000, int(RIVER.length), 4_300)):
        mouth = RIVER.interpolate(distance)
        if mouth.distance(Point(0, 0)) < 2_500:
            continue
        points = [(mouth.x, mouth.y)]
        heading = math.pi * (index % 2)
        for _ in range(random.randint(8, 24)):
            points.append(move_point(points[-1], heading + random.uniform(-0.9, 0.9), 1_300))
        streams.append(build_curve(points))
    return streams


def _generate_pastures(random: Random) -> list[Polygon]:
    limit = _REGION_RADIUS_METERS
    centers = [(random.uniform(-limit, limit), random.uniform(-limit, limit)) for _ in range(700)]
    return [build_irregular_circle(center, random.uniform(180, 800), random) for center in centers]


def _build_valley_roads(main_road: LineString) -> list[LineString]:
    """Continue the town's main road up and down the valley."""
    west_bank = [get_offset_point(RIVER, distance, -650) for distance in range(0, int(RIVER.length), 1_500)]
    north_end, south_end = main_road.boundary.geoms
    north_points = [point for point in west_bank if point.y > north_end.y + 800] + [north_end]
    south_points = [south_end] + [point for point in west_bank if point.y < south_end.y - 800]
    return [build_curve([(point.x, point.y) for point in points]) for points in (north_points, south_points)]


def _locate_villages(streets: list[Street], streams: list[LineString], random: Random) -> list[Point]:
    """Return village centres, nearest to the town first."""
    centers = [get_offset_point(RIVER, distance, -650) for distance in range(0, int(RIVER.length), 5_200)]
    centers += [get_offset_point(stream, stream.length * random.uniform(0.3, 0.8), 190) for stream in streams]
    centers += [end for street in streets if street.street_class == "secondary" for end in street.line.boundary.geoms]
    origin = Point(0, 0)
    return sorted((center for center in centers if center.distance(origin) > 3_400), key=origin.distance)
