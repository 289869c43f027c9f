"""Writes GeoPackage and GeoJSON through GDAL."""

from collections.abc import Iterator
from pathlib import Path

import pyarrow as pa
import pyogrio
from pyogrio.errors import DataLayerError, DataSourceError

from caposaldo.exports.columns import build_unique_name
from caposaldo.exports.tables import ExportTable
from caposaldo.objects.geometry import GEOJSON_TYPES
from caposaldo.objects.projection import Projection


def write_layer(path: Path, table: ExportTable, projection: Projection, driver: str, **options: str) -> None:
    geometry_arguments = {}
    if table.geometry_type:
        geometry_arguments = {
            "geometry_name": table.schema.names[-1],
            "geometry_type": GEOJSON_TYPES[table.geometry_type],
            "crs": projection.crs.to_wkt(),
        }
    read_errors: list[BaseException] = []

    def read_batches() -> Iterator[pa.RecordBatch]:
        # pyogrio replaces an error of the stream, such as a lost connection, with one that does not name the cause.
        try:
            yield from table.batches
        except (Exception, KeyboardInterrupt) as error:
            read_errors.append(error)

    batches = pa.RecordBatchReader.from_batches(table.schema, read_batches())
    try:
        pyogrio.write_arrow(batches, path, layer=table.name, driver=driver, **geometry_arguments, **options)
    except (DataLayerError, DataSourceError) as error:
        raise OSError(str(error)) from error
    if read_errors:
        raise read_errors[0]


def write_geopackage(path: Path, tables: list[ExportTable], projection: Projection) -> None:
    for table in tables:
        names = table.schema.names
        # QGIS builds on a GDAL before 3.7 warn about version 1.4, the default.
        write_layer(
            path, table, projection, "GPKG", VERSION="1.3", FID=build_unique_name("fid", names), GEOMETRY_NAME=names[-1]
        )


def write_geojson(path: Path, table: ExportTable, projection: Projection) -> None:
    decimal_count = str(projection.decimal_count)
    write_layer(path, table, projection, "GeoJSON", COORDINATE_PRECISION=decimal_count, AUTODETECT_JSON_STRINGS="NO")
