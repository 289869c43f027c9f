"""Converts cells into attribute values. Limits and required values are the object validation's concern."""

import math
import re
import unicodedata
from collections.abc import Callable
from datetime import date, datetime, time
from functools import partial

from caposaldo.core.text import normalize_name
from caposaldo.imports.dates import parse_date
from caposaldo.imports.numbers import parse_number
from caposaldo.imports.schemas import DateOrder, DecimalSeparator
from caposaldo.imports.table import ABSENT, SourceColumn, SourceTable, SpreadsheetError
from caposaldo.projects.fields import AttributeValue, FieldDefinition

CellParser = Callable[[object], AttributeValue]

ROUNDED_CODE_PATTERN = re.compile(r"\d[.,]\d{1,5}E\+\d\d")
BOOLEAN_WORDS = dict.fromkeys(("si", "s", "vero", "v", "yes", "y", "true", "t", "1"), True) | dict.fromkeys(
    ("no", "n", "falso", "false", "f", "0"), False
)


def parse_text(cell: object) -> str:
    if isinstance(cell, str):
        return cell if cell.isascii() else unicodedata.normalize("NFC", cell).replace("\xa0", " ")
    if isinstance(cell, float) and not math.isfinite(cell):
        raise ValueError(f"'{cell}' is not text or a finite number")
    if isinstance(cell, float) and cell.is_integer():
        return str(int(cell))
    if isinstance(cell, datetime) and cell.time() == time.min:
        return cell.date().isoformat()
    if isinstance(cell, int | float | date | time):
        return str(cell)
    raise ValueError(f"{cell!r} is not a single value")


def parse_text_field(cell: object) -> str:
    text = parse_text(cell)
    if ROUNDED_CODE_PATTERN.fullmatch(text):
        raise ValueError(f"{text!r} is a long code that Excel has rounded; import the workbook instead of its CSV copy")
    return text


def parse_boolean(cell: object) -> bool:
    word = parse_text(cell).casefold().replace("ì", "i").replace("í", "i").removesuffix("'")
    if word not in BOOLEAN_WORDS:
        raise ValueError(f"'{cell}' is neither yes nor no; write sì or no, yes or no, true or false, 1 or 0")
    return BOOLEAN_WORDS[word]


def normalize_choice(text: str) -> str:
    """Ignore case and accents, but not punctuation, which tells A+ from A- and 1.5 from 15."""
    return "".join(normalize_name(letter) or letter for letter in " ".join(text.replace("\u2019", "'").split()))


def build_choice_parser(field: FieldDefinition) -> CellParser:
    """Accept an option or one of its labels. Other text is left for the validation, which lists the options."""
    options = field.options or []
    labels = field.option_labels or {}
    options_by_name: dict[str, set[str]] = {}
    for option in options:
        for name in (option, labels[option].it, labels[option].en) if option in labels else (option,):
            options_by_name.setdefault(normalize_choice(name), set()).add(option)

    def parse_choice(cell: object) -> str:
        text = parse_text(cell)
        if text in options:
            return text
        matches = options_by_name.get(normalize_choice(text), {text})
        if len(matches) > 1:
            raise ValueError(f"{text!r} can mean {' or '.join(sorted(matches))}; write the option itself")
        return next(iter(matches))

    return parse_choice


def build_cell_parser(
    field: FieldDefinition, decimal_separator: DecimalSeparator | None, date_order: DateOrder | None
) -> CellParser:
    match field.type:
        case "text":
            return parse_text_field
        case "number" | "integer":
            return partial(parse_number, separator=decimal_separator)
        case "date":
            return partial(parse_date, order=date_order)
        case "boolean":
            return parse_boolean
        case "choice":
            return build_choice_parser(field)


def parse_column(table: SourceTable, column: SourceColumn, parse_cell: CellParser) -> list[object]:
    """Return the values of `column`: None for an empty cell, and ABSENT for one whose error is added to `table`."""
    values: list[object] = []
    # Dates, choices and flags repeat, so each distinct text is parsed once.
    values_by_text: dict[str, AttributeValue] = {}
    for index, cell in enumerate(column.cells):
        try:
            if isinstance(cell, str):
                if cell not in values_by_text:
                    text = cell.rstrip("\0").strip()
                    values_by_text[cell] = parse_cell(text) if text else None
                values.append(values_by_text[cell])
            elif isinstance(cell, SpreadsheetError):
                raise ValueError(f"the cell holds the formula error {cell.code}")
            else:
                values.append(cell if cell is None or cell is ABSENT else parse_cell(cell))
        except ValueError as error:
            table.add_error(index, column.name, str(error))
            values.append(ABSENT)
    return values
