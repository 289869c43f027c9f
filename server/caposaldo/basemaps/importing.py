"""Replaces a project's basemap with the tiles of an MBTiles file."""

from collections import Counter
from collections.abc import Callable
from pathlib import Path

from psycopg.errors import UniqueViolation
from sqlmodel import Session, col, delete

from caposaldo.basemaps.mbtiles import ZOOM_LEVELS, MbtilesReader, open_mbtiles
from caposaldo.basemaps.models import Basemap, Tile
from caposaldo.basemaps.summary import summarize_basemap
from caposaldo.core.database import get_driver_connection
from caposaldo.core.errors import InputError
from caposaldo.projects.models import Project

ProgressCallback = Callable[[int, int], None]


def import_basemap(
    session: Session, project: Project, path: Path, report_progress: ProgressCallback = lambda _count, _total: None
) -> Counter[int]:
    """Return the tile count per zoom level. After an error, the caller must roll back."""
    with open_mbtiles(path) as reader:
        if reader.count_tiles() == 0:
            raise InputError(f"{path} has no tiles at zoom {ZOOM_LEVELS[0]} to {ZOOM_LEVELS[-1]}")
        session.merge(Basemap(project_id=project.id, attribution=reader.get_attribution()))
        session.exec(delete(Tile).where(col(Tile.project_id) == project.id))
        try:
            tile_counts = _copy_tiles(session, project, reader, report_progress)
        except UniqueViolation:
            raise InputError(f"{path} has two tiles with the same zoom, column and row") from None
    if not summarize_basemap(session, project).zoom_levels:
        raise InputError(f"no tile of {path} lies inside the extent {project.extent} of project {project.id}")
    return tile_counts


def _copy_tiles(
    session: Session, project: Project, reader: MbtilesReader, report_progress: ProgressCallback
) -> Counter[int]:
    total_count = reader.count_tiles()
    tile_counts: Counter[int] = Counter()
    cursor = get_driver_connection(session).cursor()
    with cursor.copy("COPY tile (project_id, zoom, x, y, content) FROM STDIN (FORMAT BINARY)") as copy:
        copy.set_types(["text", "int4", "int4", "int4", "bytea"])
        for tile in reader.read_tiles():
            copy.write_row((project.id, *tile))
            tile_counts[tile.zoom] += 1
            report_progress(tile_counts.total(), total_count)
    return tile_counts
