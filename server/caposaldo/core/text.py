"""Comparison of text that people type: addresses, column names, sheet names and choices."""

import re
import unicodedata


def split_words(text: str) -> list[str]:
    """Return the lower-case words of `text`, without accents or punctuation."""
    letters = (letter for letter in unicodedata.normalize("NFKD", text) if not unicodedata.combining(letter))
    return re.findall(r"[^\W_]+", "".join(letters).casefold())


def normalize_name(name: str) -> str:
    return "".join(split_words(name))
