"""Mains along the streets, with a valve at the start of each and a hydrant near its middle."""

from random import Random

from shapely import LineString, Point
from shapely.ops import substring

from caposaldo.projects.fields import Attributes
from dev.server.assets.inventory import Asset, assign_codes, clip_streets, generate_date
from dev.server.town.layout import TownLayout
from dev.server.town.shapes import offset_line, snap_line_ends
from dev.server.town.streets import Street

_MAIN_LENGTH_METERS = 150
_HYDRANT_NOTES = [None, None, None, None, "Vernice da rifare", "Tappo sostituito", "Spesso coperto da auto in sosta"]


def generate_water_network(layout: TownLayout, random: Random) -> list[Asset]:
    routes: list[LineString] = []
    mains: list[Asset] = []
    for street in clip_streets(layout.streets, 640):
        route = snap_line_ends(offset_line(street.line, street.width / 2 + 1), routes, 12)
        routes.append(route)
        mains += _build_mains(street, route, random)
    valves = [_build_valve(main, random) for main in mains if random.random() < 0.7]
    hydrants = [_build_hydrant(main, random) for main in mains]
    areas = [
        Asset(
            "aree_rispetto",
            park.area.centroid.buffer(14, cap_style="square"),
            {"nome": f"Pozzo {park.name}", "recintata": random.random() < 0.7},
        )
        for park in layout.parks[1:6]
    ]
    assign_codes(mains, "CON", 88)
    assign_codes(valves, "VAL", 31)
    assign_codes(hydrants, "IDR", 412)
    assign_codes(areas, "ARE", 1)
    return mains + valves + hydrants + areas


def _build_mains(street: Street, route: LineString, random: Random) -> list[Asset]:
    attributes: Attributes = {
        "via": street.name,
        "materiale": random.choice(["ghisa", "acciaio", "pead", "pvc"]),
        "diametro": random.choice([63, 80, 100] if street.street_class == "residential" else [150, 200, 250]),
        "anno_posa": random.randint(1962, 2023),
    }
    main_count = max(1, round(route.length / _MAIN_LENGTH_METERS))
    return [
        Asset("condotte", substring(route, index / main_count, (index + 1) / main_count, True), dict(attributes))
        for index in range(main_count)
    ]


def _build_valve(main: Asset, random: Random) -> Asset:
    attributes: Attributes = {
        "tipo": random.choices(["saracinesca", "farfalla", "sfiato", "scarico"], [7, 2, 1, 1])[0],
        "diametro": main.attributes["diametro"],
        "aperta": random.random() < 0.93,
        "manovra": generate_date(random),
    }
    return Asset("valvole", Point(main.geometry.coords[0]), attributes, [main])


def _build_hydrant(main: Asset, random: Random) -> Asset:
    attributes: Attributes = {
        "tipo": random.choices(["soprasuolo", "sottosuolo", "parete"], [6, 3, 1])[0],
        "pressione": round(random.uniform(2.8, 6.4), 1),
        "attacchi": random.choice([1, 2, 2, 3]),
        "ispezione": generate_date(random),
        "accessibile": random.random() < 0.9,
        "note": random.choice(_HYDRANT_NOTES),
    }
    position = main.geometry.interpolate(random.uniform(0.4, 0.6), normalized=True)
    return Asset("idranti", position, attributes, [main])
