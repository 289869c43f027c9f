"""Descriptions of what a command changed."""

import json
from collections.abc import Mapping
from dataclasses import dataclass


@dataclass(frozen=True)
class Change:
    subject: str
    description: str


def describe_differences(old_values: Mapping[str, object], new_values: Mapping[str, object]) -> list[str]:
    """Return `name: old -> new` for each value that differs. An absent value equals None."""
    return [
        f"{name}: {_format_value(old_values.get(name))} -> {_format_value(new_values.get(name))}"
        for name in {**old_values, **new_values}
        if old_values.get(name) != new_values.get(name)
    ]


def _format_value(value: object) -> str:
    return "(empty)" if value is None else json.dumps(value, ensure_ascii=False)
