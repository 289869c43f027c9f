import csv
from datetime import UTC, date, datetime, timedelta
from zipfile import ZipFile

import pyogrio
import pytest
from openpyxl import load_workbook

from caposaldo.cli.main import run_command
from caposaldo.core.database import create_session, get_driver_connection
from caposaldo.core.errors import InputError
from caposaldo.exports.service import begin_snapshot, export_objects
from tests.support.api import build_image, create_id, create_object, delete_object, push_relation, upload_photo
from tests.support.exchange import export_file, read_dataset_rows

pytestmark = pytest.mark.usefixtures("command_environment")


def test_command_exports_every_layer(hydrants, pipes, tmp_path):
    assert run_command(["object", "export", "water", str(tmp_path / "all.gpkg")]) == 0
    assert dict(pyogrio.list_layers(tmp_path / "all.gpkg").tolist()) == {
        "hydrants": "Point",
        "pipes": "LineString",
        "relations": None,
    }


@pytest.mark.parametrize("name", ["export.gpkg", "export.csv"])
def test_columns_are_typed_even_without_values(session, hydrants, operator_client, tmp_path, name):
    create_object(operator_client, hydrants)

    schema = pyogrio.read_arrow(export_file(session, [hydrants], tmp_path / name), layer=0)[1].schema

    types = [str(schema.field(key).type) for key in ("code", "pressure", "couplings", "inspected", "accessible")]
    assert types == ["string", "double", "int64", "date32[day]", "bool"]


def test_row_has_id_author_date_and_gps_accuracy(session, hydrants, operator_client, tmp_path):
    object_id = create_object(operator_client, hydrants, gpsAccuracyMeters=2.5)

    [row] = read_dataset_rows(export_file(session, [hydrants], tmp_path / "export.gpkg"), "hydrants")

    assert (row["id"], row["created_by"], row["placed_by_gps"], row["gps_accuracy_m"]) == (object_id, "Olga", True, 2.5)
    assert abs(row["updated_at"] - datetime.now(UTC)) < timedelta(minutes=10)


@pytest.mark.parametrize("name", ["export.gpkg", "export.xlsx", "export.csv"])
def test_every_batch_is_written(session, hydrants, operator_client, tmp_path, monkeypatch, name):
    monkeypatch.setattr("caposaldo.exports.tables.BATCH_ROW_COUNT", 2)
    object_ids = [create_object(operator_client, hydrants) for _ in range(5)]

    rows = read_dataset_rows(export_file(session, [hydrants], tmp_path / name), layer=0)

    assert sorted(row["id"] for row in rows) == sorted(object_ids)


def test_deleted_object_is_left_out(session, hydrants, operator_client, tmp_path):
    delete_object(operator_client, create_object(operator_client, hydrants), 1)

    assert read_dataset_rows(export_file(session, [hydrants], tmp_path / "export.gpkg"), "hydrants") == []


def test_relations_list_each_live_pair_once(session, hydrants, pipes, operator_client, tmp_path):
    hydrant_id = create_object(operator_client, hydrants, attributes={"code": "H"})
    pipe_id, deleted_id = (create_object(operator_client, pipes, attributes={"code": "P"}) for _ in range(2))
    for target_id in (pipe_id, pipe_id, deleted_id):
        push_relation(operator_client, hydrant_id, target_id).raise_for_status()
    delete_object(operator_client, deleted_id, 1)

    rows = read_dataset_rows(export_file(session, [hydrants], tmp_path / "export.gpkg"), "relations")

    assert [tuple(row.values()) for row in rows] == [("hydrants", hydrant_id, "H", "pipes", pipe_id, "P")]


@pytest.mark.parametrize("text", ["=1+1", "007"])
def test_workbook_cell_stays_text(session, hydrants, operator_client, tmp_path, text):
    create_object(operator_client, hydrants, attributes={"code": text})

    cell = load_workbook(export_file(session, [hydrants], tmp_path / "export.xlsx"))["hydrants"]["B2"]

    assert (cell.value, cell.data_type) == (text, "s")


def test_gdal_reads_the_workbook_with_its_types(session, hydrants, operator_client, tmp_path):
    create_object(operator_client, hydrants, attributes={"code": "007", "pressure": 1.5, "inspected": "2024-02-01"})

    [row] = read_dataset_rows(export_file(session, [hydrants], tmp_path / "export.xlsx"), "hydrants")

    assert (row["code"], row["pressure"], row["inspected"]) == ("007", 1.5, date(2024, 2, 1))


