from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid
from sqlmodel import Field, SQLModel


class OperationResult(SQLModel, table=True):
    """The response to an object write or delete, replayed when a device sends the operation again."""

    __tablename__ = "operation_result"

    operation_id: UUID = Field(primary_key=True)
    user_id: UUID = Field(primary_key=True)
    object_id: UUID = Field(primary_key=True)
    status_code: int
    body: str


class DeviceReport(SQLModel, table=True):
    """What one device still held after its last sync of a project."""

    __tablename__ = "device_report"

    project_id: str = Field(primary_key=True, foreign_key="project.id", ondelete="CASCADE")
    user_id: UUID = Field(primary_key=True, foreign_key="app_user.id", ondelete="CASCADE")
    device_id: str = Field(primary_key=True)
    pending_count: int
    failed_count: int
    conflict_object_ids: list[UUID] = Field(sa_type=ARRAY(Uuid))
    reported_at: datetime
