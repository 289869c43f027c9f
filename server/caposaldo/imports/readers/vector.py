"""Reads GeoPackage and Shapefile, plain or zipped, through GDAL."""

import tempfile
import warnings
import zlib
from pathlib import Path
from zipfile import BadZipFile, ZipFile

import pyarrow as pa
import pyogrio
from pyogrio.errors import DataLayerError, DataSourceError

from caposaldo.core.errors import InputError
from caposaldo.imports.readers.selection import TableSelector
from caposaldo.imports.readers.text import decode_text
from caposaldo.imports.table import SourceColumn, SourceTable

LATIN_1 = "ISO-8859-1"
DATASET_SUFFIXES = (".shp", ".gpkg")
SHAPEFILE_PART_SUFFIXES = (".shx", ".dbf", ".prj", ".cpg")


def convert_cells(column: pa.ChunkedArray, is_latin_1: bool) -> list[object]:
    if column.type == pa.float32():
        # By way of text, 1.1 stays 1.1 instead of becoming 1.100000023841858.
        column = column.cast(pa.string()).cast(pa.float64())
    cells: list[object] = column.to_pylist()
    return [decode_latin_1(cell) for cell in cells] if is_latin_1 and column.type == pa.string() else cells


def decode_latin_1(cell: object) -> object:
    return decode_text(cell.encode(LATIN_1)) if isinstance(cell, str) and not cell.isascii() else cell


def has_part(path: Path, suffix: str) -> bool:
    return path.with_suffix(suffix).exists() or path.with_suffix(suffix.upper()).exists()


def list_layers(path: Path) -> list[tuple[Path, str, str | None]]:
    """Return the path, name and geometry type of each layer."""
    for suffix in (".shx", ".dbf") if path.suffix.lower() == ".shp" else ():
        if not has_part(path, suffix):
            raise InputError(f"{path.stem}{suffix} is missing. A Shapefile needs its .shp, .shx and .dbf files.")
    return [(path, name, geometry_type) for name, geometry_type in pyogrio.list_layers(path)]


def read_layer(path: Path, layer_name: str) -> SourceTable:
    is_shapefile = path.suffix.lower() == ".shp"
    # Without a .cpg file GDAL assumes Latin-1, but such files really hold Windows-1252 or UTF-8.
    is_latin_1 = is_shapefile and not has_part(path, ".cpg")
    encoding = LATIN_1 if is_latin_1 else None
    # The Arrow reader is several times faster for attributes, but only the other one turns curves into segments.
    _, attributes = pyogrio.read_arrow(
        path, layer_name, encoding, read_geometry=False, return_fids=True, datetime_as_string=True
    )
    metadata, _, geometries, _ = pyogrio.raw.read(path, layer_name, encoding, columns=[], return_fids=True)
    return SourceTable(
        columns=[
            SourceColumn(str(decode_latin_1(name) if is_latin_1 else name), convert_cells(column, is_latin_1))
            for name, column in zip(attributes.column_names[1:], attributes.columns[1:], strict=True)
        ],
        row_numbers=list(range(1, len(attributes) + 1)),
        geometry_column=None if geometries is None else SourceColumn("geometry", geometries.tolist()),
        crs=None if "Undefined" in (metadata["crs"] or "") else metadata["crs"],
        has_truncated_names=is_shapefile,
    )


def read_datasets(paths: list[Path], selector: TableSelector) -> SourceTable:
    try:
        # pyogrio warns when it drops M values, which the import does not store.
        with warnings.catch_warnings(action="ignore", category=UserWarning):
            layers = [layer for path in paths for layer in list_layers(path)]
            if not layers:
                raise InputError("The file holds no Shapefile or GeoPackage layer.")
            spatial_indexes = [index for index, (_, _, geometry_type) in enumerate(layers) if geometry_type]
            candidate_indexes = spatial_indexes or list(range(len(layers)))
            path, name, _ = layers[selector.select_source_index([layer[1] for layer in layers], candidate_indexes)]
            table = read_layer(path, name)
    except (DataLayerError, DataSourceError, OSError, OverflowError, ValueError) as error:
        raise InputError(f"The file is damaged, incomplete or of another format: {error}") from None
    if len(candidate_indexes) > 1:
        table.notices.append(f"Read only the layer {name!r}.")
    return table


def read_dataset(path: Path, selector: TableSelector) -> SourceTable:
    return read_datasets([path], selector)


def read_archive(path: Path, selector: TableSelector) -> SourceTable:
    with tempfile.TemporaryDirectory() as directory:
        try:
            with ZipFile(path) as archive:
                paths = [
                    Path(archive.extract(name, directory))
                    for name in archive.namelist()
                    # macOS adds a "._" metadata file beside each file.
                    if name.lower().endswith(DATASET_SUFFIXES + SHAPEFILE_PART_SUFFIXES)
                    and not Path(name).name.startswith("._")
                ]
        except (BadZipFile, EOFError, OSError, RuntimeError, zlib.error) as error:
            raise InputError(f"{path.name} is not a readable ZIP archive: {error}.") from None
        return read_datasets([path for path in paths if path.suffix.lower() in DATASET_SUFFIXES], selector)
