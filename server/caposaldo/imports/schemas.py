from dataclasses import dataclass, field
from enum import StrEnum


class DecimalSeparator(StrEnum):
    POINT = "."
    COMMA = ","


class DateOrder(StrEnum):
    DAY_FIRST = "day-first"
    MONTH_FIRST = "month-first"


@dataclass(frozen=True)
class ImportOptions:
    """Each attribute is the command line option of the same name."""

    crs: str | None = None
    x_field: str | None = None
    y_field: str | None = None
    wkt_field: str | None = None
    source_layer: str | None = None
    decimal_separator: DecimalSeparator | None = None
    date_order: DateOrder | None = None
    allow_outside_extent: bool = False
    key_field: str | None = None
    overwrite_phone_edits: bool = False
    dry_run: bool = False


@dataclass(frozen=True)
class ValueConflict:
    """A value or position from a device that differs from the file's. The values are formatted for printing."""

    row_number: int
    key_value: str
    column: str
    device_value: str
    file_value: str
    is_kept: bool


@dataclass
class ImportResult:
    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    notices: list[str] = field(default_factory=list)
    conflicts: list[ValueConflict] = field(default_factory=list)
