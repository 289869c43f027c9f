from datetime import date
from functools import partial
from pathlib import Path
from typing import Any

import pyarrow as pa
from xlsxwriter import Workbook

from caposaldo.core.errors import InputError
from caposaldo.exports.columns import build_unique_name
from caposaldo.exports.flattening import flatten_geometry
from caposaldo.exports.tables import ARROW_TYPES, ExportTable
from caposaldo.imports.projection import Projection

MAX_SHEET_NAME_LENGTH = 31
COLUMN_WIDTH = 18
# Excel has no dates before 1900, and counts a 29 February in that year.
MIN_EXCEL_DATE = date(1900, 3, 1)


def write_date(sheet: Any, row_index: int, column_index: int, day: date, cell_format: Any) -> Any:
    if day < MIN_EXCEL_DATE:
        return sheet.write_string(row_index, column_index, day.isoformat())
    return sheet.write_datetime(row_index, column_index, day, cell_format)


def write_sheet(workbook: Workbook, name: str, table: ExportTable) -> None:
    sheet = workbook.add_worksheet(name)
    # write_string never makes a formula, and the text format keeps a leading zero when the cell is edited.
    writers_by_type: dict[Any, tuple[Any, Any]] = {
        ARROW_TYPES["text"]: (sheet.write_string, workbook.add_format({"num_format": "@"})),
        ARROW_TYPES["number"]: (sheet.write_number, None),
        ARROW_TYPES["integer"]: (sheet.write_number, workbook.add_format({"num_format": "0"})),
        ARROW_TYPES["boolean"]: (sheet.write_boolean, None),
        ARROW_TYPES["date"]: (partial(write_date, sheet), workbook.add_format({"num_format": "yyyy-mm-dd"})),
        ARROW_TYPES["timestamp"]: (sheet.write_datetime, workbook.add_format({"num_format": "yyyy-mm-dd hh:mm"})),
    }
    writers = [writers_by_type[field.type] for field in table.schema]
    sheet.set_column(0, len(writers) - 1, COLUMN_WIDTH)
    sheet.freeze_panes(1, 0)
    sheet.write_row(0, 0, table.schema.names, workbook.add_format({"bold": True}))

    row_index = 0
    for batch in table.batches:
        for row in zip(*map(convert_column, batch.columns), strict=True):
            row_index += 1
            for column_index, (value, (write_cell, cell_format)) in enumerate(zip(row, writers, strict=True)):
                # XlsxWriter truncates or skips what Excel cannot hold, and returns a negative number.
                if value is not None and write_cell(row_index, column_index, value, cell_format) < 0:
                    raise InputError(
                        f"Column {table.schema.names[column_index]} of {row[0]} in {table.name} exceeds Excel's limit "
                        "of 32,767 characters in a cell or 1,048,576 rows. Export to .gpkg or .csv instead."
                    )
    sheet.autofilter(0, 0, row_index, len(writers) - 1)


def convert_column(column: pa.Array) -> list[Any]:
    """Return the column's values. Excel has no time zones, so a timestamp becomes naive UTC."""
    values: list[Any] = (column.cast(pa.timestamp("s")) if pa.types.is_timestamp(column.type) else column).to_pylist()
    return values


def write_workbook(path: Path, tables: list[ExportTable], projection: Projection) -> None:
    with Workbook(path, {"constant_memory": True, "tmpdir": path.parent, "use_zip64": True}) as workbook:
        for index, table in enumerate(tables):
            name = table.name[:MAX_SHEET_NAME_LENGTH]
            if build_unique_name(name, workbook.sheetnames) != name:
                name = f"{index + 1} {name}"[:MAX_SHEET_NAME_LENGTH]
            write_sheet(workbook, name, flatten_geometry(table, projection))
