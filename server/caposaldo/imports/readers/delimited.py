import csv
import io
import re
from pathlib import Path

from caposaldo.core.errors import InputError
from caposaldo.core.formula_escape import unescape_formulas
from caposaldo.imports.readers.grid import build_table, count_known_columns
from caposaldo.imports.readers.selection import TableSelector
from caposaldo.imports.readers.text import decode_text
from caposaldo.imports.table import SourceTable

DELIMITERS = (",", ";", "\t", "|")
HEADER_SEARCH_LENGTH = 100_000
# Programs write ="007" so that Excel keeps the leading zeros.
TEXT_CONSTANT_PATTERN = re.compile(r'="([^"]*)"')
# The default of 128 KiB is less than the WKT of a long track.
csv.field_size_limit(2**31 - 1)


def find_delimiter(text: str, selector: TableSelector) -> str:
    """Return the delimiter that reveals the most known column names."""
    lines = text[:HEADER_SEARCH_LENGTH].splitlines()

    def get_score(delimiter: str) -> int:
        rows = csv.reader(lines, delimiter=delimiter, skipinitialspace=True)
        cells = ([cell for cell in row if not any(other in cell for other in DELIMITERS)] for row in rows)
        return max(count_known_columns(cells, selector), default=0)

    return max(DELIMITERS, key=get_score)


def unescape_cell(text: str) -> str:
    if match := TEXT_CONSTANT_PATTERN.fullmatch(text):
        return match[1]
    return unescape_formulas(text) if "'" in text else text


def read_csv(path: Path, selector: TableSelector) -> SourceTable:
    text = decode_text(path.read_bytes())
    delimiter = find_delimiter(text, selector)
    rows: list[list[str]] = []
    try:
        # In strict mode an unclosed quote is an error. Otherwise it would absorb the rows after it.
        rows.extend(csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True))
    except csv.Error as error:
        raise InputError(
            f"Row {len(rows) + 1} has a misplaced quote ({error}). Close it, and double any quote inside a value."
        ) from None
    table = build_table(rows, selector, delimiter)
    for column in table.columns:
        column.cells[:] = [unescape_cell(cell) if isinstance(cell, str) else cell for cell in column.cells]
    return table
