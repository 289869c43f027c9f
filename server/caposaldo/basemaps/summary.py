"""Tile counts and sizes, for the app's download estimate."""

import math

from psycopg.rows import class_row
from psycopg.types.json import Jsonb
from sqlmodel import Session

from caposaldo.basemaps.models import Basemap
from caposaldo.basemaps.schemas import BasemapResponse, ZoomLevelSummary
from caposaldo.core.database import get_driver_connection
from caposaldo.projects.models import Project

MAX_ZOOM = 22

_ZOOM_LEVELS = """
SELECT zoom, count(*) AS tile_count, sum(octet_length(content)) AS size_bytes,
    min(x) AS min_x, max(x) AS max_x, min(y) AS min_y, max(y) AS max_y
FROM tile
JOIN jsonb_to_recordset(%(ranges)s) AS extent (zoom int, west int, north int, east int, south int) USING (zoom)
WHERE project_id = %(project_id)s AND x BETWEEN west AND east AND y BETWEEN north AND south
GROUP BY zoom
ORDER BY zoom
"""


def summarize_basemap(session: Session, project: Project) -> BasemapResponse:
    basemap = session.get(Basemap, project.id)
    ranges = Jsonb([_compute_tile_range(project, zoom) for zoom in range(MAX_ZOOM + 1)])
    cursor = get_driver_connection(session).cursor(row_factory=class_row(ZoomLevelSummary))
    return BasemapResponse(
        attribution=basemap.attribution if basemap else "",
        zoom_levels=cursor.execute(_ZOOM_LEVELS, {"project_id": project.id, "ranges": ranges}).fetchall(),
    )


def compute_tile_index(longitude: float, latitude: float, zoom: int) -> tuple[int, int]:
    """Return the x and y of the Web Mercator tile that contains a position."""
    x_fraction = (longitude + 180) / 360
    y_fraction = (1 - math.asinh(math.tan(math.radians(latitude))) / math.pi) / 2
    return math.floor(x_fraction * 2**zoom), math.floor(y_fraction * 2**zoom)


def _compute_tile_range(project: Project, zoom: int) -> dict[str, int]:
    west, south, east, north = project.extent
    min_x, min_y = compute_tile_index(west, north, zoom)
    max_x, max_y = compute_tile_index(east, south, zoom)
    return {"zoom": zoom, "west": min_x, "north": min_y, "east": max_x, "south": max_y}
