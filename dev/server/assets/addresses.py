"""House numbers along the streets: odd on the left, even on the right."""

from collections.abc import Iterator

from shapely import Point

from dev.server.assets.inventory import clip_streets
from dev.server.town.layout import SQUARE, SQUARE_NAME, TownLayout
from dev.server.town.shapes import get_offset_point

_NUMBER_SPACING_METERS = 24


def generate_addresses(layout: TownLayout) -> Iterator[tuple[str, int, Point]]:
    """Yield street name, house number and position."""
    for number in range(1, 9):
        yield SQUARE_NAME, number, SQUARE.exterior.interpolate(number / 8 - 0.03, normalized=True)
    for street in clip_streets(layout.streets, 800):
        for number, distance in enumerate(range(18, int(street.line.length), _NUMBER_SPACING_METERS), 1):
            side = 1 if number % 2 else -1
            yield street.name, number, get_offset_point(street.line, distance, side * (street.width / 2 + 6))
