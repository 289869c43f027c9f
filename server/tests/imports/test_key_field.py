import pytest

from caposaldo.core.errors import InputError
from tests.support.api import create_id, create_object
from tests.support.exchange import (
    find_row_errors,
    import_file,
    list_attributes,
    list_geometries,
    list_objects,
    write_geojson,
    write_text,
)

STORED = {"code": "A", "kind": "pillar", "pressure": 4}


@pytest.fixture
def photo_id():
    return create_id()


@pytest.fixture
def import_lines(session, hydrants, operator_client, photo_id, tmp_path):
    """Imports CSV lines by `code` into a layer that holds one object from a phone, whose values they may replace."""
    create_object(operator_client, hydrants, attributes=STORED, attachmentIds=[photo_id], gpsAccuracyMeters=3)
    return lambda *lines, **options: import_file(
        session,
        hydrants,
        write_text(tmp_path / "sample.csv", *lines),
        key_field="code",
        overwrite_phone_edits=True,
        **options,
    )


def test_known_key_updates_its_object(session, hydrants, import_lines):
    result = import_lines("code,pressure,x,y", "A,5,11.05,46.05")

    assert (result.created_count, result.updated_count) == (0, 1)
    assert [(item.attributes["pressure"], item.version) for item in list_objects(session, hydrants)] == [(5, 2)]


def test_new_key_beside_a_known_one_creates_an_object(session, hydrants, import_lines):
    result = import_lines("code,pressure,x,y", "A,5,11.05,46.05", "B,6,11.05,46.05")

    assert result.created_count == 1
    assert list_attributes(session, hydrants)[1] == {"code": "B", "pressure": 6}


def test_unchanged_row_keeps_its_version(session, hydrants, import_lines):
    result = import_lines("code,pressure,inspected,x,y", "A,4.0,,11.05000001,46.05")

    assert result.unchanged_count == 1
    assert list_objects(session, hydrants)[0].version == 1


def test_field_and_position_that_the_file_lacks_are_kept(session, hydrants, import_lines):
    import_lines("code,pressure", "A,5")

    assert list_attributes(session, hydrants) == [STORED | {"pressure": 5}]
    assert list_geometries(session, hydrants)[0].wkt == "POINT (11.05 46.05)"


def test_property_that_one_feature_omits_is_kept(session, hydrants, import_lines, tmp_path):
    path = write_geojson(tmp_path / "sample.geojson", {"code": "A"}, {"code": "B", "pressure": 6})

    import_file(session, hydrants, path, key_field="code", overwrite_phone_edits=True)

    assert list_attributes(session, hydrants)[0] == STORED


def test_empty_cell_clears_the_value_with_a_notice(session, hydrants, import_lines):
    result = import_lines("code,pressure", "A,")

    assert list_attributes(session, hydrants)[0]["pressure"] is None
    assert "clears a stored value: 1" in result.notices[0]


def test_update_keeps_photos_and_gps_accuracy(session, hydrants, import_lines, photo_id):
    import_lines("code,pressure,x,y", "A,5,11.05,46.05")

    [stored] = list_objects(session, hydrants)
    assert (list(map(str, stored.attachment_ids)), stored.gps_accuracy_meters) == ([photo_id], 3)


def test_moved_object_loses_its_gps_accuracy(session, hydrants, import_lines):
    import_lines("code,x,y", "A,11.06,46.05")

    assert list_objects(session, hydrants)[0].gps_accuracy_meters is None


def test_dry_run_counts_without_writing(session, hydrants, import_lines):
    result = import_lines("code,pressure", "A,5", dry_run=True)

    assert result.updated_count == 1
    assert list_attributes(session, hydrants) == [STORED]


def test_repeated_or_empty_key_is_a_row_error(session, hydrants, tmp_path):
    path = write_text(tmp_path / "sample.csv", "code,x,y", "A,11,46", "A,11,46", ",11,46")

    assert find_row_errors(session, hydrants, path, key_field="code") == [
        (3, "code", "key 'A' is also in row 2"),
        (4, "code", "the key field has no value"),
    ]


def test_key_of_several_stored_objects_is_a_row_error(session, hydrants, operator_client, tmp_path):
    for _ in range(2):
        create_object(operator_client, hydrants, attributes=STORED)
    path = write_text(tmp_path / "sample.csv", "code,pressure", "A,5")

    [(_, _, cause)] = find_row_errors(session, hydrants, path, key_field="code")

    assert "belongs to several stored objects" in cause


def test_unknown_key_field_lists_the_fields(session, hydrants, tmp_path):
    with pytest.raises(InputError, match="not a field of the layer: code, kind"):
        import_file(session, hydrants, write_text(tmp_path / "a.csv", "code,x,y", "A,11,46"), key_field="serial")


def test_same_file_without_a_key_field_is_refused(session, hydrants, tmp_path):
    path = write_text(tmp_path / "sample.csv", "code,pressure,x,y", "A,,11.0123456789012,46")
    import_file(session, hydrants, path)

    with pytest.raises(InputError, match="same position and values: 1, from row 2"):
        import_file(session, hydrants, path)


def test_other_values_at_a_stored_position_are_added_without_a_key_field(session, hydrants, tmp_path):
    import_file(session, hydrants, write_text(tmp_path / "first.csv", "code,x,y", "A,11,46"))

    result = import_file(session, hydrants, write_text(tmp_path / "second.csv", "code,x,y", "B,11,46"))

    assert result.created_count == 1


def test_row_that_ends_early_keeps_the_stored_values(session, hydrants, import_lines):
    import_lines("code,x,y,pressure", "A,11.05,46.05")

    assert list_attributes(session, hydrants) == [STORED]


def test_row_that_ends_before_its_position_keeps_the_stored_one(import_lines):
    result = import_lines("code,pressure,x,y", "A,4")

    assert result.updated_count == 0
