"""The assets of one demo project, before they are stored."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import date, timedelta
from random import Random
from uuid import UUID, uuid4

from shapely import Point
from shapely.geometry.base import BaseGeometry

from caposaldo.projects.fields import Attributes
from dev.server.town.shapes import list_lines
from dev.server.town.streets import Street


@dataclass
class Asset:
    layer_key: str
    geometry: BaseGeometry
    attributes: Attributes
    targets: list["Asset"] = field(default_factory=list)
    id: UUID = field(default_factory=uuid4)


def assign_codes(assets: Iterable[Asset], prefix: str, first_number: int) -> None:
    """Number the assets outwards from the main square."""
    ordered_assets = sorted(assets, key=lambda asset: asset.geometry.distance(Point(0, 0)))
    for number, asset in enumerate(ordered_assets, first_number):
        asset.attributes["codice"] = f"{prefix}-{number:04}"


def generate_date(random: Random) -> str:
    return (date(2025, 3, 1) + timedelta(days=random.randrange(420))).isoformat()


def clip_streets(streets: list[Street], radius: float) -> list[Street]:
    """Return the stretches of `streets` that lie within `radius` metres of the main square."""
    area = Point(0, 0).buffer(radius)
    return [
        Street(street.name, street.street_class, line)
        for street in streets
        for line in list_lines(street.line.intersection(area))
        if line.length > 40
    ]
