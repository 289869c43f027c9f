from datetime import datetime
from hashlib import sha256
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from caposaldo.core.database import get_current_time


class ApiKey(SQLModel, table=True):
    """Grants read access to one project. Deleting the row revokes the key."""

    __tablename__ = "api_key"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    project_id: str = Field(foreign_key="project.id", ondelete="CASCADE")
    name: str = ""
    key_hash: str = Field(unique=True)
    created_at: datetime = Field(default_factory=get_current_time)


def hash_api_key(key: str) -> str:
    """A key is random and long, so a fast hash without salt is enough."""
    return sha256(key.encode()).hexdigest()
