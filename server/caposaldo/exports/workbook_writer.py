"""Writes XLSX: openpyxl builds the workbook with its headers and styles, and the rows are streamed into its sheets."""

from collections.abc import Iterator
from io import BytesIO
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZipFile

from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter

from caposaldo.core.errors import InputError
from caposaldo.exports.flattening import flatten_geometry
from caposaldo.exports.sheet_rows import render_rows
from caposaldo.exports.tables import ARROW_TYPES, ExportTable
from caposaldo.objects.projection import Projection

MAX_ROW_COUNT = 1_048_575
# Excel allows 31 characters, and openpyxl appends a number to a repeated name.
MAX_SHEET_NAME_LENGTH = 29
COLUMN_WIDTH = 18
END_OF_ROWS = b"</sheetData>"
NUMBER_FORMATS = {
    # The text format keeps a leading zero when the cell is edited.
    ARROW_TYPES["text"]: "@",
    ARROW_TYPES["integer"]: "0",
    ARROW_TYPES["date"]: "yyyy-mm-dd",
    ARROW_TYPES["timestamp"]: "yyyy-mm-dd hh:mm",
}


def add_sheet(workbook: Workbook, table: ExportTable) -> Iterator[bytes]:
    """Add a sheet that has only its header, and return the XML of its other rows."""
    if table.row_count > MAX_ROW_COUNT:
        raise InputError(
            f"{table.name} exceeds Excel's limit of {MAX_ROW_COUNT} rows. Export to .gpkg or .csv instead."
        )
    sheet = workbook.create_sheet(table.name[:MAX_SHEET_NAME_LENGTH])
    sheet.freeze_panes = "A2"
    sheet.auto_filter.ref = f"A1:{get_column_letter(len(table.schema))}{table.row_count + 1}"
    header, style_ids = [], []
    for index, field in enumerate(table.schema):
        sheet.column_dimensions[get_column_letter(index + 1)].width = COLUMN_WIDTH
        header.append(WriteOnlyCell(sheet, field.name))
        header[-1].font = Font(name="Calibri", size=11, bold=True)
        prototype = WriteOnlyCell(sheet)
        prototype.number_format = NUMBER_FORMATS.get(field.type, "General")
        style_ids.append(prototype.style_id)
    sheet.append(header)
    return render_rows(table, style_ids)


def write_workbook(path: Path, tables: list[ExportTable], projection: Projection) -> None:
    workbook = Workbook(write_only=True)
    rows = [add_sheet(workbook, flatten_geometry(table, projection)) for table in tables]
    template = BytesIO()
    workbook.save(template)
    rows_by_part = {sheet.path.lstrip("/"): item for sheet, item in zip(workbook.worksheets, rows, strict=True)}

    with ZipFile(template) as source, ZipFile(path, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        for name in source.namelist():
            before, end_of_rows, after = source.read(name).partition(END_OF_ROWS)
            with archive.open(name, "w") as part:
                part.write(before)
                part.writelines(rows_by_part.get(name, []))
                part.write(end_of_rows + after)
