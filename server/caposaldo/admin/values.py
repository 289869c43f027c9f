"""Rules for the ids, names and addresses that the office types, on the command line or in a project file."""

import re
import unicodedata
from collections.abc import Iterable

from email_validator import EmailNotValidError, validate_email

from caposaldo.core.errors import InputError

_MAX_NAME_LENGTH = 200
_ID_PATTERN = re.compile(r"[A-Za-z0-9][A-Za-z0-9_-]{0,62}")


class InvalidValueError(InputError, ValueError):
    """Also a ValueError, so that pydantic reports it with its location in a project file."""


def parse_id(value: str) -> str:
    if not _ID_PATTERN.fullmatch(value):
        raise InvalidValueError(
            f"id {value!r} must be 1 to 63 unaccented letters, digits, _ or -, and not start with _ or -"
        )
    return value


def parse_name(value: str) -> str:
    name = value.strip()
    if not 0 < len(name) <= _MAX_NAME_LENGTH or any(unicodedata.category(char) in ("Cc", "Cs") for char in name):
        raise InvalidValueError(f"text {value!r} must be one line of 1 to {_MAX_NAME_LENGTH} characters")
    return name


def parse_email(value: str) -> str:
    try:
        return validate_email(value.strip(), check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise InvalidValueError(f"email {value!r} is invalid: {error}") from None


def check_unique(description: str, values: Iterable[str]) -> None:
    """Reject values that differ only by case too, because imports and exports do not tell them apart."""
    seen_values = set()
    for value in values:
        if value.casefold() in seen_values:
            raise InvalidValueError(f"{description} {value} appears twice")
        seen_values.add(value.casefold())
