"""Finds the columns of a table that hold its positions."""

import re
from collections.abc import Collection
from dataclasses import dataclass

from caposaldo.core.errors import InputError
from caposaldo.core.text import normalize_name, split_words
from caposaldo.imports.schemas import ImportOptions
from caposaldo.imports.table import SourceColumn, SourceTable

X_WORDS = frozenset({"x", "lon", "long", "lng", "longitude", "longitudine", "est", "east", "easting", "xcoord"})
Y_WORDS = frozenset({"y", "lat", "latitude", "latitudine", "nord", "north", "northing", "ycoord"})
WKT_WORDS = frozenset({"wkt", "geom", "geometry", "geometria"})
CRS_WORDS = frozenset({"crs"})
# The other words of names such as LONG_X_4326, "Coordinata Est (m)" and the_geom.
QUALIFIER_PATTERN = re.compile(
    r"coord(inat[ae])?|point|punto|the|(wgs|etrs|utm|epsg)?\d*n?|gb|gauss|boaga|gps|e|m|dd|deg|gradi|decimali"
)


@dataclass(frozen=True)
class PositionColumns:
    """Either `geometry`, or `x` and `y`, or neither if the table has no positions."""

    geometry: SourceColumn | None = None
    x: SourceColumn | None = None
    y: SourceColumn | None = None
    crs: SourceColumn | None = None

    @property
    def coordinates(self) -> list[SourceColumn]:
        return [self.x, self.y] if self.x and self.y else []

    @property
    def name(self) -> str:
        return self.geometry.name if self.geometry else ", ".join(column.name for column in self.coordinates)


def is_named_with(name: str, expected_words: frozenset[str]) -> bool:
    words = {word for word in split_words(name) if not QUALIFIER_PATTERN.fullmatch(word)}
    return bool(words) and words <= expected_words


def is_position_name(name: str) -> bool:
    return any(is_named_with(name, words) for words in (X_WORDS, Y_WORDS, WKT_WORDS))


def get_named_column(table: SourceTable, name: str, option_name: str) -> SourceColumn:
    columns = [column for column in table.columns if column.name == name] or [
        column for column in table.columns if normalize_name(column.name) == normalize_name(name)
    ]
    if len(columns) != 1:
        raise InputError(f"{option_name} {name!r} does not name one column. Columns: {table.format_column_names()}.")
    return columns[0]


def find_position_columns(
    table: SourceTable, field_columns: Collection[SourceColumn], options: ImportOptions
) -> PositionColumns:
    def find_column(words: frozenset[str], remedy: str, allow_field: bool = False) -> SourceColumn | None:
        columns = [column for column in table.columns if is_named_with(column.name, words)]
        columns = [column for column in columns if column not in field_columns] or (columns if allow_field else [])
        if len(columns) > 1:
            names = ", ".join(column.name for column in columns)
            raise InputError(f"Several columns could hold the position: {names}. Pass {remedy}.")
        return columns[0] if columns else None

    crs = None if table.crs or options.crs else find_column(CRS_WORDS, "--crs")
    if options.x_field or options.y_field:
        if not (options.x_field and options.y_field):
            raise InputError("Pass --x-field and --y-field together.")
        x = get_named_column(table, options.x_field, "--x-field")
        return PositionColumns(x=x, y=get_named_column(table, options.y_field, "--y-field"), crs=crs)
    if options.wkt_field:
        return PositionColumns(geometry=get_named_column(table, options.wkt_field, "--wkt-field"), crs=crs)
    if geometry := table.geometry_column or find_column(WKT_WORDS, "--wkt-field"):
        return PositionColumns(geometry=geometry, crs=crs)
    remedy = "--x-field and --y-field"
    return PositionColumns(
        x=find_column(X_WORDS, remedy, allow_field=True), y=find_column(Y_WORDS, remedy, allow_field=True), crs=crs
    )
