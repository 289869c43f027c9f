"""Reads GeoPackage and Shapefile, plain or zipped, through GDAL."""

import tempfile
import warnings
from pathlib import Path
from typing import Any
from zipfile import BadZipFile, ZipFile

import numpy as np
import pyogrio
from numpy.typing import NDArray
from pyogrio.errors import DataLayerError, DataSourceError

from caposaldo.core.errors import InputError
from caposaldo.imports.readers.selection import TableSelector
from caposaldo.imports.readers.text import decode_text
from caposaldo.imports.table import SourceColumn, SourceTable

LATIN_1 = "ISO-8859-1"
DATASET_SUFFIXES = (".shp", ".gpkg")
SHAPEFILE_PART_SUFFIXES = (".shx", ".dbf", ".prj", ".cpg")


def convert_cells(values: NDArray[Any], is_latin_1: bool) -> list[object]:
    if values.dtype == np.float32:
        # By way of text, 1.1 stays 1.1 instead of becoming 1.100000023841858.
        values = values.astype(str).astype(float)
    if values.dtype.kind == "f":
        # pyogrio reads a null number or boolean as NaN.
        values = np.where(np.isnan(values), np.array(None), values)
    cells: list[object] = values.tolist()
    return [decode_latin_1(cell) for cell in cells] if is_latin_1 else cells


def decode_latin_1(cell: object) -> object:
    return decode_text(cell.encode(LATIN_1)) if isinstance(cell, str) and not cell.isascii() else cell


def read_layer(path: Path, layer_name: str) -> SourceTable:
    is_shapefile = path.suffix.lower() == ".shp"
    is_latin_1 = False
    if is_shapefile:
        if not any(path.with_suffix(suffix).exists() for suffix in (".dbf", ".DBF")):
            raise InputError(f"{path.stem}.dbf is missing. A Shapefile needs its .shp, .shx and .dbf files.")
        # Without a .cpg file GDAL assumes Latin-1, but such files really hold Windows-1252 or UTF-8.
        is_latin_1 = not any(path.with_suffix(suffix).exists() for suffix in (".cpg", ".CPG"))
    metadata, _, geometries, columns = pyogrio.raw.read(
        path, layer=layer_name, encoding=LATIN_1 if is_latin_1 else None, datetime_as_string=True
    )
    row_count = len(geometries) if geometries is not None else max(map(len, columns), default=0)
    return SourceTable(
        columns=[
            SourceColumn(str(decode_latin_1(name) if is_latin_1 else name), convert_cells(values, is_latin_1))
            for name, values in zip(metadata["fields"], columns, strict=True)
        ],
        row_numbers=list(range(1, row_count + 1)),
        geometry_column=None if geometries is None else SourceColumn("geometry", geometries.tolist()),
        crs=None if "Undefined" in (metadata["crs"] or "") else metadata["crs"],
        has_truncated_names=is_shapefile,
    )


def read_datasets(paths: list[Path], selector: TableSelector) -> SourceTable:
    try:
        # pyogrio warns when it drops M values, which the import does not store.
        with warnings.catch_warnings(action="ignore", category=UserWarning):
            layers = [
                (path, name, geometry_type) for path in paths for name, geometry_type in pyogrio.list_layers(path)
            ]
            if not layers:
                raise InputError("The file holds no Shapefile or GeoPackage layer.")
            spatial_indexes = [index for index, (_, _, geometry_type) in enumerate(layers) if geometry_type]
            candidate_indexes = spatial_indexes or list(range(len(layers)))
            path, name, _ = layers[selector.select_source_index([layer[1] for layer in layers], candidate_indexes)]
            table = read_layer(path, name)
    except (DataLayerError, DataSourceError, ValueError) as error:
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
        except (BadZipFile, RuntimeError) as error:
            raise InputError(f"{path.name} is not a readable ZIP archive: {error}.") from None
        return read_datasets([path for path in paths if path.suffix.lower() in DATASET_SUFFIXES], selector)
