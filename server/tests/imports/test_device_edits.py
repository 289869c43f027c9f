"""A file is imported, a phone changes its object, and a file is imported again."""

import pytest
from openpyxl import load_workbook

from caposaldo.imports.identity import read_exported_objects
from caposaldo.imports.records import read_records
from caposaldo.imports.schemas import ImportOptions
from tests.support.api import create_object, delete_object, update_object
from tests.support.exchange import (
    export_file,
    find_row_errors,
    import_file,
    list_attributes,
    list_geometries,
    list_objects,
    write_text,
)
from tests.support.factories import EXTENT

HEADER = "code,pressure,couplings,x,y"
ORIGINAL_ROW = "A,4,,11.05,46.05"
MOVED_POINT = {"type": "Point", "coordinates": [11.06, 46.06]}


def set_exported_pressure(path, pressure):
    workbook = load_workbook(path)
    sheet = workbook["hydrants"]
    sheet.cell(2, [cell.value for cell in sheet[1]].index("pressure") + 1, pressure)
    workbook.save(path)


@pytest.fixture
def import_rows(session, hydrants, tmp_path):
    return lambda *rows, **options: import_file(
        session, hydrants, write_text(tmp_path / "sample.csv", HEADER, *rows), key_field="code", **options
    )


@pytest.fixture
def object_id(session, hydrants, import_rows):
    import_rows(ORIGINAL_ROW)
    return str(list_objects(session, hydrants)[0].id)


@pytest.fixture
def edit_on_phone(operator_client, hydrants, object_id):
    def edit_on_phone(changed_attributes, **overrides):
        attributes = {"code": "A", "pressure": 4} | changed_attributes
        update_object(operator_client, hydrants, object_id, 1, attributes=attributes, **overrides).raise_for_status()

    return edit_on_phone


@pytest.mark.parametrize("changed_attributes", [{"pressure": 5}, {"pressure": None}, {"couplings": 2}, {"code": "B"}])
def test_same_file_keeps_a_value_from_a_phone(session, hydrants, import_rows, edit_on_phone, changed_attributes):
    edit_on_phone(changed_attributes)

    import_rows(ORIGINAL_ROW)

    assert list_attributes(session, hydrants) == [{"code": "A", "pressure": 4} | changed_attributes]


def test_same_file_keeps_a_position_from_a_phone(session, hydrants, import_rows, edit_on_phone):
    edit_on_phone({}, geometry=MOVED_POINT)

    import_rows(ORIGINAL_ROW)

    assert list_geometries(session, hydrants)[0].wkt == "POINT (11.06 46.06)"


def test_same_file_does_not_create_an_object_deleted_on_a_phone(operator_client, import_rows, object_id):
    delete_object(operator_client, object_id, 1)

    assert import_rows(ORIGINAL_ROW).created_count == 0


def test_row_after_a_skipped_row_is_imported(session, hydrants, operator_client, import_rows, object_id):
    delete_object(operator_client, object_id, 1)

    import_rows(ORIGINAL_ROW, "B,6,,11.05,46.05")

    assert list_attributes(session, hydrants) == [{"code": "B", "pressure": 6}]


def test_skipped_row_is_counted_in_a_notice(operator_client, import_rows, object_id):
    delete_object(operator_client, object_id, 1)

    assert "deleted or given another key: 1" in import_rows(ORIGINAL_ROW).notices[0]


def test_value_that_the_object_never_had_does_not_replace_one_from_a_phone(
    session, hydrants, import_rows, edit_on_phone
):
    edit_on_phone({"pressure": 5})

    import_rows("A,4.5,,11.05,46.05")

    assert list_attributes(session, hydrants)[0]["pressure"] == 5


def test_position_that_the_object_never_had_does_not_replace_one_from_a_phone(
    session, hydrants, import_rows, edit_on_phone
):
    edit_on_phone({}, geometry=MOVED_POINT)

    import_rows("A,4,,11.07,46.07")

    assert list_geometries(session, hydrants)[0].wkt == "POINT (11.06 46.06)"


def test_empty_cell_does_not_clear_a_value_of_an_object_created_on_a_phone(
    session, hydrants, operator_client, import_rows
):
    create_object(operator_client, hydrants, attributes={"code": "A", "couplings": 2})

    import_rows(ORIGINAL_ROW)

    assert list_attributes(session, hydrants) == [{"code": "A", "couplings": 2, "pressure": 4}]


def test_value_that_replaced_one_from_a_phone_can_be_updated(session, hydrants, import_rows, edit_on_phone):
    edit_on_phone({"pressure": 5})
    import_rows("A,6,,11.05,46.05", overwrite_phone_edits=True)

    import_rows("A,7,,11.05,46.05")

    assert list_attributes(session, hydrants)[0]["pressure"] == 7


def test_corrected_export_replaces_the_value_that_it_showed(session, hydrants, edit_on_phone, tmp_path):
    edit_on_phone({"pressure": 15})
    path = export_file(session, [hydrants], tmp_path / "export.xlsx")
    set_exported_pressure(path, 1.5)

    import_file(session, hydrants, path, key_field="code")

    assert list_attributes(session, hydrants)[0]["pressure"] == 1.5


