"""Reads raster tiles from an MBTiles file."""

import html
import re
import sqlite3
from collections.abc import Iterator
from contextlib import closing, contextmanager
from pathlib import Path
from typing import NamedTuple

from caposaldo.core.errors import InputError

ZOOM_LEVELS = range(10, 19)

_PNG_SIGNATURE = b"\x89PNG\r\n\x1a\n"
_PNG_TRAILER = b"IEND\xaeB`\x82"
_GZIP_SIGNATURE = b"\x1f\x8b"
_ZOOM_FILTER = f"zoom_level BETWEEN {ZOOM_LEVELS[0]} AND {ZOOM_LEVELS[-1]}"


class RasterTile(NamedTuple):
    zoom: int
    x: int
    y: int
    content: bytes


class MbtilesReader:
    """Reads the zoom levels that the app can download."""

    def __init__(self, connection: sqlite3.Connection, path: Path) -> None:
        self._connection = connection
        self._path = path
        self._metadata = dict(connection.execute("SELECT name, CAST(value AS TEXT) FROM metadata"))

    def get_attribution(self) -> str:
        """Return the attribution as plain text; the format allows HTML."""
        return html.unescape(re.sub(r"</?[A-Za-z][^>]*>", "", self._metadata.get("attribution") or "")).strip()

    def count_tiles(self) -> int:
        return int(self._connection.execute(f"SELECT count(*) FROM tiles WHERE {_ZOOM_FILTER}").fetchone()[0])

    def read_tiles(self) -> Iterator[RasterTile]:
        """Yield tiles in the XYZ scheme. MBTiles rows are TMS: they count from the south."""
        query = f"SELECT zoom_level, tile_column, tile_row, CAST(tile_data AS BLOB) FROM tiles WHERE {_ZOOM_FILTER}"
        for zoom, column, row, content in self._connection.execute(query):
            tile_name = f"{self._path}: the tile at zoom {zoom}, column {column}, row {row}"
            if not all(isinstance(value, int) for value in (zoom, column, row)) or not (
                0 <= column < 1 << zoom and 0 <= row < 1 << zoom
            ):
                raise InputError(f"{tile_name} is outside the tile grid")
            self._check_content(content or b"", tile_name)
            yield RasterTile(zoom, column, (1 << zoom) - 1 - row, content)

    def _check_content(self, content: bytes, tile_name: str) -> None:
        if self._metadata.get("format") == "pbf" or content.startswith(_GZIP_SIGNATURE):
            raise InputError(f"{self._path} holds vector tiles; export the map as raster tiles in PNG format")
        if not content.startswith(_PNG_SIGNATURE):
            raise InputError(f"{tile_name} is not a PNG image; export the map with tile format PNG")
        if _PNG_TRAILER not in content:
            raise InputError(f"{tile_name} is a truncated PNG image; export the map again")


@contextmanager
def open_mbtiles(path: Path) -> Iterator[MbtilesReader]:
    try:
        with closing(sqlite3.connect(f"{path.resolve().as_uri()}?mode=ro", uri=True)) as connection:
            yield MbtilesReader(connection, path)
    except sqlite3.DatabaseError as error:
        raise InputError(f"{path} is not a readable MBTiles file: {error}") from None
