from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field, field_validator

from caposaldo.core.limits import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from caposaldo.core.schemas import CamelModel

NUMBER_PATTERN = r"[-+]?(\d+\.?\d*|\.\d+)([eE][-+]?\d{1,2})?"


class ItemsQuery(BaseModel):
    model_config = ConfigDict(extra="forbid")

    f: Literal["json", "geojson"] = "json"
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, description=f"A larger value counts as {MAX_PAGE_SIZE}.")
    bbox: str | None = Field(
        default=None,
        pattern=rf"^{NUMBER_PATTERN}(,{NUMBER_PATTERN}){{3}}((,{NUMBER_PATTERN}){{2}})?$",
        description="west,south,east,north in WGS 84.",
    )
    datetime: str | None = Field(default=None, description="Objects have no temporal extent, so all of them match.")
    after: UUID | None = Field(default=None, description="The last id of the previous page, as in the next link.")

    @field_validator("bbox")
    @classmethod
    def validate_bbox(cls, bbox: str | None) -> str | None:
        if bbox is not None:
            _, south, _, north = split_bbox(bbox)
            if south > north:
                raise ValueError(f"south {south} exceeds north {north}")
        return bbox

    @field_validator("datetime")
    @classmethod
    def validate_interval(cls, interval: str | None) -> str | None:
        for instant in (interval or "").split("/", 1):
            if instant not in ("", ".."):
                datetime.fromisoformat(instant.upper())
        return interval


def split_bbox(bbox: str) -> tuple[float, float, float, float]:
    """Return west, south, east and north. A box of six numbers also has heights, which every object matches."""
    numbers = [float(number) for number in bbox.split(",")]
    middle = len(numbers) // 2
    return numbers[0], numbers[1], numbers[middle], numbers[middle + 1]


class OgcLink(CamelModel):
    href: str
    rel: str
    type: str


class OgcLandingPage(CamelModel):
    title: str
    description: str
    links: list[OgcLink]


class OgcConformance(CamelModel):
    conforms_to: list[str]


class OgcSpatialExtent(CamelModel):
    bbox: list[list[float]]


class OgcExtent(CamelModel):
    spatial: OgcSpatialExtent


class OgcCollection(CamelModel):
    id: str
    title: str
    item_type: Literal["feature"] = "feature"
    extent: OgcExtent
    links: list[OgcLink]


class OgcCollections(CamelModel):
    collections: list[OgcCollection]
    links: list[OgcLink]


class OgcFeature(CamelModel):
    type: Literal["Feature"]
    id: UUID
    geometry: dict[str, Any]
    properties: dict[str, str | bool | int | float | None]
    links: list[OgcLink] = Field(default_factory=list)


class OgcFeatureCollection(CamelModel):
    type: Literal["FeatureCollection"]
    number_returned: int
    number_matched: int | None = None
    """On the first page only."""
    links: list[OgcLink]
    features: list[OgcFeature]
