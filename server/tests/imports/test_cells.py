from datetime import date

import pytest

from caposaldo.imports.cells import build_choice_parser, parse_boolean, parse_text
from caposaldo.imports.dates import infer_date_order, parse_date
from caposaldo.imports.numbers import COMMA, POINT, infer_decimal_separators, parse_number
from caposaldo.imports.schemas import DateOrder
from caposaldo.imports.table import SourceColumn
from tests.support.factories import build_field


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1,5", 1.5),
        ("1.5", 1.5),
        ("1.234,5", 1234.5),
        ("1,234.5", 1234.5),
        ("1\xa0234,5", 1234.5),
        ("1.234.567", 1234567),
        ("0.123", 0.123),
        ("1.200E+03", 1200),
        ("\u22123,75", -3.75),
    ],
)
def test_unambiguous_number_needs_no_separator(text, expected):
    assert parse_number(text, None) == expected


@pytest.mark.parametrize("text", ["1.234", "1,234"])
def test_ambiguous_number_names_both_readings(text):
    with pytest.raises(ValueError, match=r"1\.234 or 1234; pass --decimal-separator"):
        parse_number(text, None)


@pytest.mark.parametrize("cell", ["NaN", "inf", "1e999", "12 bar", "1,2,3", "1_000", "15%", True, date(2024, 1, 5)])
def test_non_number_is_rejected(cell):
    with pytest.raises(ValueError, match="is not a number"):
        parse_number(cell, None)


@pytest.mark.parametrize(
    ("own_cells", "other_cells", "delimiter", "expected"),
    [
        (["1.234", "2,5"], ["11.05"], ";", COMMA),
        (["1.234"], ["11,05"], ";", COMMA),
        (["1.234"], [], ",", POINT),
        (["1.234"], [], ";", None),
        (["1.234"], ["11.05"], ";", None),
        (["1.234"], ["11,05"], ",", None),
        (["1.234", "2,5", "2.5"], [], None, None),
    ],
)
def test_decimal_separator_comes_from_the_column_then_the_table(own_cells, other_cells, delimiter, expected):
    column = SourceColumn("own", own_cells)

    assert infer_decimal_separators([column, SourceColumn("other", other_cells)], delimiter)[column] is expected


@pytest.mark.parametrize(
    "cell", ["2024-02-01", "01/02/2024", "1.2.2024", "2024/02/01", "01-feb-2024", "01/02/2024 10:30", date(2024, 2, 1)]
)
def test_date_is_read_day_first(cell):
    assert parse_date(cell, DateOrder.DAY_FIRST) == "2024-02-01"


@pytest.mark.parametrize("cell", ["01/02/24", "45352", 45352, "31/02/2024", "2024-01-31T23:00:00Z"])
def test_uncertain_or_impossible_date_is_rejected(cell):
    with pytest.raises(ValueError, match="is not a da"):
        parse_date(cell, DateOrder.DAY_FIRST)


def test_month_first_date_makes_the_others_ambiguous():
    with pytest.raises(ValueError, match="--date-order month-first"):
        parse_date("01/02/2024", infer_date_order(["01/02/2024", "12/25/2024"]))


def test_month_first_order_swaps_day_and_month():
    assert parse_date("01/02/2024", DateOrder.MONTH_FIRST) == "2024-01-02"


@pytest.mark.parametrize(
    ("cell", "expected"), [("Sì", True), ("SI'", True), ("VERO", True), (1.0, True), ("no", False), (False, False)]
)
def test_boolean_words(cell, expected):
    assert parse_boolean(cell) is expected


def test_whole_number_becomes_text_without_decimals():
    assert parse_text(20153.0) == "20153"


def test_decomposed_accents_are_composed():
    assert parse_text("Forli\u0300") == "Forlì"


@pytest.mark.parametrize("text", ["pillar", "PILLAR", "a colonna", "Pillar hydrant"])
def test_choice_matches_option_or_label(text):
    labels = {"pillar": {"it": "A colonna", "en": "Pillar hydrant"}}
    field = build_field("kind", "choice", options=["pillar", "wall"], option_labels=labels)

    assert build_choice_parser(field)(text) == "pillar"


def test_choice_keeps_punctuation_apart():
    assert build_choice_parser(build_field("class", "choice", options=["A+", "A-"]))("a-") == "A-"


def test_label_of_two_options_is_rejected():
    labels = {"a": {"it": "Altro", "en": "A"}, "b": {"it": "Altro", "en": "B"}}

    with pytest.raises(ValueError, match="can mean a or b"):
        build_choice_parser(build_field("kind", "choice", options=["a", "b"], option_labels=labels))("altro")
