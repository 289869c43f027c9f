"""Calendar dates in ISO, day-first and month-first notation."""

import re
from collections.abc import Iterable
from datetime import date

from caposaldo.imports.schemas import DateOrder

# A UTC offset is accepted only at midnight: 23:00Z may stand for midnight of the next day in Rome.
TIME_SUFFIX = r"(?:[T ]\d{1,2}[:.]\d\d(?:[:.]\d\d(?:\.\d+)?)?|[T ]00:00:00(?:\.0+)?(?:Z|[-+]\d\d(?::?\d\d)?))?"
YEAR_FIRST_PATTERN = re.compile(rf"(\d{{4}})[-/.](\d{{1,2}})[-/.](\d{{1,2}}){TIME_SUFFIX}")
YEAR_LAST_PATTERN = re.compile(rf"(\d{{1,2}})[-/.](\d{{1,2}})[-/.](\d{{4}}){TIME_SUFFIX}")
MONTH_NAME_PATTERN = re.compile(r"(\d{1,2})[- ]([a-z]{3})[a-z]*\.?[- ](\d{4})", re.IGNORECASE)
MONTH_NUMBERS = {
    abbreviation: index + 1
    for abbreviations in (
        "gen feb mar apr mag giu lug ago set ott nov dic",
        "jan feb mar apr may jun jul aug sep oct nov dec",
    )
    for index, abbreviation in enumerate(abbreviations.split())
}


def infer_date_order(cells: Iterable[object]) -> DateOrder | None:
    """Return day-first, or None if a cell such as 01/31/2024 contradicts it."""
    for text in {cell.strip() for cell in cells if isinstance(cell, str)}:
        match = YEAR_LAST_PATTERN.fullmatch(text)
        if match and int(match[1]) <= 12 < int(match[2]) <= 31:
            return None
    return DateOrder.DAY_FIRST


def split_date(text: str, order: DateOrder | None) -> tuple[int, int, int]:
    """Return the year, month and day of `text`."""
    if match := YEAR_FIRST_PATTERN.fullmatch(text):
        return int(match[1]), int(match[2]), int(match[3])
    if (match := MONTH_NAME_PATTERN.fullmatch(text)) and match[2].lower() in MONTH_NUMBERS:
        return int(match[3]), MONTH_NUMBERS[match[2].lower()], int(match[1])
    if match := YEAR_LAST_PATTERN.fullmatch(text):
        first, second, year = map(int, match.groups())
        if order is None and first <= 12 and first != second:
            raise ValueError(
                f"{text!r} is in a file that has month-first dates; correct them, or pass --date-order month-first"
            )
        return (year, first, second) if order is DateOrder.MONTH_FIRST else (year, second, first)
    raise ValueError(f"{text!r} is not a date; write it as 31/01/2024 or 2024-01-31, with a four-digit year")


def parse_date(cell: object, order: DateOrder | None) -> str:
    """Return the date in `cell` as YYYY-MM-DD."""
    if isinstance(cell, date):
        return cell.isoformat()[:10]
    year, month, day = split_date(str(cell), order)
    try:
        return date(year, month, day).isoformat()
    except ValueError:
        raise ValueError(f"{cell!r} is not a day of the calendar (month {month}, day {day})") from None
