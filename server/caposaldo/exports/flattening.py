"""Replaces a table's geometry with columns that a spreadsheet can hold."""

import pyarrow as pa
import shapely

from caposaldo.exports.columns import build_unique_name
from caposaldo.exports.tables import ExportTable
from caposaldo.objects.projection import Projection


def flatten_geometry(table: ExportTable, projection: Projection) -> ExportTable:
    """Give points two coordinate columns and other geometries a WKT column. Name any system but WGS 84 in `crs`."""
    if table.geometry_type is None:
        return table
    is_point = table.geometry_type == "point"
    axis_names = ("longitude", "latitude") if projection.is_wgs84 else ("x", "y")
    added = [(name, pa.float64()) for name in axis_names] if is_point else [("wkt", pa.string())]
    if not projection.is_wgs84:
        added.append(("crs", pa.string()))
    fields = list(table.schema)[:-1]
    names = [field.name for field in fields]
    schema = pa.schema(fields + [pa.field(build_unique_name(name, names), data_type) for name, data_type in added])
    crs_name = projection.crs.to_string()

    def flatten_batch(batch: pa.RecordBatch) -> pa.RecordBatch:
        geometries = shapely.from_wkb(batch.columns[-1].to_numpy(zero_copy_only=False))
        if is_point:
            columns = list(shapely.get_coordinates(geometries).round(projection.decimal_count).T)
        else:
            columns = [shapely.to_wkt(geometries, rounding_precision=projection.decimal_count)]
        if not projection.is_wgs84:
            columns.append(pa.repeat(crs_name, len(batch)))
        return pa.record_batch(batch.columns[:-1] + columns, schema=schema)

    return ExportTable(table.name, schema, table.row_count, map(flatten_batch, table.batches))
