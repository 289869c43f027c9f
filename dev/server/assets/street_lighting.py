"""One cable and one cabinet per street, with lamp posts at regular intervals."""

from random import Random

from caposaldo.projects.fields import Attributes
from dev.server.assets.inventory import Asset, assign_codes, clip_streets, generate_date
from dev.server.town.layout import TownLayout
from dev.server.town.shapes import get_offset_point, offset_line

_LAMP_SPACING_METERS = 38


def generate_street_lighting(layout: TownLayout, random: Random) -> list[Asset]:
    cables: list[Asset] = []
    cabinets: list[Asset] = []
    lamps: list[Asset] = []
    for street in clip_streets(layout.streets, 430):
        route = offset_line(street.line, -street.width / 2 - 1)
        is_main_street = street.street_class != "residential"
        cable = Asset("linee", route, {"interrata": random.random() < 0.8, "sezione": 16 if is_main_street else 6})
        cables.append(cable)
        if is_main_street or route.length > 150:
            attributes: Attributes = {"via": street.name, "telecontrollo": is_main_street}
            cabinets.append(Asset("quadri", get_offset_point(route, route.length / 2 + 9, -1.5), attributes, [cable]))
        lamp_type, power = random.choice([("led", 45), ("led", 60), ("sodio", 100), ("ioduri", 70)])
        for distance in range(16, int(route.length) - 8, _LAMP_SPACING_METERS):
            attributes = {
                "lampada": lamp_type,
                "potenza": power,
                "altezza": 8.5 if is_main_street else 6,
                "funzionante": random.random() < 0.95,
                "ispezione": generate_date(random),
            }
            lamps.append(Asset("punti_luce", route.interpolate(distance), attributes))
    for lamp in lamps:
        lamp.targets.append(min(cabinets, key=lambda cabinet: cabinet.geometry.distance(lamp.geometry)))
    assign_codes(cables, "LIN", 1)
    assign_codes(cabinets, "QE", 1)
    assign_codes(lamps, "PL", 101)
    return cables + cabinets + lamps
