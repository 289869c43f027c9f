from sqlmodel import Field, SQLModel


class Basemap(SQLModel, table=True):
    project_id: str = Field(primary_key=True, foreign_key="project.id", ondelete="CASCADE")
    attribution: str = ""


class Tile(SQLModel, table=True):
    """A PNG tile in the XYZ scheme: `y` counts from the north."""

    project_id: str = Field(primary_key=True, foreign_key="basemap.project_id", ondelete="CASCADE")
    zoom: int = Field(primary_key=True)
    x: int = Field(primary_key=True)
    y: int = Field(primary_key=True)
    content: bytes