@pytest.mark.parametrize("suffix", [".csv", ".geojson", ".gpkg", ".xlsx"])
def test_every_export_format_carries_the_version_of_its_rows(session, hydrants, object_id, tmp_path, suffix):
    path = export_file(session, [hydrants], tmp_path / f"export{suffix}")

    records = read_records(path, hydrants.fields, [hydrants.key], EXTENT, ImportOptions())

    assert list(read_exported_objects(records, hydrants).values()) == [(object_id, 1)]


def test_corrected_export_keeps_a_value_synced_after_it(session, hydrants, edit_on_phone, tmp_path):
    path = export_file(session, [hydrants], tmp_path / "export.xlsx")
    set_exported_pressure(path, 1.5)
    edit_on_phone({"pressure": 5})

    import_file(session, hydrants, path, key_field="code")

    assert list_attributes(session, hydrants)[0]["pressure"] == 5


@pytest.mark.parametrize(("row_id", "version", "expected"), [("{}", "2", 6), ("17", "2", 5), ("{}", "new", 5)])
def test_version_column_counts_only_as_a_number_beside_the_objects_id(
    session, hydrants, edit_on_phone, object_id, tmp_path, row_id, version, expected
):
    edit_on_phone({"pressure": 5})
    path = write_text(tmp_path / "other.csv", "id,version,code,pressure", f"{row_id.format(object_id)},{version},A,6")

    import_file(session, hydrants, path, key_field="code")

    assert list_attributes(session, hydrants)[0]["pressure"] == expected


def test_new_value_in_an_outdated_row_is_applied(session, hydrants, import_rows, edit_on_phone):
    edit_on_phone({"pressure": 5})

    import_rows("A,4,3,11.05,46.05")

    assert list_attributes(session, hydrants) == [{"code": "A", "pressure": 5, "couplings": 3}]


def test_value_from_a_phone_survives_later_imports(session, hydrants, import_rows, edit_on_phone):
    edit_on_phone({"pressure": 5})
    import_rows("A,4,3,11.05,46.05")

    import_rows("A,4,1,11.05,46.05")

    assert list_attributes(session, hydrants)[0]["pressure"] == 5


def test_value_that_only_an_import_replaced_can_return(session, hydrants, import_rows, edit_on_phone):
    edit_on_phone({"couplings": 2})
    import_rows("A,7,2,11.05,46.05")

    import_rows("A,4,2,11.05,46.05")

    assert list_attributes(session, hydrants)[0]["pressure"] == 4


def test_overwrite_option_brings_back_the_value_of_the_file(session, hydrants, import_rows, edit_on_phone):
    edit_on_phone({"pressure": 5})

    import_rows(ORIGINAL_ROW, overwrite_phone_edits=True)

    assert list_attributes(session, hydrants)[0]["pressure"] == 4


def test_same_file_skips_the_objects_whose_keys_a_phone_swapped(session, hydrants, operator_client, import_rows):
    rows = (ORIGINAL_ROW, "B,9,,11.06,46.06")
    import_rows(*rows)
    first, second = (str(feature_object.id) for feature_object in list_objects(session, hydrants))
    update_object(operator_client, hydrants, first, 1, attributes={"code": "B", "pressure": 4}).raise_for_status()
    update_object(operator_client, hydrants, second, 1, attributes={"code": "A", "pressure": 9}).raise_for_status()

    assert import_rows(*rows).updated_count == 0


@pytest.fixture
def replace_on_phone(operator_client, hydrants, object_id):
    delete_object(operator_client, object_id, 1)
    create_object(operator_client, hydrants, attributes={"code": "A"}, geometry=MOVED_POINT)


@pytest.mark.usefixtures("replace_on_phone")
def test_row_of_a_deleted_object_does_not_fill_its_replacement(import_rows):
    assert import_rows(ORIGINAL_ROW).updated_count == 0


@pytest.mark.usefixtures("replace_on_phone")
def test_export_of_a_replacement_updates_it(session, hydrants, tmp_path):
    path = export_file(session, [hydrants], tmp_path / "export.xlsx")
    set_exported_pressure(path, 7)

    assert import_file(session, hydrants, path, key_field="code").updated_count == 1


@pytest.mark.usefixtures("object_id")
def test_duplicate_key_deleted_on_a_phone_does_not_skip_the_original(hydrants, operator_client, import_rows):
    delete_object(operator_client, create_object(operator_client, hydrants, attributes={"code": "A"}), 1)

    assert import_rows("A,6,,11.05,46.05").updated_count == 1


def test_export_with_a_changed_key_is_refused(session, hydrants, operator_client, tmp_path):
    create_object(operator_client, hydrants, attributes={"code": "IDR-41"})
    path = export_file(session, [hydrants], tmp_path / "export.csv")
    path.write_bytes(path.read_bytes().replace(b"IDR-41", b"IDR-0041"))

    errors = find_row_errors(session, hydrants, path, key_field="code")

    assert "key 'IDR-0041' differs from the key 'IDR-41'" in str(errors)


def test_file_fills_a_cleared_field_that_became_required(session, hydrants, import_rows, edit_on_phone):
    edit_on_phone({"pressure": None})
    hydrants.fields = [field.model_copy(update={"required": field.key == "pressure"}) for field in hydrants.fields]
    session.commit()

    import_rows("A,5,,11.05,46.05")

    assert list_attributes(session, hydrants) == [{"code": "A", "pressure": 5}]
