"""Attribute rules. tests/fixtures/validation-cases.json keeps them equal to the app's."""

import re
import reprlib
import sys
from collections.abc import Callable, Iterator, Sequence
from datetime import date

from caposaldo.core.errors import CodedError, ErrorCode, ErrorParam
from caposaldo.projects.fields import Attributes, AttributeValue, FieldDefinition, FieldType

DEFAULT_MAX_TEXT_LENGTH = 255
MAX_SAFE_INTEGER = 2**53 - 1

_UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")


def find_attribute_errors(
    fields: Sequence[FieldDefinition], attribute_rows: Sequence[Attributes]
) -> Iterator[tuple[int, CodedError]]:
    """Yield (row index, error). A row has at most one error per field, in schema order, then one per unknown key."""
    for field in fields:
        values = [attributes.get(field.key) for attributes in attribute_rows]
        # A large import repeats most values, so each is checked once. Its type keeps True apart from 1.
        distinct_values = set(zip(map(type, values), values, strict=True))
        if any(find_value_error(field, value) for _, value in distinct_values):
            yield from (
                (index, error) for index, value in enumerate(values) if (error := find_value_error(field, value))
            )

    known_keys = {field.key for field in fields}
    for index, attributes in enumerate(attribute_rows):
        if not known_keys.issuperset(attributes):
            yield from ((index, CodedError("unknownField", field=key)) for key in attributes if key not in known_keys)


def find_value_error(field: FieldDefinition, value: AttributeValue) -> CodedError | None:
    """Check one value. An archived field's value only has to be of its type."""
    if field.required and not field.archived and (value is None or (isinstance(value, str) and not value.strip())):
        return CodedError("required", field=field.key)
    if value is None:
        return None
    return _VALUE_CHECKS[field.type](field, value)


def _check_text(field: FieldDefinition, value: AttributeValue) -> CodedError | None:
    if not isinstance(value, str):
        return _build_error("invalidType", field, value, type=field.type)
    if _UNSTORABLE_CHARACTER.search(value):
        return CodedError("invalidCharacter", field=field.key)
    max_length = field.max_length or DEFAULT_MAX_TEXT_LENGTH
    if field.type == "text" and len(value) > max_length and not field.archived:
        return CodedError("tooLong", field=field.key, length=len(value), maxLength=max_length)
    return None


def _check_choice(field: FieldDefinition, value: AttributeValue) -> CodedError | None:
    options = field.options or []
    if value in options:
        return None
    if field.archived or not isinstance(value, str):
        return _check_text(field, value)
    return _build_error("invalidChoice", field, value, options=", ".join(options))


def _check_number(field: FieldDefinition, value: AttributeValue) -> CodedError | None:
    # The comparison is false for NaN, and for an infinity or an integer beyond the range of a double.
    if isinstance(value, bool) or not isinstance(value, int | float) or not abs(value) <= sys.float_info.max:
        return _build_error("invalidType", field, value, type=field.type)
    if field.type == "integer" and (value % 1 != 0 or abs(value) > MAX_SAFE_INTEGER):
        return _build_error("notInteger", field, value)
    if field.min is not None and value < field.min and not field.archived:
        return _build_error("belowMinimum", field, value, min=field.min)
    if field.max is not None and value > field.max and not field.archived:
        return _build_error("aboveMaximum", field, value, max=field.max)
    return None


def _check_date(field: FieldDefinition, value: AttributeValue) -> CodedError | None:
    if not isinstance(value, str):
        return _build_error("invalidType", field, value, type=field.type)
    try:
        # fromisoformat also accepts 20260301 and week dates, which do not survive the round trip.
        if date.fromisoformat(value).isoformat() == value:
            return None
    except ValueError:
        pass
    return _build_error("invalidDate", field, value)


def _check_boolean(field: FieldDefinition, value: AttributeValue) -> CodedError | None:
    return None if isinstance(value, bool) else _build_error("invalidType", field, value, type=field.type)


def _build_error(code: ErrorCode, field: FieldDefinition, value: AttributeValue, **params: ErrorParam) -> CodedError:
    return CodedError(code, field=field.key, value=reprlib.repr(value), **params)


_VALUE_CHECKS: dict[FieldType, Callable[[FieldDefinition, AttributeValue], CodedError | None]] = {
    "text": _check_text,
    "choice": _check_choice,
    "number": _check_number,
    "integer": _check_number,
    "date": _check_date,
    "boolean": _check_boolean,
}
