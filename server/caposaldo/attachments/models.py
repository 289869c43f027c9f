from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from caposaldo.core.database import get_current_time


class Attachment(SQLModel, table=True):
    """An uploaded photo. It belongs to the objects and revisions that list its id."""

    id: UUID = Field(primary_key=True)
    project_id: str = Field(foreign_key="project.id")
    object_id: UUID = Field(description="Not a foreign key, because a photo is uploaded before its object.")
    sha256: str
    size_bytes: int
    mime_type: str
    uploaded_by_id: UUID | None = None
    created_at: datetime = Field(default_factory=get_current_time)

    @property
    def storage_key(self) -> str:
        return f"attachments/{self.id.hex[:2]}/{self.id}-{self.sha256}"

    @property
    def thumbnail_storage_key(self) -> str:
        return f"{self.storage_key}-thumbnail"
