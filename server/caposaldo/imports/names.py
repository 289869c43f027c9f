"""Comparison of the names that people give to columns, sheets and choices."""

import re
import unicodedata


def split_words(name: str) -> list[str]:
    """Return the lower-case words of `name`, without accents or punctuation."""
    letters = (letter for letter in unicodedata.normalize("NFKD", name) if not unicodedata.combining(letter))
    return re.findall(r"[^\W_]+", "".join(letters).casefold())


def normalize_name(name: str) -> str:
    return "".join(split_words(name))
