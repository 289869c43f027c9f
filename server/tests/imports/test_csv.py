import pytest

from caposaldo.core.errors import InputError
from caposaldo.projects.fields import FieldDefinition
from tests.support.exchange import find_row_errors, import_file, list_attributes, list_geometries, write_text
from tests.support.factories import build_field, create_layer

EXPECTED = {"code": "007 città €", "pressure": 1.5, "inspected": "2024-02-01", "accessible": True}
ITALIAN_LINES = [
    "Idranti della città;;;;;",
    ";;;;;",
    "CODE;Pressure ;inspected;accessible;LONG_X_4326;LAT_Y_4326",
    "007 città €;1,5;01/02/2024;sì;11,05;46,05",
    ";;;;;",
]
CLEAN_LINES = ["code,pressure,inspected,accessible,longitude,latitude", "007 città €,1.5,2024-02-01,true,11.05,46.05"]


@pytest.fixture
def path(tmp_path):
    return tmp_path / "sample.csv"


@pytest.mark.parametrize(
    ("lines", "encoding"),
    [
        (CLEAN_LINES, "utf-8"),
        (CLEAN_LINES, "utf-8-sig"),
        ([line.replace(",", "\t") for line in CLEAN_LINES], "utf-16"),
        (ITALIAN_LINES, "cp1252"),
        (["sep=;", *ITALIAN_LINES[2:]], "utf-8"),
    ],
)
def test_office_file_gives_the_same_object_as_a_clean_one(session, hydrants, path, lines, encoding):
    import_file(session, hydrants, write_text(path, *lines, encoding=encoding))

    assert list_attributes(session, hydrants) == [EXPECTED]
    assert list_geometries(session, hydrants)[0].wkt == "POINT (11.05 46.05)"


@pytest.mark.parametrize("delimiter", [",", ";"])
def test_column_matches_a_label_that_has_punctuation(session, project, path, delimiter):
    field = FieldDefinition(key="height", label={"it": "Altezza (m), stimata", "en": "Height"}, type="number")
    layer = create_layer(session, project, "trees", fields=[field])
    lines = [delimiter.join(row) for row in (['"ALTEZZA (m), stimata"', "x", "y"], ["7", "11", "46"])]

    import_file(session, layer, write_text(path, *lines))

    assert list_attributes(session, layer) == [{"height": 7}]


def test_every_invalid_row_is_listed_with_its_spreadsheet_number(session, hydrants, path):
    write_text(path, "Title", "code,pressure,x,y", "A,high,11,46", "", "B,1,11,46", ",17,11,46", "D,1,,46", "E,1,,")

    assert find_row_errors(session, hydrants, path) == [
        (3, "pressure", "'high' is not a number"),
        (6, "code", "field code is required"),
        (6, "pressure", "value 17 of field pressure is above the maximum 16"),
        (7, "x", "the coordinate is missing"),
        (8, "x, y", "the position is missing"),
    ]


def test_one_invalid_row_stores_nothing(session, hydrants, path):
    find_row_errors(session, hydrants, write_text(path, "code,kind,x,y", "A,pillar,11,46", "B,roof,11,46"))

    assert list_attributes(session, hydrants) == []


def test_decimal_separator_option_settles_an_ambiguous_number(session, hydrants, path):
    write_text(path, "code;pressure;wkt", "A;1.234;POINT (11 46)")

    import_file(session, hydrants, path, decimal_separator=".")

    assert list_attributes(session, hydrants)[0]["pressure"] == 1.234


def test_unquoted_delimiter_does_not_shift_values(session, hydrants, path):
    [(row_number, _, cause)] = find_row_errors(session, hydrants, write_text(path, "x,y,code,pressure", "11,46,A,1,5"))

    assert row_number == 2
    assert "more values than the header" in cause


def test_exported_system_column_does_not_fill_the_field_of_its_name(session, project, path):
    layer = create_layer(session, project, "meters", fields=[build_field("version", "text")])

    import_file(session, layer, write_text(path, "_version,x,y", "3,11,46"))

    assert list_attributes(session, layer) == [{}]


def test_text_in_another_encoding_is_refused(session, hydrants, path):
    with pytest.raises(InputError, match="Save it again as UTF-8"):
        import_file(session, hydrants, write_text(path, "code,x,y", "Forlì,11,46", encoding="cp850"))


def test_text_in_two_encodings_is_refused(session, hydrants, path):
    path.write_bytes("code,x,y\ncittà,11,46\n".encode() + "Forlì,11,46\n".encode("cp1252"))

    with pytest.raises(InputError, match="mixes UTF-8 and Windows-1252"):
        import_file(session, hydrants, path)


def test_text_constant_formula_gives_its_text(session, hydrants, path):
    import_file(session, hydrants, write_text(path, "code;x;y", '="007";11;46'))

    assert list_attributes(session, hydrants) == [{"code": "007"}]


def test_code_that_excel_rounded_is_a_row_error(session, hydrants, path):
    [(_, _, cause)] = find_row_errors(session, hydrants, write_text(path, "code;x;y", "1,23457E+11;11;46"))

    assert "Excel has rounded" in cause


def test_unknown_column_is_named_in_a_notice(session, hydrants, path):
    result = import_file(session, hydrants, write_text(path, "code,colour,x,y", "A,red,11,46"))

    assert result.notices == ["Ignored columns that match no field: colour."]


@pytest.mark.parametrize(
    ("lines", "message"),
    [
        ([""], "The file is empty"),
        (["code,x,y"], "no rows to import"),
        (["A,11,46"], "No header"),
        (["kind,x,y", "pillar,11,46"], "No column for the field code"),
        (["code,kind", "A,pillar"], "Pass --x-field and --y-field"),
        (["code,wkt", 'A,"LINESTRING (11 46, 11.1 46)"'], "holds linestring geometries, but the destination needs p"),
        (["code,code,x,y", "A,B,11,46"], "Ambiguous column names"),
        (["code,x,y,lon,lat", "A,1,2,11,46"], "Several columns could hold the position: x, lon"),
        (["x,y,code", '11,46,"A', "11,46,B"], "Row 2 has a misplaced quote"),
    ],
)
def test_unusable_file_gets_its_cause(session, hydrants, path, lines, message):
    with pytest.raises(InputError, match=message):
        import_file(session, hydrants, write_text(path, *lines))
