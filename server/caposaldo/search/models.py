from sqlalchemy import Index
from sqlmodel import Field, SQLModel


class Address(SQLModel, table=True):
    __table_args__ = (
        Index(
            "ix_address_search_text",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    project_id: str = Field(primary_key=True, foreign_key="project.id", ondelete="CASCADE")
    position: int = Field(primary_key=True, description="Index in the project's address list.")
    label: str
    search_text: str = Field(description="The label in lower case, without accents and punctuation.")
    longitude: float
    latitude: float
