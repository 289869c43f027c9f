"""Turns CSV or sheet rows into a table: finds the header, and skips titles, empty rows and its repeats."""

from collections.abc import Iterable, Sequence
from itertools import islice, zip_longest

from caposaldo.core.errors import InputError
from caposaldo.imports.errors import RowError
from caposaldo.imports.readers.selection import TableSelector
from caposaldo.imports.table import ABSENT, SourceColumn, SourceTable

HEADER_SEARCH_ROW_COUNT = 50

Row = Sequence[object]


def count_known_columns(rows: Iterable[Row], selector: TableSelector) -> list[int]:
    """Return, for each row that could be the header, how many different known column names it has."""
    return [
        len({cell for cell in row if isinstance(cell, str) and selector.is_known_column(cell)})
        for row in islice(rows, HEADER_SEARCH_ROW_COUNT)
    ]


def has_content(row: Row) -> bool:
    return any(cell not in (None, ABSENT) and str(cell).strip() for cell in row)


def build_table(rows: Sequence[Row], selector: TableSelector, delimiter: str | None = None) -> SourceTable:
    if not any(map(has_content, rows)):
        raise InputError("The file is empty.")
    counts = count_known_columns(rows, selector)
    if max(counts) == 0:
        raise InputError(
            f"No header in the first {HEADER_SEARCH_ROW_COUNT} rows. "
            "Add a row that names the columns with the keys or labels of the fields."
        )
    header_index = counts.index(max(counts))
    header = rows[header_index]
    row_indexes = [
        index for index in range(header_index + 1, len(rows)) if has_content(rows[index]) and rows[index] != header
    ]
    table = SourceTable(columns=[], row_numbers=[index + 1 for index in row_indexes], delimiter=delimiter)

    # A sheet never stores a row's trailing empty cells, whereas a CSV row that ends early may have been cut off.
    missing_cell = ABSENT if delimiter else None
    columns = zip_longest(header, *(rows[index] for index in row_indexes), fillvalue=missing_cell)
    for index, (name, *cells) in enumerate(columns):
        if has_content([name]):
            table.columns.append(SourceColumn(str(name).strip(), cells))
        elif has_content(cells):
            table.columns.append(SourceColumn(f"(column {index + 1})", cells))

    if delimiter:
        cause = f"the row has more values than the header; put quotes around values that contain {delimiter!r}"
        table.row_errors += [
            RowError(index + 1, "", cause) for index in row_indexes if has_content(rows[index][len(header) :])
        ]
    return table
