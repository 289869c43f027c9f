from codecs import BOM_UTF8
from pathlib import Path

import pyarrow as pa
import pyarrow.compute
import pyarrow.csv

from caposaldo.core.formula_escape import ESCAPED_FORMULA, FORMULA_PATTERN
from caposaldo.exports.flattening import flatten_geometry
from caposaldo.exports.tables import ARROW_TYPES, ExportTable
from caposaldo.objects.projection import Projection

CSVT_TYPES = {
    ARROW_TYPES["text"]: "String",
    ARROW_TYPES["number"]: "Real",
    ARROW_TYPES["integer"]: "Integer64",
    ARROW_TYPES["boolean"]: "Integer(Boolean)",
    ARROW_TYPES["date"]: "Date",
    ARROW_TYPES["timestamp"]: "DateTime",
}


def escape_formulas(column: pa.Array) -> pa.Array:
    # Testing a column for the pattern is several times faster than replacing it, and few columns have it.
    if column.type != pa.string() or not pyarrow.compute.match_substring_regex(column, FORMULA_PATTERN).true_count:
        return column
    return pyarrow.compute.replace_substring_regex(column, FORMULA_PATTERN, ESCAPED_FORMULA)


def write_csv(path: Path, table: ExportTable, projection: Projection) -> None:
    """Write `path`, and beside it the .csvt file from which QGIS and GDAL take the column types."""
    table = flatten_geometry(table, projection)
    with path.open("wb") as file:
        # Without the byte order mark, Excel reads UTF-8 as Windows-1252.
        file.write(BOM_UTF8)
        with pyarrow.csv.CSVWriter(file, table.schema) as writer:
            for batch in table.batches:
                writer.write_batch(pa.record_batch(list(map(escape_formulas, batch.columns)), schema=table.schema))
    path.with_suffix(".csvt").write_text(",".join(CSVT_TYPES[field.type] for field in table.schema) + "\n")
