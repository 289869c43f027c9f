from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from caposaldo.core.schemas import CamelModel
from caposaldo.projects.fields import Attributes

Coordinate = Annotated[float, Field(strict=True, allow_inf_nan=False)]
Position = tuple[Coordinate, Coordinate]


class PointGeometry(CamelModel):
    type: Literal["Point"]
    coordinates: Position


class LineGeometry(CamelModel):
    type: Literal["LineString"]
    coordinates: list[Position]


class PolygonGeometry(CamelModel):
    type: Literal["Polygon"]
    coordinates: list[list[Position]]


GeoJsonGeometry = Annotated[PointGeometry | LineGeometry | PolygonGeometry, Field(discriminator="type")]


class ServerObject(CamelModel):
    server_id: UUID
    layer_id: str
    server_version: int
    geometry: GeoJsonGeometry
    attributes: Attributes
    attachment_ids: list[UUID]
    gps_accuracy_meters: float | None
    created_by: str
    """Display name of the first author."""
    updated_by_name: str
    updated_at: datetime
    deleted: bool


class ServerRelation(CamelModel):
    server_id: UUID
    from_object_id: UUID
    to_object_id: UUID
    deleted: bool


class ObjectPage(CamelModel):
    objects: list[ServerObject]
    relations: list[ServerRelation]
    next_cursor: str
    """Requests the next page or, after the last page, later changes."""
    has_more: bool
