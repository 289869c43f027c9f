from dataclasses import dataclass, field
from enum import Enum
from typing import Literal

from caposaldo.imports.errors import RowError

GeometryEncoding = Literal["wkb", "wkt", "geojson"]


class Marker(Enum):
    ABSENT = "absent"


# A value that a GeoJSON feature or a short CSV row omits. Unlike an empty cell, it does not clear a stored value.
ABSENT = Marker.ABSENT


@dataclass(frozen=True)
class SpreadsheetError:
    """A cell that holds the result of a failed formula, such as #N/A."""

    code: str


@dataclass(frozen=True, eq=False)
class SourceColumn:
    name: str
    cells: list[object]


@dataclass
class SourceTable:
    """One layer or sheet of a file, with the errors and notices that the import has found in it so far."""

    columns: list[SourceColumn]
    # The row that a spreadsheet shows for a table, and the 1-based position for a feature.
    row_numbers: list[int]
    # None for a table whose positions are in ordinary columns.
    geometry_column: SourceColumn | None = None
    geometry_encoding: GeometryEncoding = "wkb"
    crs: str | None = None
    delimiter: str | None = None
    has_truncated_names: bool = False
    row_errors: list[RowError] = field(default_factory=list)
    notices: list[str] = field(default_factory=list)

    def add_error(self, row_index: int, column_name: str, cause: str) -> None:
        self.row_errors.append(RowError(self.row_numbers[row_index], column_name, cause))

    def format_column_names(self) -> str:
        return ", ".join(column.name for column in self.columns) or "none"
