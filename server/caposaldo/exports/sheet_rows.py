"""Renders table rows as SpreadsheetML. The XLSX libraries take ten times as long for each cell."""

import re
from collections.abc import Callable, Iterator
from datetime import date, datetime, timedelta
from html import escape
from typing import Any

import pyarrow as pa
from openpyxl.utils import get_column_letter

from caposaldo.core.errors import InputError
from caposaldo.exports.tables import ARROW_TYPES, ExportTable

MAX_CELL_LENGTH = 32_767
SERIAL_EPOCH = datetime(1899, 12, 30)  # noqa: DTZ001
# Excel has no dates before 1900, and counts a 29 February in that year.
MIN_SERIAL_DATE = date(1900, 3, 1)
# Characters that XML cannot hold are written as _xHHHH_, and so is the underscore of text that looks like that.
UNSAFE_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[0-9A-Fa-f]{4}_)")


# Each function returns what follows the reference and style attributes of a <c> element.
def render_text(text: str) -> str:
    """An inline string is never a formula or a number."""
    if len(text) > MAX_CELL_LENGTH:
        raise InputError(
            f"The value that starts {text[:50]!r} exceeds Excel's limit of {MAX_CELL_LENGTH} characters. "
            "Export to .gpkg or .csv instead."
        )
    content = UNSAFE_CHARACTER_PATTERN.sub(lambda match: f"_x{ord(match[0]):04X}_", escape(text, quote=False))
    return f' t="inlineStr"><is><t xml:space="preserve">{content}</t></is></c>'


def render_number(number: float) -> str:
    return f"><v>{number}</v></c>"


def render_boolean(value: bool) -> str:
    return f' t="b"><v>{value:d}</v></c>'


def render_date(day: date) -> str:
    return render_text(day.isoformat()) if day < MIN_SERIAL_DATE else render_number((day - SERIAL_EPOCH.date()).days)


def render_timestamp(instant: datetime) -> str:
    return render_number((instant.replace(tzinfo=None) - SERIAL_EPOCH) / timedelta(days=1))


RENDERERS: dict[Any, Callable[[Any], str]] = {
    ARROW_TYPES["text"]: render_text,
    ARROW_TYPES["number"]: render_number,
    ARROW_TYPES["integer"]: render_number,
    ARROW_TYPES["boolean"]: render_boolean,
    ARROW_TYPES["date"]: render_date,
    ARROW_TYPES["timestamp"]: render_timestamp,
}


def render_column(column: pa.Array, column_number: int, row_numbers: list[str], style_id: int) -> list[str]:
    distinct = column.dictionary_encode()
    contents = list(map(RENDERERS[column.type], distinct.dictionary.to_pylist()))
    start, style = f'<c r="{get_column_letter(column_number)}', f'" s="{style_id}"'
    return [
        "" if index is None else f"{start}{row_number}{style}{contents[index]}"
        for row_number, index in zip(row_numbers, distinct.indices.to_pylist(), strict=True)
    ]


def render_rows(table: ExportTable, style_ids: list[int]) -> Iterator[bytes]:
    """Yield the <row> elements that follow the header, a batch at a time."""
    next_row_number = 2
    for batch in table.batches:
        row_numbers = list(map(str, range(next_row_number, next_row_number + len(batch))))
        next_row_number += len(batch)
        columns = [
            render_column(column, index + 1, row_numbers, style_ids[index])
            for index, column in enumerate(batch.columns)
        ]
        rows = zip(row_numbers, map("".join, zip(*columns, strict=True)), strict=True)
        yield "".join(f'<row r="{row_number}">{cells}</row>' for row_number, cells in rows).encode()
