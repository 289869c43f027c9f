"""The apostrophe that stops a spreadsheet from running CSV text as a formula.

Italian Excel splits a file at semicolons and then ignores the quotes around a comma-delimited value, so text after a
semicolon or a line break can start a cell too. Text that already has apostrophes there gets one more, so unescaping is
exact.
"""

import re

_CELL_START = r"(^|[;\r\n])"
_FORMULA_START = r"""('*[\t"]*[=+\-@])"""

FORMULA_PATTERN = _CELL_START + _FORMULA_START
ESCAPED_FORMULA = r"\1'\2"


def unescape_formulas(text: str) -> str:
    return re.sub(f"{_CELL_START}'{_FORMULA_START}", r"\1\2", text)
