"""The parks as mowing areas, with their paths and trees."""

from random import Random

import shapely
from shapely import Point

from caposaldo.projects.fields import Attributes
from dev.server.assets.inventory import Asset, assign_codes, generate_date
from dev.server.town.layout import Park, TownLayout

_SQUARE_METERS_PER_TREE = 380
_MIN_TREE_DISTANCE_METERS = 11
_SPECIES = ["tiglio", "platano", "ippocastano", "acero_riccio", "bagolaro", "carpino", "farnia", "cedro", "magnolia"]


def generate_parks(layout: TownLayout, random: Random) -> list[Asset]:
    areas: list[Asset] = []
    paths: list[Asset] = []
    trees: list[Asset] = []
    for park in layout.parks:
        attributes: Attributes = {
            "nome": park.name,
            "sfalci": random.choice([6, 8, 12]),
            "irrigata": random.random() < 0.5,
        }
        area = Asset("aree_verdi", park.area, attributes)
        areas.append(area)
        paths += [Asset("vialetti", path, {"larghezza": random.choice([1.5, 2, 2.5])}, [area]) for path in park.paths]
        trees += [_build_tree(position, area, random) for position in _locate_trees(park, random)]
    assign_codes(paths, "VIA", 1)
    assign_codes(trees, "ALB", 201)
    return areas + paths + trees


def _locate_trees(park: Park, random: Random) -> list[Point]:
    lawn = park.area.buffer(-3).difference(shapely.union_all(park.paths).buffer(3))
    min_x, min_y, max_x, max_y = lawn.bounds
    positions: list[Point] = []
    while len(positions) < lawn.area // _SQUARE_METERS_PER_TREE:
        position = Point(random.uniform(min_x, max_x), random.uniform(min_y, max_y))
        if lawn.contains(position) and all(position.distance(tree) > _MIN_TREE_DISTANCE_METERS for tree in positions):
            positions.append(position)
    return positions


def _build_tree(position: Point, area: Asset, random: Random) -> Asset:
    height = round(random.uniform(4, 24), 1)
    attributes: Attributes = {
        "specie": random.choice(_SPECIES),
        "altezza": height,
        "circonferenza": round(height * random.uniform(8, 13)),
        "da_potare": random.random() < 0.2,
        "controllo": generate_date(random),
    }
    return Asset("alberi", position, attributes, [area])
