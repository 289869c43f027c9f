from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlmodel import Field, SQLModel


class Relation(SQLModel, table=True):
    """A link between two objects. Several rows can join one pair, because each device brings its own id.

    A row with only `id` and `deleted` records a deletion that arrived before the creation.
    """

    __table_args__ = (Index("ix_relation_change", "project_id", "change_number"),)

    id: UUID = Field(primary_key=True)
    deleted: bool = False
    project_id: str | None = Field(default=None, foreign_key="project.id", ondelete="CASCADE")
    from_object_id: UUID | None = Field(default=None, foreign_key="feature_object.id", index=True)
    to_object_id: UUID | None = Field(default=None, foreign_key="feature_object.id", index=True)
    change_number: int | None = Field(default=None, sa_type=BigInteger)
