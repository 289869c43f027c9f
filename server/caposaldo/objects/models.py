from datetime import datetime
from uuid import UUID

from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import ARRAY, BigInteger, Index, Uuid
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from caposaldo.projects.fields import Attributes

WGS84_SRID = 4326


class ObjectContent(SQLModel):
    """What one version of an object holds. A tombstone keeps its last content."""

    model_config = {"arbitrary_types_allowed": True}

    geometry: WKBElement = Field(sa_type=Geometry(srid=WGS84_SRID, spatial_index=False))
    attributes: Attributes = Field(sa_type=JSONB)
    attachment_ids: list[UUID] = Field(sa_type=ARRAY(Uuid))
    gps_accuracy_meters: float | None
    deleted: bool
    updated_by_id: UUID | None = Field(description="None for a write from the command line.")
    updated_by_name: str
    updated_at: datetime


class FeatureObject(ObjectContent, table=True):
    """The current version of an object. Only `objects.writing` writes this table."""

    __tablename__ = "feature_object"
    __table_args__ = (
        Index("ix_feature_object_change", "project_id", "change_number"),
        Index("ix_feature_object_layer", "layer_id", "id"),
        Index("ix_feature_object_geometry", "geometry", postgresql_using="gist"),
    )

    id: UUID = Field(primary_key=True)
    project_id: str
    layer_id: str = Field(foreign_key="layer.id")
    version: int
    change_number: int = Field(sa_type=BigInteger)
    created_by_name: str
    created_at: datetime


class ObjectRevision(ObjectContent, table=True):
    """A superseded version of an object."""

    __tablename__ = "object_revision"

    object_id: UUID = Field(primary_key=True, foreign_key="feature_object.id", ondelete="CASCADE")
    version: int = Field(primary_key=True)
