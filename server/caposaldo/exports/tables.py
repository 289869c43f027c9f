"""Reads what an export holds from the database, as streams of Arrow batches."""

from collections.abc import Generator, Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, contextmanager
from dataclasses import dataclass
from typing import Any

import pyarrow as pa
import shapely
from psycopg import sql
from sqlmodel import Session

from caposaldo.core.database import get_driver_connection
from caposaldo.exports.columns import Column, ColumnType, build_columns, build_unique_name
from caposaldo.objects.projection import Projection
from caposaldo.objects.selection import build_layer_condition, count_objects
from caposaldo.projects.models import GeometryType, Layer

BATCH_ROW_COUNT = 5_000
ARROW_TYPES: dict[ColumnType, Any] = {
    "text": pa.string(),
    "choice": pa.string(),
    "number": pa.float64(),
    "integer": pa.int64(),
    "boolean": pa.bool_(),
    "date": pa.date32(),
    "timestamp": pa.timestamp("s", tz="UTC"),
}


@dataclass(frozen=True)
class ExportTable:
    name: str
    schema: pa.Schema
    row_count: int
    batches: Iterator[pa.RecordBatch]
    geometry_type: GeometryType | None = None
    """If set, the last column is the geometry as WKB in the export's coordinate system."""


def build_select_expression(column: Column) -> sql.Composable:
    """Select dates as Arrow stores them, in days or seconds since 1970, which spares a Python object for each."""
    match column.type:
        case "date":
            return sql.SQL("({})::date - date '1970-01-01'").format(column.expression)
        case "timestamp":
            return sql.SQL("floor(date_part('epoch', {}))::bigint").format(column.expression)
        case "number":
            return sql.SQL("({})::float8").format(column.expression)
        case _:
            return column.expression


def stream_batches(session: Session, query: sql.Composed, schema: pa.Schema) -> Generator[pa.RecordBatch]:
    with get_driver_connection(session).cursor(name="export", binary=True) as cursor, ThreadPoolExecutor(1) as executor:
        cursor.execute(query)
        # PostgreSQL prepares the next batch while the caller writes this one.
        next_rows = executor.submit(cursor.fetchmany, BATCH_ROW_COUNT)
        while rows := next_rows.result():
            next_rows = executor.submit(cursor.fetchmany, BATCH_ROW_COUNT)
            yield build_batch(rows, schema)


def build_batch(rows: Sequence[tuple[object, ...]], schema: pa.Schema) -> pa.RecordBatch:
    return pa.RecordBatch.from_struct_array(pa.array(rows, pa.struct(schema)))


def build_text_table(name: str, column_names: Sequence[str], rows: Sequence[tuple[object, ...]]) -> ExportTable:
    schema = pa.schema([(column_name, pa.string()) for column_name in column_names])
    return ExportTable(name, schema, len(rows), iter([build_batch(rows, schema)]))


def project_batch(batch: pa.RecordBatch, projection: Projection) -> pa.RecordBatch:
    if projection.is_wgs84:
        return batch
    geometries = projection.convert_from_wgs84(shapely.from_wkb(batch.columns[-1].to_numpy(zero_copy_only=False)))
    return pa.record_batch(
        [*batch.columns[:-1], pa.array(shapely.to_wkb(geometries), pa.binary())], schema=batch.schema
    )


@contextmanager
def open_layer_table(session: Session, layer: Layer, projection: Projection) -> Iterator[ExportTable]:
    """Leaving the block closes the table's database cursor, which must not outlive the transaction."""
    keys = [field.key for field in layer.fields]
    columns = [Column(build_unique_name("id", keys), "text", sql.SQL("id::text")), *build_columns(layer.fields)]
    schema = pa.schema(
        [(column.name, ARROW_TYPES[column.type]) for column in columns]
        + [(build_unique_name("geom", keys), pa.binary())]
    )
    condition = build_layer_condition(layer)
    query = sql.SQL("SELECT {}, ST_AsBinary(geometry) FROM feature_object WHERE {}").format(
        sql.SQL(", ").join(map(build_select_expression, columns)), condition
    )
    with closing(stream_batches(session, query, schema)) as stored_batches:
        batches = (project_batch(batch, projection) for batch in stored_batches)
        yield ExportTable(layer.key, schema, count_objects(session, condition), batches, layer.geometry_type)
