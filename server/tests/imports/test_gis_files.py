from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from caposaldo.core.errors import InputError
from tests.support.exchange import (
    find_row_errors,
    import_file,
    list_attributes,
    list_geometries,
    write_dataset,
    write_geojson,
    write_text,
)
from tests.support.factories import build_field, create_layer

POINT = "POINT (11.05 46.05)"


def test_zipped_shapefile_in_a_directory_is_read(session, hydrants, tmp_path):
    write_dataset(tmp_path / "sample.shp", [POINT], {"CODE": ["A"], "PRESSURE": [1.5]})
    with ZipFile(tmp_path / "archive.zip", "w") as archive:
        for path in tmp_path.glob("sample.*"):
            archive.write(path, f"delivery/{path.name}")
        archive.writestr("__MACOSX/delivery/._sample.shp", "metadata")

    import_file(session, hydrants, tmp_path / "archive.zip")

    assert list_attributes(session, hydrants) == [{"code": "A", "pressure": 1.5}]


@pytest.mark.parametrize("encoding", ["CP1252", "UTF-8"])
@pytest.mark.parametrize("has_code_page", [True, False])
def test_shapefile_keeps_accents(session, hydrants, tmp_path, encoding, has_code_page):
    path = write_dataset(tmp_path / "sample.shp", [POINT], {"code": ["dell\u2019Unità €"]}, encoding=encoding)
    if not has_code_page:
        path.with_suffix(".cpg").unlink()

    import_file(session, hydrants, path)

    assert list_attributes(session, hydrants) == [{"code": "dell\u2019Unità €"}]


def test_truncated_shapefile_column_matches_its_field(session, project, tmp_path):
    layer = create_layer(session, project, "valves", fields=[build_field("last_inspection", "text")])

    import_file(session, layer, write_dataset(tmp_path / "sample.shp", [POINT], {"LAST_INSPE": ["May"]}))

    assert list_attributes(session, layer) == [{"last_inspection": "May"}]


def test_truncated_column_of_two_fields_is_not_guessed(session, project, tmp_path):
    fields = [build_field("inspection_date", "text"), build_field("inspection_result", "text")]
    layer = create_layer(session, project, "valves", fields=fields)
    path = write_dataset(tmp_path / "sample.shp", [POINT], {"inspection": ["a"], "inspecti_1": ["b"]})

    with pytest.raises(InputError, match="Ambiguous column names"):
        import_file(session, layer, path)


def test_shapefile_without_attribute_file_names_it(session, hydrants, tmp_path):
    path = write_dataset(tmp_path / "sample.shp", [POINT], {"code": ["A"]})
    path.with_suffix(".dbf").unlink()

    with pytest.raises(InputError, match=r"sample\.dbf is missing"):
        import_file(session, hydrants, path)


def test_several_layers_ask_for_one(session, hydrants, tmp_path):
    for name in ("north", "south"):
        path = write_dataset(tmp_path / "sample.gpkg", [POINT], {"code": [name]}, layer=name)

    with pytest.raises(InputError, match="--source-layer with one of: north, south"):
        import_file(session, hydrants, path)


def test_layer_with_the_target_name_is_selected(session, hydrants, tmp_path):
    for name in ("other", "Hydrants"):
        path = write_dataset(tmp_path / "sample.gpkg", [POINT], {"code": [name]}, layer=name)

    import_file(session, hydrants, path)

    assert list_attributes(session, hydrants) == [{"code": "Hydrants"}]


def test_one_part_multipolygon_is_unwrapped_with_its_hole(session, zones, tmp_path):
    rings = "((11 46, 11.1 46, 11.1 46.1, 11 46), (11.06 46.01, 11.08 46.01, 11.08 46.03, 11.06 46.01))"

    import_file(session, zones, write_dataset(tmp_path / "sample.gpkg", [f"MULTIPOLYGON ({rings})"], {"code": ["A"]}))

    assert list_geometries(session, zones)[0].wkt == f"POLYGON {rings}"


def test_z_is_dropped_with_a_notice(session, hydrants, tmp_path):
    geometry = {"type": "Point", "coordinates": [11.05, 46.05, 210]}

    result = import_file(session, hydrants, write_geojson(tmp_path / "a.geojson", {"code": "A"}, geometry=geometry))

    assert result.notices == ["Dropped the Z or M values of 1 geometries."]
    assert list_geometries(session, hydrants)[0].wkt == POINT


@pytest.mark.parametrize(
    ("wkt", "expected_cause"),
    [
        ("MULTIPOLYGON (((11 46, 11.1 46, 11 46.1, 11 46)), ((11.1 46.1, 11 46.2, 11.1 46.2, 11.1 46.1)))", "2 parts"),
        ("POLYGON ((11 46, 11.1 46.1, 11.1 46, 11 46.1, 11 46))", "crosses or touches itself"),
        ("POLYGON ((11 46, 11.1 46, 11.1 46.1))", "unreadable"),
        ("POLYGON EMPTY", "the position is missing"),
        (POINT, "does not match the layer's type"),
    ],
)
def test_unusable_geometry_is_a_row_error(session, zones, tmp_path, wkt, expected_cause):
    path = write_text(tmp_path / "a.csv", "code;WKT", f"A;{wkt}", "B;POLYGON ((11 46, 11.1 46, 11.1 46.1, 11 46))")

    [(_, column, cause)] = find_row_errors(session, zones, path)

    assert column == "WKT"
    assert expected_cause in cause


def test_curve_gets_its_cause(session, pipes, tmp_path):
    path = write_text(tmp_path / "a.csv", "code;wkt", "A;CIRCULARSTRING (11 46, 11.01 46.01, 11.02 46)")

    with pytest.raises(InputError, match="has curves"):
        import_file(session, pipes, path)


@pytest.mark.parametrize("suffix", [".gpkg", ".shp", ".zip", ".geojson", ".xlsx", ".xls"])
def test_damaged_or_unsupported_file_is_an_input_error(session, hydrants, tmp_path, suffix):
    with pytest.raises(InputError):
        import_file(session, hydrants, write_text(tmp_path / f"sample{suffix}", "not this format"))


@pytest.mark.parametrize(
    ("name", "member_name"), [("sample.zip", "sample.shp"), ("sample.xlsx", "[Content_Types].xml")]
)
def test_archive_with_damaged_compressed_data_gets_its_cause(session, hydrants, tmp_path, name, member_name):
    path = tmp_path / name
    with ZipFile(path, "w", ZIP_DEFLATED) as archive:
        archive.writestr(member_name, "content")
    # The compressed data follows the member's name, and 0xff is not a deflate block type.
    header, separator, data = path.read_bytes().partition(member_name.encode())
    path.write_bytes(header + separator + b"\xff" + data[1:])

    with pytest.raises(InputError, match=f"{name} is not a readable"):
        import_file(session, hydrants, path)


def test_nan_is_not_imported_as_text(session, hydrants, tmp_path):
    path = write_geojson(tmp_path / "sample.geojson", {"code": float("nan")})

    assert find_row_errors(session, hydrants, path) == [(1, "code", "'nan' is not text or a finite number")]
