import re
import warnings
import zlib
from collections.abc import Iterator
from pathlib import Path
from typing import Any
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile

from openpyxl.reader.excel import ExcelReader
from openpyxl.utils.escape import unescape
from openpyxl.worksheet.cell_range import CellRange

from caposaldo.core.errors import InputError
from caposaldo.imports.readers.grid import build_table, count_known_columns
from caposaldo.imports.readers.selection import TableSelector
from caposaldo.imports.table import SourceTable, SpreadsheetError

# 00000, also after a literal as in "IDR-"0000, and before the sections for other values as in 00000;@.
ZERO_PADDED_FORMAT_PATTERN = re.compile(r'(?P<prefix>("[^"]*"|\\.)*)(?P<zeros>00+)(;.*)?')
PERCENT_FORMAT_PATTERN = re.compile(r"[0#]%")
MERGED_RANGE_PATTERN = re.compile(rb'mergeCell ref="(\w+:\w+)"')
UNCALCULATED_FORMULA_PATTERN = re.compile(rb'<c r="(\w+)"(?![^>]*t="str")[^>]*><f[^>]*>[^<]*</f>(<v ?/>|<v></v>)?</c>')
MIN_DATA_SHEET_COLUMN_COUNT = 2
UNREADABLE_WORKBOOK_ERRORS = (
    # openpyxl raises this one for a chart sheet that holds no chart.
    AttributeError,
    BadZipFile,
    EOFError,
    KeyError,
    OSError,
    ParseError,
    RuntimeError,
    ValueError,
    zlib.error,
)


def read_cell(cell: Any) -> object:
    """Return the value of an openpyxl cell, as text where its format changes what the user sees."""
    value = cell.value
    if isinstance(value, str):
        return SpreadsheetError(value) if cell.data_type == "e" else unescape(value)
    if type(value) in (int, float) and (number_format := cell.number_format) != "General":
        if isinstance(value, int) and (match := ZERO_PADDED_FORMAT_PATTERN.fullmatch(number_format)):
            return re.sub(r'["\\]', "", match["prefix"]) + str(value).zfill(len(match["zeros"]))
        if PERCENT_FORMAT_PATTERN.search(number_format):
            return f"{value * 100:g}%"
    return value


def iterate_rows(sheet: Any) -> Iterator[list[object]]:
    # Some programs record a wrong sheet size, which would cut rows off.
    sheet.reset_dimensions()
    return ([read_cell(cell) for cell in row] for row in sheet.iter_rows())


def fill_merged_cells(rows: list[list[object]], sheet_xml: bytes) -> None:
    """Repeat the value of a merged cell in each row that it spans. The file holds it only in the first."""
    for reference in MERGED_RANGE_PATTERN.findall(sheet_xml):
        merged = CellRange(reference.decode())
        spanned_rows = rows[merged.min_row - 1 : merged.max_row]
        for row in spanned_rows:
            row.extend([None] * (merged.min_col - len(row)))
            row[merged.min_col - 1] = spanned_rows[0][merged.min_col - 1]


def read_sheet(reader: ExcelReader, selector: TableSelector) -> SourceTable:
    sheets = reader.wb.worksheets
    counts = [max(count_known_columns(iterate_rows(sheet), selector), default=0) for sheet in sheets]
    data_indexes = [index for index, count in enumerate(counts) if count >= MIN_DATA_SHEET_COLUMN_COUNT]
    titles = [sheet.title for sheet in sheets]
    index = selector.select_source_index(titles, data_indexes or [counts.index(max(counts))])

    # In read-only mode, which bounds memory, openpyxl reports neither merged cells nor formulas that lack a result.
    paths = {sheet.name: relationship.target for sheet, relationship in reader.parser.find_sheets()}
    sheet_xml = reader.archive.read(paths[titles[index]])
    if b"</f>" in sheet_xml and (match := UNCALCULATED_FORMULA_PATTERN.search(sheet_xml)):
        raise InputError(f"The formula in cell {match[1].decode()} has no result. Open the file in Excel and save it.")
    rows = list(iterate_rows(sheets[index]))
    fill_merged_cells(rows, sheet_xml)

    table = build_table(rows, selector)
    if len(data_indexes) > 1:
        table.notices.append(f"Read only the sheet {titles[index]!r}.")
    return table


def read_workbook(path: Path, selector: TableSelector) -> SourceTable:
    try:
        reader = ExcelReader(path, read_only=True, data_only=True)
        # openpyxl warns about styles and extensions that it skips. They hold no cell values.
        with reader.archive, warnings.catch_warnings(action="ignore", category=UserWarning):
            reader.read()
            return read_sheet(reader, selector)
    except UNREADABLE_WORKBOOK_ERRORS as error:
        raise InputError(
            f"{path.name} is not a readable XLSX workbook ({error}). Save it again as .xlsx, without a password."
        ) from None
