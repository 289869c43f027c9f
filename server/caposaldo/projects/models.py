from datetime import datetime
from typing import Any, Literal
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlalchemy import ARRAY, BigInteger, Dialect, Double, Text, TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from caposaldo.core.database import get_current_time
from caposaldo.projects.fields import FieldDefinition

GeometryType = Literal["point", "line", "polygon"]
LayerColor = Literal["red", "orange", "yellow", "green", "teal", "purple", "pink", "brown"]

_FIELD_LIST_ADAPTER = TypeAdapter(list[FieldDefinition])


class Project(SQLModel, table=True):
    id: str = Field(primary_key=True)
    organization_id: str = Field(foreign_key="organization.id")
    name: str
    description: str = ""
    extent: list[float] = Field(sa_type=ARRAY(Double), description="[west, south, east, north] in WGS 84.")
    updated_at: datetime = Field(default_factory=get_current_time)
    epoch: UUID = Field(default_factory=uuid4, description="Replaced after a restore, so that devices pull again.")
    last_change_number: int = Field(default=0, sa_type=BigInteger, description="Maintained by the write paths.")
    object_count: int = Field(default=0, description="Live objects. Maintained by the object write path.")


class Membership(SQLModel, table=True):
    user_id: UUID = Field(primary_key=True, foreign_key="app_user.id", ondelete="CASCADE")
    project_id: str = Field(primary_key=True, foreign_key="project.id", ondelete="CASCADE")


class FieldDefinitionList(TypeDecorator[list[FieldDefinition]]):
    """Stores field definitions as JSON. Assign a new list to change them; mutation is not tracked."""

    impl = JSONB
    cache_ok = True

    def process_bind_param(self, value: list[FieldDefinition] | None, dialect: Dialect) -> Any:
        return [field.model_dump(exclude_defaults=True) for field in value or []]

    def process_result_value(self, value: Any, dialect: Dialect) -> list[FieldDefinition]:
        return _FIELD_LIST_ADAPTER.validate_python(value or [])


class Layer(SQLModel, table=True):
    id: str = Field(primary_key=True)
    project_id: str = Field(foreign_key="project.id", ondelete="CASCADE", index=True)
    key: str
    name: str
    geometry_type: GeometryType = Field(sa_type=Text)
    color: LayerColor = Field(sa_type=Text)
    title_field: str | None = None
    fields: list[FieldDefinition] = Field(default_factory=list, sa_type=FieldDefinitionList)
    relation_targets: list[str] = Field(default_factory=list, sa_type=ARRAY(Text), description="Layer ids.")
    position: int = 0
    version: int = 1
    archived: bool = False


def build_layer_id(project_id: str, layer_key: str) -> str:
    """Derive the id, so that a layer applied again after a database restore accepts the devices' pending objects."""
    return f"{project_id}.{layer_key}"
