from caposaldo.core.schemas import CamelModel


class ZoomLevelSummary(CamelModel):
    zoom: int
    tile_count: int
    size_bytes: int
    min_x: int
    max_x: int
    min_y: int
    max_y: int


class BasemapResponse(CamelModel):
    attribution: str
    zoom_levels: list[ZoomLevelSummary]
    """The tiles that intersect the project's extent. Empty if the project has no basemap."""
