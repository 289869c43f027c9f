from datetime import date

import pytest
from openpyxl.chart import BarChart

from caposaldo.core.errors import InputError
from tests.support.exchange import build_workbook, find_row_errors, import_file, list_attributes, save_workbook

HEADER = ["code", "pressure", "x", "y"]


@pytest.fixture
def path(tmp_path):
    return tmp_path / "sample.xlsx"


def test_typed_cells_below_a_title_are_read(session, hydrants, path):
    header = ["Code", "Pressure", "Inspected", "Accessible", "X", "Y"]
    rows = [["Hydrants 2024"], [], header, [20153, 1.234, date(2024, 2, 1), False, 11.05, 46.05]]

    import_file(session, hydrants, save_workbook(path, build_workbook(Data=rows)))

    assert list_attributes(session, hydrants) == [
        {"code": "20153", "pressure": 1.234, "inspected": "2024-02-01", "accessible": False}
    ]


@pytest.mark.parametrize(
    ("number_format", "expected"),
    [("00000", "00123"), ("00000;@", "00123"), ('"IDR-"0000', "IDR-0123"), (r"\A\-0000", "A-0123")],
)
def test_zero_padded_number_is_read_as_displayed(session, hydrants, path, number_format, expected):
    workbook = build_workbook(Data=[HEADER, [123, 1, 11, 46]])
    workbook["Data"]["A2"].number_format = number_format

    import_file(session, hydrants, save_workbook(path, workbook))

    assert list_attributes(session, hydrants)[0]["code"] == expected


def test_merged_cell_applies_to_each_of_its_rows(session, hydrants, path):
    workbook = build_workbook(Data=[HEADER, ["A", 4, 11, 46], ["B", None, 11, 46]])
    workbook["Data"].merge_cells("B2:B3")

    import_file(session, hydrants, save_workbook(path, workbook))

    assert [row["pressure"] for row in list_attributes(session, hydrants)] == [4, 4]


def test_formula_error_is_not_imported_as_text(session, hydrants, path):
    save_workbook(path, build_workbook(Data=[HEADER, ["#N/A", 1, 11, 46]]))

    assert find_row_errors(session, hydrants, path) == [(2, "code", "the cell holds the formula error #N/A")]


def test_formula_without_result_is_not_imported_as_empty(session, hydrants, path):
    save_workbook(path, build_workbook(Data=[HEADER, ["A", "=1+1", 11, 46]]))

    with pytest.raises(InputError, match="cell B2 has no result"):
        import_file(session, hydrants, path)


def test_notes_sheet_is_skipped(session, hydrants, path):
    workbook = build_workbook(Notes=[["Surveyed in May"]], Data=[HEADER, ["A", 1, 11, 46]])

    assert import_file(session, hydrants, save_workbook(path, workbook)).created_count == 1


def test_chart_sheet_is_skipped(session, hydrants, path):
    workbook = build_workbook(Data=[HEADER, ["A", 1, 11, 46]])
    workbook.create_chartsheet("Chart", 0).add_chart(BarChart())

    assert import_file(session, hydrants, save_workbook(path, workbook)).created_count == 1


def test_several_data_sheets_ask_for_one(session, hydrants, path):
    workbook = build_workbook(North=[HEADER, ["N", 1, 11, 46]], South=[HEADER, ["S", 1, 11, 46]])

    with pytest.raises(InputError, match="--source-layer with one of: North, South"):
        import_file(session, hydrants, save_workbook(path, workbook))


def test_source_layer_selects_the_sheet(session, hydrants, path):
    workbook = build_workbook(North=[HEADER, ["N", 1, 11, 46]], South=[HEADER, ["S", 1, 11, 46]])

    import_file(session, hydrants, save_workbook(path, workbook), source_layer="south")

    assert [row["code"] for row in list_attributes(session, hydrants)] == ["S"]


def test_chart_sheet_without_a_chart_gives_an_input_error(session, hydrants, path):
    workbook = build_workbook(Data=[HEADER, ["A", 4, 11, 46]])
    workbook.create_chartsheet()

    with pytest.raises(InputError, match="not a readable XLSX"):
        import_file(session, hydrants, save_workbook(path, workbook))
