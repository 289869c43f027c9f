from uuid import UUID, uuid4

import pytest
from shapely import LineString, Point
from sqlalchemy import text
from sqlmodel import select

from caposaldo.objects.validation import find_object_errors
from caposaldo.objects.writing import Author, ConcurrentWriteError, ObjectWrite, write_objects
from caposaldo.tables import ObjectRevision
from tests.support.api import create_object, pull_page, update_object

OFFICE = Author("Office")


def build_bulk_write(code, object_id=None, base_version=None):
    return ObjectWrite(UUID(object_id) if object_id else uuid4(), base_version, Point(11, 46), {"code": code})


def test_bulk_write_creates_and_updates_in_one_call(operator_client, hydrants, session):
    object_id = create_object(operator_client, hydrants)

    write_objects(session, hydrants, [build_bulk_write("new"), build_bulk_write("changed", object_id, 1)], OFFICE)
    session.commit()

    versions = {item["attributes"]["code"]: item["serverVersion"] for item in pull_page(operator_client)["objects"]}
    assert versions == {"new": 1, "changed": 2}


def test_bulk_write_keeps_the_superseded_versions(operator_client, hydrants, session):
    object_id = create_object(operator_client, hydrants, attributes={"code": "old"})

    write_objects(session, hydrants, [build_bulk_write("changed", object_id, 1)], OFFICE)

    assert session.exec(select(ObjectRevision.attributes)).all() == [{"code": "old"}]


def test_bulk_write_can_be_paged(operator_client, hydrants, session):
    write_objects(session, hydrants, [build_bulk_write(str(index)) for index in range(5)], OFFICE)
    session.commit()

    assert len(pull_page(operator_client, limit=3)["objects"]) == 3


def test_bulk_write_does_not_overwrite_a_newer_version(operator_client, hydrants, session):
    object_id = create_object(operator_client, hydrants)
    update_object(operator_client, hydrants, object_id, 1)

    with pytest.raises(ConcurrentWriteError):
        write_objects(session, hydrants, [build_bulk_write("stale", object_id, 1)], OFFICE)


def test_first_import_does_not_scan_the_table_once_per_row(hydrants, session, engine):
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(text("VACUUM ANALYZE feature_object"))
    block_read_count = text("SELECT pg_stat_get_xact_blocks_fetched('feature_object'::regclass)")
    initial_count = session.scalar(block_read_count)

    write_objects(session, hydrants, [build_bulk_write(str(index)) for index in range(2000)], OFFICE)

    assert session.scalar(block_read_count) - initial_count < 5 * 2000


def test_validation_lists_every_error_of_every_row(hydrants):
    geometries = [Point(11, 46), LineString([(11, 46), (12, 47)]), Point(11, 95), Point()]
    attribute_rows = [{"code": "A"}, {"pressure": -1}, {"code": "C"}, {"code": "D"}]

    errors = find_object_errors(hydrants, geometries, attribute_rows)

    assert {index: [error.code for error in row_errors] for index, row_errors in errors.items()} == {
        1: ["geometryTypeMismatch", "required", "belowMinimum"],
        2: ["invalidCoordinate"],
        3: ["invalidCoordinate"],
    }