@pytest.mark.parametrize(
    ("text", "expected"),
    [("=1+1", "'=1+1"), ("a;=1+1;@b", "a;'=1+1;'@b"), ("a\n+1", "a\n'+1"), ("\t=1", "'\t=1"), ("a-1=b", "a-1=b")],
)
def test_csv_text_is_not_a_formula(session, hydrants, operator_client, tmp_path, text, expected):
    create_object(operator_client, hydrants, attributes={"code": text})

    with export_file(session, [hydrants], tmp_path / "export.csv").open(encoding="utf-8-sig", newline="") as file:
        assert next(csv.DictReader(file))["code"] == expected


def test_archive_holds_each_photo_at_its_listed_path(session, hydrants, operator_client, tmp_path):
    photo_id, content = create_id(), build_image()
    object_id = create_object(operator_client, hydrants, attachmentIds=[photo_id])
    upload_photo(operator_client, content, localId=photo_id, objectLocalId=object_id).raise_for_status()

    with ZipFile(export_file(session, [hydrants], tmp_path / "export.zip")) as archive:
        [row] = read_dataset_rows(archive.extract("export.gpkg", tmp_path), "photos")
        assert (row["object_id"], archive.read(row["path"])) == (object_id, content)


def test_photo_that_is_not_uploaded_is_reported(hydrants, operator_client, tmp_path, capsys):
    create_object(operator_client, hydrants, attachmentIds=[create_id()])

    run_command(["object", "export", "water", str(tmp_path / "export.zip")])

    assert "missing from MEDIA_URL, listed without a path: 1" in capsys.readouterr().out


def test_archive_is_refused_if_media_url_has_no_photo(session, hydrants, operator_client, tmp_path, monkeypatch):
    create_object(operator_client, hydrants, attachmentIds=[upload_photo(operator_client).json()["localId"]])
    monkeypatch.setenv("MEDIA_URL", str(tmp_path / "absent"))

    with pytest.raises(InputError, match="MEDIA_URL has none of the 1 uploaded photos"):
        export_file(session, [hydrants], tmp_path / "export.zip")


def test_unknown_media_url_protocol_gives_one_line(hydrants, tmp_path, monkeypatch, capsys):
    monkeypatch.setenv("MEDIA_URL", "unknown://photos")

    run_command(["object", "export", "water", str(tmp_path / "export.zip")])

    assert capsys.readouterr().err.startswith("Error: environment variable MEDIA_URL is invalid")


def test_sync_during_the_export_does_not_enter_it(engine, hydrants, pipes, operator_client, tmp_path):
    create_object(operator_client, hydrants)

    with create_session(engine) as session:
        begin_snapshot(session)
        path = tmp_path / "export.gpkg"
        export_objects(session, [hydrants, pipes], path, "EPSG:4326", lambda *_: create_object(operator_client, pipes))

    assert read_dataset_rows(path, "pipes") == []


def test_failed_export_leaves_the_earlier_file_and_no_other(session, pipes, operator_client, tmp_path):
    coordinates = [[11 + index / 7e5, 46.012345678] for index in range(2000)]
    create_object(operator_client, pipes, geometry={"type": "LineString", "coordinates": coordinates})
    path = tmp_path / "export.xlsx"
    path.write_text("earlier export")

    with pytest.raises(InputError, match="exceeds Excel's limit"):
        export_file(session, [pipes], path)

    assert [(entry, entry.read_text()) for entry in tmp_path.iterdir()] == [(path, "earlier export")]


def test_error_while_gdal_writes_keeps_its_type_and_leaves_no_file(engine, hydrants, operator_client, tmp_path):
    create_object(operator_client, hydrants)

    def fail_progress(*_):
        raise InputError("interrupted")

    with create_session(engine) as session, pytest.raises(InputError, match=r"^interrupted$"):
        export_objects(session, [hydrants], tmp_path / "export.gpkg", "EPSG:4326", fail_progress)

    assert list(tmp_path.iterdir()) == []


def test_failed_export_closes_its_database_cursor(session, hydrants, operator_client, tmp_path):
    create_object(operator_client, hydrants)

    def fail_progress(*_):
        raise InputError("interrupted")

    with pytest.raises(InputError):
        export_objects(session, [hydrants], tmp_path / "export.gpkg", "EPSG:4326", fail_progress)

    assert get_driver_connection(session).execute("SELECT name FROM pg_cursors").fetchall() == []


@pytest.mark.parametrize(
    ("name", "message"),
    [
        ("export.csv", "Pass --layer with one of: hydrants, pipes"),
        ("export.dxf", "End its name with one of"),
        ("absent/export.gpkg", "Cannot write"),
    ],
)
def test_unusable_output_gets_its_cause(session, hydrants, pipes, tmp_path, name, message):
    with pytest.raises(InputError, match=message):
        export_file(session, [hydrants, pipes], tmp_path / name)
