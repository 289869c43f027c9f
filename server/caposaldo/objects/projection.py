"""Coordinate transformation. Import and export share it, so a round trip uses one datum shift in both directions."""

import numpy as np
import shapely
from numpy.typing import NDArray
from pyproj import CRS, Transformer
from pyproj.enums import TransformDirection
from pyproj.exceptions import ProjError

from caposaldo.core.errors import InputError

GeometryArray = NDArray[np.object_]

WGS84 = "EPSG:4326"


class Projection:
    """Converts between one coordinate system and WGS 84. Both sides are in x, y (longitude, latitude) order."""

    def __init__(self, definition: str) -> None:
        """Raise InputError if `definition` is unknown or has no datum shift to WGS 84."""
        try:
            self.crs = CRS.from_user_input(definition).to_2d()
        except ProjError:
            raise InputError(
                f"Unknown coordinate system {definition!r}. Pass --crs with a code such as EPSG:3003."
            ) from None
        self.is_wgs84 = self.crs.equals(WGS84, ignore_axis_order=True)
        error = InputError(
            f"Coordinate system {self.crs.name!r} has no known conversion to WGS 84. Pass --crs with its EPSG code."
        )
        if not (self.crs.is_geographic or self.crs.is_projected):
            raise error
        try:
            # A ballpark transformation ignores the datum, which moves Gauss-Boaga data by tens of metres.
            self._transformer = Transformer.from_crs(self.crs, WGS84, always_xy=True, allow_ballpark=False)
        except ProjError:
            raise error from None

    @property
    def decimal_count(self) -> int:
        """The decimals that keep a coordinate to about 0.1 mm."""
        return 9 if self.crs.is_geographic else 4

    def convert_to_wgs84(self, geometries: GeometryArray) -> GeometryArray:
        return self._transform(geometries, TransformDirection.FORWARD)

    def convert_from_wgs84(self, geometries: GeometryArray) -> GeometryArray:
        return self._transform(geometries, TransformDirection.INVERSE)

    def _transform(self, geometries: GeometryArray, direction: TransformDirection) -> GeometryArray:
        if self.is_wgs84:
            return geometries
        return shapely.transform(
            geometries,
            lambda points: np.column_stack(
                self._transformer.transform(points[:, 0], points[:, 1], direction=direction)
            ),
        )
