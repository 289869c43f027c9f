from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from caposaldo.auth.models import Role
from caposaldo.core.schemas import CamelModel, ErrorBody, Identifier
from caposaldo.objects.schemas import GeoJsonGeometry, ServerObject
from caposaldo.projects.fields import AttributeValue

MAX_COUNT = 1_000_000_000

Version = Annotated[int, Field(ge=1, le=MAX_COUNT)]
AttributeKey = Annotated[str, Field(max_length=200)]
Count = Annotated[int, Field(ge=0, le=MAX_COUNT)]


class ObjectWriteRequest(CamelModel):
    operation_id: UUID
    """Sending the same id again returns the first response and writes nothing."""
    local_id: UUID
    project_id: Identifier
    layer_id: Identifier
    base_version: Version | None
    """The version that the change is based on; null for a creation."""
    geometry: GeoJsonGeometry
    attributes: dict[AttributeKey, AttributeValue]
    attachment_ids: list[UUID]
    gps_accuracy_meters: float | None = Field(default=None, ge=0, allow_inf_nan=False)


class ObjectWriteResponse(CamelModel):
    operation_id: UUID
    server_id: UUID
    server_version: int
    missing_attachment_ids: list[UUID]
    """Listed photos that the server does not have."""


class ConflictBody(ErrorBody):
    server_object: ServerObject


class DeviceReportRequest(CamelModel):
    project_id: Identifier
    device_id: Identifier
    pending_count: Count
    failed_count: Count
    conflict_object_ids: list[UUID]


class MemberStatus(CamelModel):
    """A member's latest reports, added up over their devices."""

    user_id: UUID
    display_name: str
    role: Role
    last_sync_at: datetime | None
    pending_count: int
    failed_count: int
    conflict_object_ids: list[UUID]


class TeamStatusResponse(CamelModel):
    generated_at: datetime
    members: list[MemberStatus]
