from uuid import UUID

from caposaldo.core.schemas import CamelModel
from caposaldo.projects.fields import FieldDefinition
from caposaldo.projects.models import GeometryType, LayerColor


class LayerResponse(CamelModel):
    id: str
    project_id: str
    key: str
    name: str
    geometry_type: GeometryType
    color: LayerColor
    title_field: str | None
    fields: list[FieldDefinition]
    relation_targets: list[str]
    version: int
    archived: bool


class SchemaResponse(CamelModel):
    epoch: UUID
    """Changes when the server is restored from a backup. A device then pulls from the start."""
    layers: list[LayerResponse]
