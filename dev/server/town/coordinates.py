"""Conversions from the town's local metres to WGS 84 and to Web Mercator pixels."""

import math

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely.geometry.base import BaseGeometry

CENTER_LONGITUDE = 11.1
CENTER_LATITUDE = 46.05
EXTENT = (11.089, 46.042, 11.111, 46.058)
TILE_SIZE = 256

_EARTH_RADIUS_METERS = 6_378_137
_METERS_PER_MERCATOR_RADIAN = _EARTH_RADIUS_METERS * math.cos(math.radians(CENTER_LATITUDE))


def convert_to_wgs84(geometry: BaseGeometry) -> BaseGeometry:
    def convert_coordinates(coordinates: NDArray[np.float64]) -> NDArray[np.float64]:
        x, y = (coordinates / _METERS_PER_MERCATOR_RADIAN).T
        latitudes = np.arctan(np.sinh(y + math.asinh(math.tan(math.radians(CENTER_LATITUDE)))))
        return np.column_stack([CENTER_LONGITUDE + np.degrees(x), np.degrees(latitudes)])

    return shapely.transform(geometry, convert_coordinates)


def get_tile_position(longitude: float, latitude: float, zoom: int) -> tuple[float, float]:
    """Return the fractional XYZ tile column and row of a position."""
    column = (longitude + 180) / 360
    row = (1 - math.asinh(math.tan(math.radians(latitude))) / math.pi) / 2
    return column * (1 << zoom), row * (1 << zoom)


def get_pixels_per_meter(zoom: int) -> float:
    return TILE_SIZE * (1 << zoom) / (math.tau * _METERS_PER_MERCATOR_RADIAN)
