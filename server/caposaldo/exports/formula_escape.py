"""The apostrophe that stops a spreadsheet from running CSV text as a formula.

Text that already has apostrophes before such a character gets one more, so unescaping is exact.
"""

import re

FORMULA_PATTERN = r"^('*[=+\-@\t\r])"
ESCAPED_FORMULA = r"'\1"


def unescape_formula(text: str) -> str:
    return text[1:] if text.startswith("'") and re.match(FORMULA_PATTERN, text) else text
