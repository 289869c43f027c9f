"""An antialiased drawing surface that covers the tiles of one zoom level."""

from collections.abc import Iterable
from dataclasses import dataclass

import aggdraw
import numpy as np
import shapely
from PIL import Image
from shapely import LineString, MultiPolygon, Polygon
from shapely.geometry.base import BaseGeometry

from dev.server.town.coordinates import (
    CENTER_LATITUDE,
    CENTER_LONGITUDE,
    EXTENT,
    TILE_SIZE,
    get_pixels_per_meter,
    get_tile_position,
)

# At these zoom levels the extent is smaller than a phone's screen, so a ring of extra tiles surrounds it.
_MAX_ZOOM_WITH_MARGIN = 15


@dataclass(frozen=True)
class TileGrid:
    zoom: int
    columns: range
    rows: range

    @classmethod
    def from_zoom(cls, zoom: int) -> "TileGrid":
        west, south, east, north = EXTENT
        margin = 1 if zoom <= _MAX_ZOOM_WITH_MARGIN else 0
        left, top = get_tile_position(west, north, zoom)
        right, bottom = get_tile_position(east, south, zoom)
        return cls(
            zoom, range(int(left) - margin, int(right) + margin + 1), range(int(top) - margin, int(bottom) + margin + 1)
        )

    @property
    def size(self) -> tuple[int, int]:
        return len(self.columns) * TILE_SIZE, len(self.rows) * TILE_SIZE

    def convert_to_pixels(self, geometries: Iterable[BaseGeometry]) -> list[BaseGeometry]:
        """Convert geometries from local metres to pixels, omitting those outside the grid."""
        column, row = get_tile_position(CENTER_LONGITUDE, CENTER_LATITUDE, self.zoom)
        origin = np.array([column - self.columns.start, row - self.rows.start]) * TILE_SIZE
        scale = get_pixels_per_meter(self.zoom) * np.array([1, -1])
        converted = shapely.transform(np.array(list(geometries), dtype=object), lambda points: origin + points * scale)
        return list(converted[shapely.intersects(converted, shapely.box(0, 0, *self.size))])


class Canvas:
    def __init__(self, grid: TileGrid, background_color: str) -> None:
        self.grid = grid
        self._draw = aggdraw.Draw("RGB", grid.size, background_color)

    def fill_polygons(
        self, polygons: Iterable[Polygon | MultiPolygon], color: str, outline_color: str | None = None
    ) -> None:
        brush = aggdraw.Brush(color)
        pen = aggdraw.Pen(outline_color or color, 0.7)
        for polygon in self.grid.convert_to_pixels(shapely.get_parts(list(polygons))):
            self._draw.polygon(shapely.get_coordinates(shapely.get_exterior_ring(polygon)).ravel().tolist(), pen, brush)

    def stroke_lines(self, lines: Iterable[LineString], color: str, width_pixels: float) -> None:
        pen = aggdraw.Pen(color, width_pixels)
        for line in self.grid.convert_to_pixels(lines):
            self._draw.line(shapely.get_coordinates(line).ravel().tolist(), pen)

    def get_image(self) -> Image.Image:
        return Image.frombytes("RGB", self.grid.size, self._draw.tobytes())
