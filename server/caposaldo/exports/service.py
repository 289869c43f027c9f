"""Exports layers to a file whose extension chooses the format."""

from collections.abc import Callable, Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass, field, replace
from pathlib import Path
from pkgutil import resolve_name
from tempfile import TemporaryDirectory
from zipfile import ZIP_DEFLATED, ZipFile

import pyarrow as pa
from sqlmodel import Session

from caposaldo.core.errors import InputError
from caposaldo.core.settings import StorageSettings, load_settings
from caposaldo.exports.columns import build_unique_name
from caposaldo.exports.relations import read_relation_table
from caposaldo.exports.tables import ExportTable, open_layer_table
from caposaldo.objects.projection import Projection
from caposaldo.projects.models import Layer

# Writers load on demand, because GDAL and openpyxl each take as long to load as 10,000 objects take to export.
WRITER_NAMES = {
    ".gpkg": "gdal_writer:write_geopackage",
    ".xlsx": "workbook_writer:write_workbook",
    ".geojson": "gdal_writer:write_geojson",
    ".csv": "csv_writer:write_csv",
}
SINGLE_TABLE_SUFFIXES = (".geojson", ".csv")
SUFFIXES = (*WRITER_NAMES, ".zip")


@dataclass
class ExportResult:
    paths: list[Path] = field(default_factory=list)
    row_counts: dict[str, int] = field(default_factory=dict)
    missing_photo_count: int = 0


def load_writer(suffix: str) -> Callable[..., None]:
    writer: Callable[..., None] = resolve_name(f"caposaldo.exports.{WRITER_NAMES[suffix]}")
    return writer


def begin_snapshot(session: Session) -> None:
    """Make every read of the session's next transaction see the same moment. Call it before the first query."""
    session.connection(execution_options={"isolation_level": "REPEATABLE READ", "postgresql_readonly": True})


@contextmanager
def stage_output(output_path: Path, result: ExportResult) -> Iterator[Path]:
    """Yield a temporary path. Its directory's files replace those beside `output_path` only on success."""
    try:
        with TemporaryDirectory(dir=output_path.parent, prefix=".export-") as directory:
            yield Path(directory, output_path.name)
            result.paths = [
                path.replace(output_path.with_name(path.name)) for path in sorted(Path(directory).iterdir())
            ]
    except OSError as error:
        raise InputError(f"Cannot write {output_path}: {error.strerror or error}.") from None


def track_progress(tables: list[ExportTable], report_progress: Callable[[int, int], None]) -> list[ExportTable]:
    total_count = sum(table.row_count for table in tables)
    completed_count = 0

    def count_batch(batch: pa.RecordBatch) -> pa.RecordBatch:
        nonlocal completed_count
        completed_count += len(batch)
        report_progress(completed_count, total_count)
        return batch

    return [replace(table, batches=map(count_batch, table.batches)) for table in tables]


def validate_request(layers: list[Layer], output_path: Path, projection: Projection) -> None:
    suffix = output_path.suffix.lower()
    if suffix not in SUFFIXES:
        raise InputError(f"Cannot export to {output_path.name}. End its name with one of: {', '.join(SUFFIXES)}.")
    if not layers:
        raise InputError("The project has no layers to export.")
    if suffix in SINGLE_TABLE_SUFFIXES and len(layers) > 1:
        layer_keys = ", ".join(layer.key for layer in layers)
        raise InputError(f"A {suffix} file holds one layer. Pass --layer with one of: {layer_keys}.")
    if suffix == ".geojson" and not projection.is_wgs84 and projection.crs.to_epsg() is None:
        raise InputError("GeoJSON names its coordinate system by EPSG code. Pass one as --crs, or export to .gpkg.")


def write_archive(
    session: Session, path: Path, layers: list[Layer], tables: list[ExportTable], projection: Projection
) -> tuple[ExportTable, int]:
    """Write a ZIP of the photos and a GeoPackage. Return the table of photos, and how many have no file."""
    from caposaldo.core.storage import MediaStorage
    from caposaldo.exports.photos import archive_photos

    storage = MediaStorage(load_settings(StorageSettings).media_url)
    table_name = build_unique_name("photos", [layer.key for layer in layers])
    geopackage_path = path.with_suffix(".gpkg")
    with ZipFile(path, "w") as archive:
        photo_table, missing_count = archive_photos(session, storage, layers, archive, table_name)
        load_writer(".gpkg")(geopackage_path, [*tables, photo_table], projection)
        archive.write(geopackage_path, geopackage_path.name, ZIP_DEFLATED, compresslevel=1)
    geopackage_path.unlink()
    return photo_table, missing_count


def export_objects(
    session: Session, layers: list[Layer], output_path: Path, crs: str, report_progress: Callable[[int, int], None]
) -> ExportResult:
    """Export the live objects of one project's `layers`, and their relations."""
    projection = Projection(crs)
    validate_request(layers, output_path, projection)
    suffix = output_path.suffix.lower()
    layer_keys = [layer.key for layer in layers]

    result = ExportResult()
    with stage_output(output_path, result) as path, ExitStack() as stack:
        tables = [stack.enter_context(open_layer_table(session, layer, projection)) for layer in layers]
        tables.append(read_relation_table(session, build_unique_name("relations", layer_keys), layers))
        tables = track_progress(tables, report_progress)
        if suffix in SINGLE_TABLE_SUFFIXES:
            load_writer(suffix)(path, tables[0], projection)
            load_writer(".csv")(path.with_suffix(".relations.csv"), tables[1], projection)
        elif suffix in WRITER_NAMES:
            load_writer(suffix)(path, tables, projection)
        else:
            photo_table, result.missing_photo_count = write_archive(session, path, layers, tables, projection)
            tables.append(photo_table)
    result.row_counts = {table.name: table.row_count for table in tables}
    return result
