from datetime import datetime
from typing import Literal
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy import Text
from sqlmodel import Field, SQLModel

Role = Literal["operator", "lead"]
Language = Literal["it", "en"]


class Organization(SQLModel, table=True):
    id: str = Field(primary_key=True)
    name: str


class User(SQLModel, table=True):
    __tablename__ = "app_user"

    id: UUID = Field(primary_key=True)
    organization_id: str = Field(foreign_key="organization.id")
    email: str = Field(unique=True, description="In lower case.")
    display_name: str
    role: Role = Field(sa_type=Text)
    language: Language = Field(default="it", sa_type=Text)
    licence_valid_until: datetime | None = None
    google_subject: str | None = Field(default=None, description="Bound at the first sign-in.")
    invitation_sent_at: datetime | None = None
    licence_notice_sent_for: datetime | None = Field(
        default=None, description="The expiry that the last notice announced."
    )
    removed_at: datetime | None = None


def build_user_id(email: str) -> UUID:
    """Derive the id, so that a user added again after a database restore finds their pending work on the device."""
    return uuid5(NAMESPACE_URL, f"mailto:{email.lower()}")
