"""Numbers written with either decimal separator."""

import math
import re
from collections.abc import Iterable

from caposaldo.imports.schemas import DecimalSeparator
from caposaldo.imports.table import SourceColumn

POINT, COMMA = DecimalSeparator.POINT, DecimalSeparator.COMMA


def compile_number_pattern(decimal: str, grouping: str) -> re.Pattern[str]:
    grouped = rf"[1-9]\d{{0,2}}(?:[{grouping}\s'\u2019]\d{{3}})+(?:[{decimal}]\d*)?"
    plain = rf"(?:\d+(?:[{decimal}]\d*)?|[{decimal}]\d+)(?:[eE][-+]?\d+)?"
    return re.compile(rf"[-+\u2212]?(?:{plain}|{grouped})")


NUMBER_PATTERNS = {POINT: compile_number_pattern(".", ","), COMMA: compile_number_pattern(",", ".")}
NON_NUMERIC_PATTERNS = {POINT: re.compile(r"[,\s'\u2019]"), COMMA: re.compile(r"[.\s'\u2019]")}


def find_decimal_separators(cells: Iterable[object]) -> set[DecimalSeparator]:
    """Return the separators of the unambiguous cells: 1,5 gives the comma, and 1,500 gives none."""
    texts = [cell.strip() for cell in cells if isinstance(cell, str) and ("." in cell or "," in cell)]
    return {
        separator
        for separator, other in ((POINT, COMMA), (COMMA, POINT))
        if any(
            not NUMBER_PATTERNS[other].fullmatch(text) and NUMBER_PATTERNS[separator].fullmatch(text) for text in texts
        )
    }


def infer_decimal_separators(
    columns: list[SourceColumn], delimiter: str | None
) -> dict[SourceColumn, DecimalSeparator | None]:
    """Return each column's separator: that of its unambiguous cells, or else the only one in the whole table."""
    separators_by_column = {column: find_decimal_separators(column.cells) for column in columns}
    table_separators: set[DecimalSeparator] = set().union(*separators_by_column.values())
    # Spreadsheets delimit with commas where the decimal separator is the point, and with semicolons elsewhere.
    if delimiter == ",":
        table_separators.add(POINT)
    elif delimiter == ";" and table_separators:
        table_separators.add(COMMA)
    candidates = {column: separators or table_separators for column, separators in separators_by_column.items()}
    return {column: next(iter(found)) if len(found) == 1 else None for column, found in candidates.items()}


def convert_number(text: str, separator: DecimalSeparator) -> float:
    return float(NON_NUMERIC_PATTERNS[separator].sub("", text).replace(",", ".").replace("\u2212", "-"))


def parse_number_text(text: str, separator: DecimalSeparator | None) -> float:
    if separator and NUMBER_PATTERNS[separator].fullmatch(text):
        return convert_number(text, separator)
    candidates = {convert_number(text, key) for key, pattern in NUMBER_PATTERNS.items() if pattern.fullmatch(text)}
    if not candidates:
        raise ValueError(f"{text!r} is not a number")
    if separator:
        raise ValueError(f"{text!r} is not a number with the decimal separator '{separator}'")
    if len(candidates) > 1:
        raise ValueError(
            f"{text!r} can mean {min(candidates):g} or {max(candidates):g}; pass --decimal-separator with ',' or '.'"
        )
    return candidates.pop()


def parse_number(cell: object, separator: DecimalSeparator | None) -> float:
    """Return the number in `cell`, as an int if it is whole."""
    number = parse_number_text(cell, separator) if isinstance(cell, str) else cell
    if type(number) is int:
        return number
    if not isinstance(number, float) or not math.isfinite(number):
        raise ValueError(f"'{cell}' is not a number")
    return int(number) if number.is_integer() and abs(number) <= 2**53 else number
