"""Writes the demo basemap as an MBTiles file."""

import sqlite3
from collections.abc import Iterator
from contextlib import closing
from io import BytesIO
from itertools import product
from pathlib import Path

from PIL import Image

from dev.server.town.canvas import TileGrid
from dev.server.town.coordinates import EXTENT, TILE_SIZE
from dev.server.town.layout import TOWN_NAME, TownLayout
from dev.server.town.rendering import MapContent, generate_map_content, render_map

ZOOM_LEVELS = range(10, 19)


def write_mbtiles(layout: TownLayout, output_path: Path) -> None:
    content = generate_map_content(layout)
    metadata = {
        "name": TOWN_NAME,
        "format": "png",
        "bounds": ",".join(map(str, EXTENT)),
        "attribution": f"© Comune di {TOWN_NAME}",
    }
    with closing(sqlite3.connect(output_path)) as connection, connection:
        connection.execute("CREATE TABLE metadata (name text, value text)")
        connection.execute("CREATE TABLE tiles (zoom_level int, tile_column int, tile_row int, tile_data blob)")
        connection.executemany("INSERT INTO metadata VALUES (?, ?)", metadata.items())
        for zoom in ZOOM_LEVELS:
            connection.executemany("INSERT INTO tiles VALUES (?, ?, ?, ?)", _render_tiles(content, zoom))


def _render_tiles(content: MapContent, zoom: int) -> Iterator[tuple[int, int, int, bytes]]:
    grid = TileGrid.from_zoom(zoom)
    image = render_map(content, grid)
    for column, row in product(grid.columns, grid.rows):
        left, top = (column - grid.columns.start) * TILE_SIZE, (row - grid.rows.start) * TILE_SIZE
        tms_row = (1 << zoom) - 1 - row
        yield zoom, column, tms_row, _encode_png(image.crop((left, top, left + TILE_SIZE, top + TILE_SIZE)))


def _encode_png(tile: Image.Image) -> bytes:
    buffer = BytesIO()
    tile.save(buffer, "PNG", compress_level=2)
    return buffer.getvalue()
