"""Map labels: text with a halo, straight or along a line, that never overlaps another label."""

import math
from functools import cache

import font_roboto
from PIL import Image, ImageDraw, ImageFilter, ImageFont
from shapely import GeometryCollection, LineString, Point, box, intersects
from shapely.geometry.base import BaseGeometry
from shapely.ops import substring

from dev.server.town.canvas import TileGrid
from dev.server.town.shapes import get_line_angle, list_lines

_SUPERSAMPLING = 4
_LETTER_SPACING_PIXELS = 0.15
_HALO_COLOR = "#ffffff"
_REPEAT_DISTANCE_PIXELS = 420
_MIN_STRAIGHTNESS = 0.975


class LabelPainter:
    def __init__(self, image: Image.Image, grid: TileGrid) -> None:
        self._image = image
        self._grid = grid
        self._occupied_areas: list[BaseGeometry] = []

    def paint_at_point(self, text: str, position: Point, font_size: float, color: str) -> None:
        half_width = _measure_text(text, font_size) / 2
        for center in self._grid.convert_to_pixels([position]):
            x, y = center.centroid.x, center.centroid.y
            self._paint_if_free(text, LineString([(x - half_width, y), (x + half_width, y)]), font_size, color)

    def paint_along_line(self, text: str, line: LineString, font_size: float, color: str) -> None:
        width = _measure_text(text, font_size)
        lines = GeometryCollection(self._grid.convert_to_pixels([line]))
        for path in list_lines(lines.intersection(box(0, 0, *self._image.size))):
            label_count = max(1, round(path.length / _REPEAT_DISTANCE_PIXELS))
            section_length = path.length / label_count
            if section_length < width + 2 * font_size:
                continue
            for index in range(label_count):
                for fraction in (0.5, 0.25, 0.75, 0.1, 0.9):
                    start = index * section_length + (section_length - width) * fraction
                    if self._paint_if_free(
                        text, LineString(substring(path, start, start + width).coords), font_size, color
                    ):
                        break

    def _paint_if_free(self, text: str, baseline: LineString, font_size: float, color: str) -> bool:
        start, end = baseline.coords[0], baseline.coords[-1]
        area = baseline.buffer(font_size * 0.75)
        is_straight = math.dist(start, end) >= baseline.length * _MIN_STRAIGHTNESS
        if not is_straight or intersects(area, self._occupied_areas).any():
            return False
        self._occupied_areas.append(area)

        left, top, right, bottom = map(round, area.buffer(3).bounds)
        bounds = left, top, right, bottom
        mask = _render_text_mask(text, baseline if start[0] <= end[0] else baseline.reverse(), font_size, bounds)
        halo = mask.filter(ImageFilter.GaussianBlur(1.1)).point(lambda level: min(215, level * 6))
        self._image.paste(_HALO_COLOR, bounds, halo)
        self._image.paste(color, bounds, mask)
        return True


def _render_text_mask(
    text: str, baseline: LineString, font_size: float, bounds: tuple[int, int, int, int]
) -> Image.Image:
    left, top, right, bottom = bounds
    mask = Image.new("L", ((right - left) * _SUPERSAMPLING, (bottom - top) * _SUPERSAMPLING))
    distance = 0.0
    for character in text:
        advance = _measure_text(character, font_size)
        center = baseline.interpolate(distance + advance / 2)
        angle = get_line_angle(baseline, distance + advance / 2, window=font_size)
        glyph = _render_glyph(character, font_size, round(-math.degrees(angle) / 2) * 2)
        x, y = (center.x - left) * _SUPERSAMPLING, (center.y - top) * _SUPERSAMPLING
        mask.paste(255, (round(x - glyph.width / 2), round(y - glyph.height / 2)), glyph)
        distance += advance
    return mask.reduce(_SUPERSAMPLING)


@cache
def _render_glyph(character: str, font_size: float, degrees: int) -> Image.Image:
    if degrees != 0:
        return _render_glyph(character, font_size, 0).rotate(degrees, Image.Resampling.BILINEAR)
    half_size = round(font_size * _SUPERSAMPLING * 0.7)
    glyph = Image.new("L", (2 * half_size, 2 * half_size))
    ImageDraw.Draw(glyph).text((half_size, half_size), character, fill=255, font=_load_font(font_size), anchor="mm")
    return glyph


@cache
def _measure_text(text: str, font_size: float) -> float:
    if len(text) > 1:
        return sum(_measure_text(character, font_size) for character in text)
    return _load_font(font_size).getlength(text) / _SUPERSAMPLING + _LETTER_SPACING_PIXELS


@cache
def _load_font(font_size: float) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(font_roboto.font_files["RobotoMedium"], font_size * _SUPERSAMPLING)
