from pathlib import Path
from pkgutil import resolve_name

from caposaldo.core.errors import InputError
from caposaldo.imports.readers.selection import TableSelector
from caposaldo.imports.table import SourceTable

# Readers load on demand, because GDAL and openpyxl take longer to load than a small file takes to import.
READER_NAMES = {
    ".gpkg": "vector:read_dataset",
    ".shp": "vector:read_dataset",
    ".zip": "vector:read_archive",
    ".geojson": "geojson:read_geojson",
    ".json": "geojson:read_geojson",
    ".csv": "delimited:read_csv",
    ".tsv": "delimited:read_csv",
    ".txt": "delimited:read_csv",
    ".xlsx": "workbook:read_workbook",
}


def read_table(path: Path, selector: TableSelector) -> SourceTable:
    reader_name = READER_NAMES.get(path.suffix.lower())
    if reader_name is None:
        raise InputError(f"Cannot import {path.name}. Save it as one of: {', '.join(READER_NAMES)}.")
    if path.stat().st_size == 0:
        raise InputError("The file is empty.")
    table: SourceTable = resolve_name(f"{__name__}.{reader_name}")(path, selector)
    return table
