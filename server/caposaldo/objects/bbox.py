from typing import NamedTuple

from caposaldo.core.errors import InputError


class BoundingBox(NamedTuple):
    west: float
    south: float
    east: float
    north: float


def parse_bbox(text: str) -> BoundingBox:
    """Parse "west,south,east,north" in WGS 84 degrees."""
    try:
        west, south, east, north = map(float, text.split(","))
    except ValueError:
        raise InputError(f"bbox {text!r} is not four numbers: west,south,east,north") from None
    if not (-180 <= west <= east <= 180 and -90 <= south <= north <= 90):
        raise InputError(f"bbox {text!r} needs -180 <= west <= east <= 180 and -90 <= south <= north <= 90")
    return BoundingBox(west, south, east, north)
