import re
import warnings
from collections.abc import Iterator
from contextlib import closing
from pathlib import Path
from typing import Any
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile

from openpyxl import load_workbook
from openpyxl.utils.escape import unescape

from caposaldo.core.errors import InputError
from caposaldo.imports.readers.grid import Row, build_table, count_known_columns
from caposaldo.imports.readers.selection import TableSelector
from caposaldo.imports.table import SourceTable, SpreadsheetError

ZERO_PADDED_FORMAT_PATTERN = re.compile(r"00+")
PERCENT_FORMAT_PATTERN = re.compile(r"[0#]%")
MIN_DATA_SHEET_COLUMN_COUNT = 2


def read_cell(cell: Any) -> object:
    """Return the value of an openpyxl cell, as text where its format changes what the user sees."""
    value = cell.value
    if isinstance(value, str):
        return SpreadsheetError(value) if cell.data_type == "e" else unescape(value)
    if type(value) in (int, float) and (number_format := cell.number_format) != "General":
        if isinstance(value, int) and ZERO_PADDED_FORMAT_PATTERN.fullmatch(number_format):
            return str(value).zfill(len(number_format))
        if PERCENT_FORMAT_PATTERN.search(number_format):
            return f"{value * 100:g}%"
    return value


def iterate_rows(sheet: Any) -> Iterator[Row]:
    # Some programs record a wrong sheet size, which would cut rows off.
    sheet.reset_dimensions()
    return ([read_cell(cell) for cell in row] for row in sheet.iter_rows())


def read_sheet(sheets: list[Any], selector: TableSelector) -> SourceTable:
    counts = [max(count_known_columns(iterate_rows(sheet), selector), default=0) for sheet in sheets]
    data_indexes = [index for index, count in enumerate(counts) if count >= MIN_DATA_SHEET_COLUMN_COUNT]
    index = selector.select_source_index([sheet.title for sheet in sheets], data_indexes or [counts.index(max(counts))])
    table = build_table(list(iterate_rows(sheets[index])), selector)
    if len(data_indexes) > 1:
        table.notices.append(f"Read only the sheet {sheets[index].title!r}.")
    return table


def read_workbook(path: Path, selector: TableSelector) -> SourceTable:
    try:
        # openpyxl warns about styles and extensions that it skips. They hold no cell values.
        with (
            warnings.catch_warnings(action="ignore", category=UserWarning),
            closing(load_workbook(path, read_only=True, data_only=True)) as workbook,
        ):
            return read_sheet(workbook.worksheets, selector)
    except (BadZipFile, KeyError, OSError, ParseError, ValueError) as error:
        raise InputError(
            f"{path.name} is not a readable XLSX workbook ({error}). Save it again as .xlsx, without a password."
        ) from None
